import { zodResolver } from '@hookform/resolvers/zod';
import type { Listing, ListingFields, ListingOrRemoved } from '@student-social/contract/listings';
import { useEffect, useEffectEvent } from 'react';
import { messageOf } from '@/lib/api-error';
import { EMPTY_LISTING, listingForm, listingValues, type ListingOutput, type ListingValues } from '@/lib/listing-form';
import { callApi } from '@/services/http';
import { noteListingSaved } from '@/services/listing-cache';
import { forgetFormDraft } from '@/stores/form-drafts';
import { showToast } from '@/stores/overlays';
import { useAttachments, type Attachments } from './use-attachments';
import { onlyEdited, useDraftForm, type DraftForm } from './use-draft-form';
import { useGo, useGoBack } from './use-go';

export interface ListingSource {
  editing?: Listing;
  /** A sold listing that a new one starts from. */
  sellingAgain?: Listing;
}

interface ListingFormState {
  draft: DraftForm<ListingValues, ListingOutput>;
  uploads: Attachments;
  discard(): void;
}

function edit(id: string, body: Partial<ListingFields>): Promise<ListingOrRemoved> {
  return callApi('PATCH /listings/:id', { params: { id }, body });
}

const isOnSale = ({ status }: ListingOrRemoved): boolean => status === 'active' || status === 'reserved';

async function create(body: ListingFields, clientId: string, sent: boolean): Promise<ListingOrRemoved> {
  const listing = await callApi('POST /listings', { body: { ...body, clientId } });
  // If an earlier try got through, this is its record, without what was changed since.
  return sent && isOnSale(listing) ? edit(listing.id, body) : listing;
}

function initialValues({ editing, sellingAgain }: ListingSource): ListingValues {
  if (sellingAgain) return { ...listingValues(sellingAgain), photos: [], availableFrom: '' };
  return editing ? listingValues(editing) : EMPTY_LISTING;
}

export function useListingForm({ editing, sellingAgain }: ListingSource): ListingFormState {
  const go = useGo();
  const goBack = useGoBack();
  const uploads = useAttachments('listing');
  const key = sellingAgain ? `listing:from:${sellingAgain.id}` : `listing:${editing?.id ?? 'new'}`;

  const draft = useDraftForm<ListingValues, ListingOutput>({
    key,
    resolver: zodResolver(listingForm),
    initial: initialValues({ editing, sellingAgain }),
    async send({ photos, ...details }, { edited, sent, ...ids }) {
      const bodyWith = (paths: string[]): ListingFields => ({ ...details, photos: paths });
      const listing = await (editing
        ? uploads.upload(photos).then((paths) => paths && edit(editing.id, onlyEdited(bodyWith(paths), edited)))
        : uploads.publish({
            ...ids,
            attachments: photos,
            create: (paths, clientId) => create(bodyWith(paths), clientId, sent),
            stands: isOnSale,
          }));
      if (!listing) return false;

      uploads.discard(photos);
      noteListingSaved(listing);
      showToast(editing ? 'Listing saved' : 'Your listing is up');
      if (!go.isFocused()) return true;
      if (editing) goBack();
      else go.replace('ListingDetail', { id: listing.id });
      return true;
    },
  });
  const { form, resumed } = draft;

  // The sold listing keeps its own photos, so the new one gets copies.
  const copyPhotos = useEffectEvent(() => {
    if (!sellingAgain || resumed) return;
    uploads.copy(sellingAgain.photos).then(
      (copies) => form.setValue('photos', [...copies, ...form.getValues('photos')]),
      (failure: unknown) => form.setError('photos', { message: `The photos didn't come along. ${messageOf(failure)}` }),
    );
  });
  useEffect(() => copyPhotos(), []);

  function discard(): void {
    uploads.discard(form.getValues('photos'));
    forgetFormDraft(key);
  }

  return { draft, uploads, discard };
}
