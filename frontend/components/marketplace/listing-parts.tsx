import type { Listing } from '@student-social/contract/listings';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Thumbnail } from '@/components/media/media-image';
import { Icon } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { labelOf } from '@/lib/format';
import { layout } from '@/styles/primitives';
import { colors } from '@/styles/tokens';

/** The first photo, small and square. */
export function ListingThumbnail({ listing, style }: { listing: Listing; style?: StyleProp<ViewStyle> }): ReactElement {
  const [photo] = listing.photos;
  return (
    <View style={[styles.square, layout.centre, style]}>
      <Icon name="image-outline" size="lg" color="fieldBorder" />
      {photo && <Thumbnail media={photo} />}
    </View>
  );
}

/** "Reserved" or "Sold". An active listing needs no mark. */
export function ListingStatusTag({ status }: Pick<Listing, 'status'>): ReactElement | null {
  if (status === 'active') return null;
  return <Tag kind={status === 'reserved' ? 'accent' : 'solid'} label={labelOf(status)} />;
}

const styles = StyleSheet.create({ square: { aspectRatio: 1, overflow: 'hidden', backgroundColor: colors.tag } });
