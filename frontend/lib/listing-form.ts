import { listingFields, listingPhotos, typedPrice, type Listing } from '@student-social/contract/listings';
import { formatAmount } from '@student-social/contract/money';
import { z } from 'zod';
import { attachmentFromRef, type Attachment } from './attachment';

/** The API's rules, over what the form holds: a typed price, files, and an empty date for none. */
export const listingForm = listingFields.extend({
  category: z.string().pipe(listingFields.shape.category),
  condition: z.string().pipe(listingFields.shape.condition),
  priceNad: typedPrice,
  photos: listingPhotos(z.custom<Attachment>()),
  availableFrom: z
    .string()
    .transform((day): string | null | undefined => day || null)
    .pipe(listingFields.shape.availableFrom),
});
export type ListingValues = z.input<typeof listingForm>;
export type ListingOutput = z.output<typeof listingForm>;

export const EMPTY_LISTING: ListingValues = {
  title: '',
  category: '',
  priceNad: '',
  condition: '',
  description: '',
  photos: [],
  isMonthlyRent: true,
  availableFrom: '',
};

export function listingValues({ title, category, condition, description, ...listing }: Listing): ListingValues {
  return {
    title,
    category,
    condition,
    description,
    priceNad: formatAmount(listing.priceNad),
    photos: listing.photos.map(attachmentFromRef),
    isMonthlyRent: listing.isMonthlyRent,
    availableFrom: listing.availableFrom ?? '',
  };
}
