import type { Listing } from '@student-social/contract/listings';
import { formatPrice } from '@student-social/contract/money';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CampusTag } from '@/components/campuses/campus-label';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { layout } from '@/styles/primitives';
import { LARGE_TEXT, lines, sizes, space } from '@/styles/tokens';
import { ListingStatusTag, ListingThumbnail } from './listing-parts';

interface Props {
  listing: Listing;
  /** By the price. */
  note?: string;
  /** At the right. */
  trailing?: ReactNode;
  /** Under it all. */
  children?: ReactNode;
}

/** A card with thumbnail, title, price, campus and status that opens the listing. */
export function ListingRow({ listing, note, trailing, children }: Props): ReactElement {
  const go = useGo();
  return (
    <View testID="listing-row" style={[layout.card, styles.card]}>
      <View style={styles.top}>
        <Tap
          role="link"
          onPress={() => go.navigate('ListingDetail', { id: listing.id })}
          style={[layout.fill, styles.link]}
        >
          <ListingThumbnail photo={listing.photos[0]} side={LARGE_TEXT ? sizes.avatar.md : 80} />
          <View style={[layout.fill, styles.words]}>
            <Text variant="strong" numberOfLines={lines(2)}>
              {listing.title}
            </Text>
            <View style={layout.wrap}>
              <Text variant="strong" tone="teal" style={layout.shrink}>
                {formatPrice(listing)}
              </Text>
              {note !== undefined && (
                <Text variant="caption" tone="muted" style={layout.shrink}>
                  {note}
                </Text>
              )}
              <ListingStatusTag status={listing.status} />
            </View>
            <CampusTag campusId={listing.campusId} />
          </View>
        </Tap>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  link: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  words: { gap: space.xs },
});
