import type { Chat, PinnedListing as Listing } from '@student-social/contract/chats';
import { formatPrice } from '@student-social/contract/money';
import { isRemoved } from '@student-social/contract/removed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListingThumbnail } from '@/components/marketplace/listing-parts';
import { Chip } from '@/components/ui/chip';
import { RemovedNotice } from '@/components/ui/states';
import { Tag } from '@/components/ui/tag';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useColumn } from '@/hooks/use-layout';
import { useListingActions } from '@/hooks/use-listing-actions';
import { useMe } from '@/hooks/use-me';
import { labelOf } from '@/lib/format';
import { chatSubject } from '@/lib/thread';
import { layout } from '@/styles/primitives';
import { borders, colors, sizes, space } from '@/styles/tokens';

const TAG_KINDS = { active: 'plain', reserved: 'accent', sold: 'solid', hidden: 'solid' } as const;

function SellerActions({ listing: { id, status } }: { listing: Listing }): ReactElement {
  const { setStatus } = useListingActions();
  return (
    <View style={layout.wrap}>
      {status === 'active' ? (
        <Chip label="Mark reserved" onPress={() => setStatus(id, 'reserved')} />
      ) : (
        <Chip label="Make active" onPress={() => setStatus(id, 'active')} />
      )}
      <Chip label="Mark sold" onPress={() => setStatus(id, 'sold')} />
    </View>
  );
}

function Summary({ listing }: { listing: Listing }): ReactElement {
  const go = useGo();
  const selling = useMe().id === listing.sellerId && (listing.status === 'active' || listing.status === 'reserved');
  return (
    <>
      <Tap
        role="link"
        onPress={() => go.navigate('ListingDetail', { id: listing.id })}
        style={[layout.row, styles.summary]}
      >
        <ListingThumbnail photo={listing.photo} side={sizes.avatar.lg} label={`Photo of ${listing.title}`} />
        <View style={layout.fill}>
          <Text variant="strong" numberOfLines={1}>
            {listing.title}
          </Text>
          <View style={layout.wrap}>
            <Text tone="teal">{formatPrice(listing)}</Text>
            <Tag label={labelOf(listing.status)} kind={TAG_KINDS[listing.status]} />
          </View>
        </View>
      </Tap>
      {selling && <SellerActions listing={listing} />}
    </>
  );
}

/** Stays above a listing's thread. */
export function PinnedListing({ chat }: { chat: Chat }): ReactElement | null {
  const { gutter } = useColumn();
  const { listing } = chat;
  const subject = chatSubject(chat);
  if (subject === null) return null;
  return (
    <View testID="pinned-listing" style={[layout.wrap, styles.bar, { paddingHorizontal: gutter }]}>
      {listing && !isRemoved(listing) ? (
        <Summary listing={listing} />
      ) : (
        <View style={layout.fill}>
          <RemovedNotice label={subject} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingVertical: space.sm,
    borderBottomWidth: borders.thin,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  // The seller's actions sit beside it when they fit, and under it otherwise.
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 260, gap: space.md },
});
