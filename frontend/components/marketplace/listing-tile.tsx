import type { Listing } from '@student-social/contract/listings';
import { formatPrice } from '@student-social/contract/money';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CampusTag } from '@/components/campuses/campus-label';
import { SaveButton } from '@/components/saved/save-button';
import { Bone, BoneCard, Skeleton } from '@/components/ui/skeleton';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { layout } from '@/styles/primitives';
import { colors, radii, space } from '@/styles/tokens';
import { ListingStatusTag, ListingThumbnail } from './listing-parts';

/** Around each tile, so twice this lies between two. */
export const TILE_MARGIN = space.md / 2;

/** A cell of the Marketplace's grid. */
export function ListingTile({ listing }: { listing: Listing }): ReactElement {
  const go = useGo();
  return (
    <View testID="listing-tile" style={[layout.card, styles.tile]}>
      <Tap role="link" onPress={() => go.navigate('ListingDetail', { id: listing.id })} style={layout.grow}>
        <ListingThumbnail photo={listing.photos[0]} />
        <View style={[layout.grow, styles.words]}>
          <Text variant="strong" tone="teal">
            {formatPrice(listing)}
          </Text>
          <Text variant="label" numberOfLines={2} style={layout.grow}>
            {listing.title}
          </Text>
          <CampusTag campusId={listing.campusId} />
        </View>
        <View style={styles.status}>
          <ListingStatusTag status={listing.status} />
        </View>
      </Tap>
      <View style={styles.save}>
        <View style={styles.disc} />
        <SaveButton targetType="listing" target={listing} />
      </View>
    </View>
  );
}

/** Two rows of the grid while it loads. */
export function TilesSkeleton({ columns }: { columns: number }): ReactElement {
  return (
    <Skeleton style={styles.grid}>
      {Array.from({ length: 2 * columns }, (_, index) => (
        <View key={index} style={{ width: `${100 / columns}%` }}>
          <BoneCard style={styles.tile}>
            <Bone style={styles.photo} />
            <View style={[styles.words, layout.stack]}>
              <Bone width="45%" />
              <Bone width="85%" />
            </View>
          </BoneCard>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, margin: TILE_MARGIN, padding: 0, overflow: 'hidden' },
  words: { gap: space.xs, padding: space.sm, paddingBottom: space.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0 },
  photo: { aspectRatio: 1, borderRadius: 0 },
  status: { position: 'absolute', top: space.md, left: space.sm, right: space.sm },
  save: { position: 'absolute', top: space.xxs, right: space.xxs },
  disc: { position: 'absolute', inset: space.xs, borderRadius: radii.full, backgroundColor: colors.surface },
});
