import type { Listing } from '@student-social/contract/listings';
import type { Interest } from '@student-social/contract/profiles';
import { formatCount } from '@student-social/contract/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListingRow } from '@/components/marketplace/listing-row';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useListingActions } from '@/hooks/use-listing-actions';
import { showMenu } from '@/stores/overlays';
import { layout } from '@/styles/primitives';
import { space } from '@/styles/tokens';
import { ChatLink } from './chat-link';
import { RemovedCard } from './removed-card';

function InterestLine({ listingId, interest }: { listingId: string; interest: Interest }): ReactElement {
  const go = useGo();
  const { savedBy, asking, unread } = interest;
  const text = `${formatCount(savedBy)} saved · ${formatCount(asking)} asking`;
  if (asking > 0) {
    const openChats = (): void => go.navigate('ListingChats', { id: listingId });
    return <ChatLink icon="chatbubbles-outline" text={text} unread={unread} onPress={openChats} />;
  }
  return (
    <View style={[layout.row, styles.quiet]}>
      <Icon name="bookmark-outline" size="sm" color="muted" />
      <Text variant="label" tone="muted" style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}

function NextSteps({ listing: { id, status } }: { listing: Listing }): ReactElement {
  const go = useGo();
  const { setStatus } = useListingActions();
  const step = (label: string, run: () => unknown): ReactElement => (
    <Button kind="outline" label={label} onPress={() => void run()} style={styles.step} />
  );
  if (status === 'sold') return step('Sell again', () => go.navigate('ListingForm', { from: id }));
  return (
    <View style={[layout.wrap, styles.steps]}>
      {status === 'reserved'
        ? step('Make active', () => setStatus(id, 'active'))
        : step('Mark reserved', () => setStatus(id, 'reserved'))}
      {step('Mark sold', () => setStatus(id, 'sold'))}
    </View>
  );
}

/** One of the student's own listings, with its private numbers and all that they can do with it. */
export function OwnListingRow({ listing, interest }: { listing: Listing; interest?: Interest }): ReactElement {
  const go = useGo();
  const { remove } = useListingActions();
  const { id, title, status } = listing;

  function openMenu(): void {
    showMenu(title, [
      status !== 'sold' && { label: 'Edit', icon: 'create-outline', run: () => go.navigate('ListingForm', { id }) },
      { label: 'Delete', icon: 'trash-outline', danger: true, run: () => void remove(id) },
    ]);
  }

  return (
    <ListingRow
      listing={listing}
      trailing={<IconButton icon="ellipsis-horizontal" color="muted" label="Listing options" onPress={openMenu} />}
    >
      {interest && <InterestLine listingId={id} interest={interest} />}
      {status !== 'hidden' && <NextSteps listing={listing} />}
    </ListingRow>
  );
}

export function HiddenListingRow({ id }: { id: string }): ReactElement {
  const { remove } = useListingActions();
  return <RemovedCard action="Delete" onPress={() => void remove(id)} />;
}

const styles = StyleSheet.create({
  quiet: { paddingHorizontal: space.md, paddingVertical: space.xs },
  steps: { rowGap: space.sm },
  step: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.md },
});
