import { isRemoved } from '@student-social/contract/removed';
import type { ReactElement } from 'react';
import { ListingRow } from '@/components/marketplace/listing-row';
import { SaveButton } from '@/components/saved/save-button';
import { Button } from '@/components/ui/button';
import { ChipRow } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/states';
import { useGo } from '@/hooks/use-go';
import type { ShownProfile } from '@/hooks/use-profile';
import { useShelf, type Shelf, type ShelfItem } from '@/hooks/use-profile-listings';
import { AskedRow } from './asked-row';
import { CountChip } from './count-chip';
import { HiddenListingRow, OwnListingRow } from './own-listing-row';
import { PaneList, usePane } from './pane-list';

interface Props {
  profile: ShownProfile;
  own: boolean;
  shelf: Shelf;
  onShelfChange(shelf: Shelf): void;
}

const EMPTY_TITLES = { active: 'Nothing on sale', sold: 'Nothing sold yet', buying: 'No enquiries yet' };
const OWN_EMPTY_MESSAGES = {
  active: 'Textbooks, a laptop, a room: list it, and see here who saves it and who asks.',
  sold: 'What you mark as sold stays here, and shows buyers that you have sold before.',
  buying: 'Message a seller, and keep track of the listing here. Only you can see this.',
};

function EmptyShelf({ profile, own, shelf }: Omit<Props, 'onShelfChange'>): ReactElement {
  const go = useGo();
  const theirs = `What ${profile.displayName} ${shelf === 'sold' ? 'has sold' : 'lists'} will show here.`;
  return (
    <EmptyState icon="pricetags-outline" title={EMPTY_TITLES[shelf]} message={own ? OWN_EMPTY_MESSAGES[shelf] : theirs}>
      {own && shelf !== 'buying' ? (
        <Button kind="accent" label="Sell something" onPress={() => go.navigate('ListingForm')} />
      ) : (
        <Button
          kind={own ? 'accent' : 'outline'}
          label="Browse the Marketplace"
          onPress={() => go.popTo('Tabs', { screen: 'Marketplace' })}
        />
      )}
    </EmptyState>
  );
}

function ShelfRow({ item, own }: { item: ShelfItem; own: boolean }): ReactElement {
  if ('chatId' in item) return <AskedRow asked={item} />;
  if (isRemoved(item)) return <HiddenListingRow id={item.id} />;
  if (own) return <OwnListingRow listing={item} interest={item.interest} />;
  const canSave = item.saved || item.status !== 'sold';
  return <ListingRow listing={item} trailing={canSave && <SaveButton targetType="listing" target={item} />} />;
}

export function ListingsTab({ profile, own, shelf, onShelfChange }: Props): ReactElement {
  const list = useShelf(profile.id, shelf, usePane().shown);
  const { counts } = profile;
  const choosing = (value: Shelf): { selected: boolean; onPress(): void } => ({
    selected: shelf === value,
    onPress: () => onShelfChange(value),
  });

  return (
    <PaneList
      list={list}
      controls={
        <ChipRow>
          <CountChip label="Active" count={counts?.onSale} {...choosing('active')} />
          <CountChip label="Sold" count={counts?.sold} {...choosing('sold')} />
          {own && <CountChip label="Buying" icon="lock-closed" count={counts?.buying} {...choosing('buying')} />}
        </ChipRow>
      }
      empty={<EmptyShelf profile={profile} own={own} shelf={shelf} />}
      renderItem={({ item }) => <ShelfRow item={item} own={own} />}
    />
  );
}
