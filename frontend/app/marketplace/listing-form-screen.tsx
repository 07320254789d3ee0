import { isRemoved } from '@student-social/contract/removed';
import type { ReactElement } from 'react';
import { ListingEditor } from '@/components/marketplace/listing-editor';
import { WithDrafts } from '@/components/shell/draft-frame';
import { LoadedPage, RemovedPage, Unavailable } from '@/components/shell/loaded-page';
import { Screen } from '@/components/shell/screen';
import { useDetail } from '@/hooks/use-detail';
import type { ListingSource } from '@/hooks/use-listing-form';
import { useMe } from '@/hooks/use-me';
import type { ScreenProps } from '@/lib/screens';

function Editor(source: ListingSource): ReactElement {
  return <WithDrafts>{(restart) => <ListingEditor {...source} onRestart={restart} />}</WithDrafts>;
}

function FromOwnListing({ id, use }: { id: string; use: keyof ListingSource }): ReactElement {
  const me = useMe();
  const query = useDetail('GET /listings/:id', id);
  return (
    <LoadedPage query={query}>
      {(listing) => {
        if (isRemoved(listing)) return <RemovedPage />;
        if (listing.sellerId !== me.id)
          return <Unavailable icon="lock-closed-outline" title="Only the seller can change this listing" />;
        return <Editor {...{ [use]: listing }} />;
      }}
    </LoadedPage>
  );
}

export function ListingFormView({ route }: ScreenProps<'ListingForm'>): ReactElement {
  const { id, from } = route.params ?? {};
  const sourceId = id ?? from;
  return (
    <Screen title={id ? 'Edit listing' : 'New listing'}>
      {sourceId ? <FromOwnListing key={sourceId} id={sourceId} use={id ? 'editing' : 'sellingAgain'} /> : <Editor />}
    </Screen>
  );
}
