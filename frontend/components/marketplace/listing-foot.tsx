import type { Listing } from '@student-social/contract/listings';
import { useTransition, type ReactElement } from 'react';
import { View } from 'react-native';
import { FootBar } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useListingActions } from '@/hooks/use-listing-actions';
import { useMe } from '@/hooks/use-me';
import { useOpenChat } from '@/hooks/use-open-chat';
import { layout } from '@/styles/primitives';

function SellerButtons({ listing: { id, status } }: { listing: Listing }): ReactElement {
  const go = useGo();
  const { setStatus } = useListingActions();
  const [busy, run] = useTransition();
  if (status === 'sold')
    return <Button icon="repeat" label="Sell again" onPress={() => go.navigate('ListingForm', { from: id })} />;

  const reserved = status === 'reserved';
  return (
    <View style={layout.buttons}>
      <Button
        kind="outline"
        label={reserved ? 'Make active' : 'Mark reserved'}
        busy={busy}
        onPress={() => run(() => setStatus(id, reserved ? 'active' : 'reserved'))}
        style={layout.grow}
      />
      <Button label="Mark sold" onPress={() => void setStatus(id, 'sold')} style={layout.grow} />
    </View>
  );
}

function BuyerButton({ listing: { id, sellerId, status } }: { listing: Listing }): ReactElement {
  const openChat = useOpenChat();
  const [busy, run] = useTransition();
  if (status === 'sold')
    return (
      <Text tone="muted" centred>
        This item has been sold
      </Text>
    );
  return (
    <Button
      icon="chatbubble-outline"
      label="Message seller"
      busy={busy}
      onPress={() => run(() => openChat({ userId: sellerId, listingId: id }))}
    />
  );
}

/** The main action of Listing detail, which differs for the seller. */
export function ListingFoot({ listing }: { listing: Listing }): ReactElement | null {
  const own = useMe().id === listing.sellerId;
  if (listing.status === 'hidden') return null;
  return <FootBar>{own ? <SellerButtons listing={listing} /> : <BuyerButton listing={listing} />}</FootBar>;
}
