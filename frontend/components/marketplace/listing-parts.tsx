import type { MediaRef } from '@student-social/contract/common';
import type { Listing } from '@student-social/contract/listings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '@/components/media/media-image';
import { Icon } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { labelOf } from '@/lib/format';
import { layout } from '@/styles/primitives';
import { colors, radii } from '@/styles/tokens';

interface ThumbnailProps {
  /** A listing that was removed has none. */
  photo: MediaRef | null | undefined;
  /** Without one it fills its parent's width, with square corners. */
  side?: number;
  label?: string;
}

/** A listing's first photo, small and square. */
export function ListingThumbnail({ photo, side, label = '' }: ThumbnailProps): ReactElement {
  return (
    <View style={[styles.square, layout.centre, side !== undefined && { width: side, borderRadius: radii.md }]}>
      <Icon name="pricetag-outline" color="muted" />
      {photo && <Thumbnail media={photo} accessibilityLabel={label} />}
    </View>
  );
}

/** "Reserved" or "Sold". An active listing needs no mark. */
export function ListingStatusTag({ status }: Pick<Listing, 'status'>): ReactElement | null {
  if (status === 'active') return null;
  return <Tag kind={status === 'reserved' ? 'accent' : 'solid'} label={labelOf(status)} />;
}

const styles = StyleSheet.create({ square: { aspectRatio: 1, overflow: 'hidden', backgroundColor: colors.tag } });
