import type { MediaRef } from '@student-social/contract/common';
import type { SaleStatus } from '@student-social/contract/enums';
import type { ListingFields } from '@student-social/contract/listings';
import { toCents, toNad } from '@student-social/contract/money';
import { and, eq } from 'drizzle-orm';
import { v7 as timeOrderedUuid } from 'uuid';
import type { Context } from '../context.ts';
import { createOnce } from '../db/create-once.ts';
import type { Queryable } from '../db/database.ts';
import { listings } from '../db/schema/index.ts';
import { searchVector } from '../db/search.ts';
import { notFound, Refusal } from '../errors.ts';
import { setAttachments } from '../media/attachments.ts';
import type { Viewer } from '../sessions.ts';
import { listingReadable } from '../visibility.ts';

type StoredListing = typeof listings.$inferSelect;
type Details = Omit<ListingFields, 'photos'>;

function columnsFor({ title, category, priceNad, condition, description = '', ...room }: Details) {
  const isRoom = category === 'rooms';
  return {
    title,
    category,
    condition,
    description,
    priceCents: toCents(priceNad),
    isMonthlyRent: isRoom && room.isMonthlyRent === true,
    availableFrom: (isRoom && room.availableFrom) || null,
    search: searchVector(title, description),
  };
}

function attachPhotos(tx: Queryable, seller: Viewer, targetId: string, paths: string[]): Promise<MediaRef[]> {
  return setAttachments(tx, { ownerId: seller.id, purpose: 'listing', targetId, paths, field: 'photos' });
}

/** Locks the seller's own listing, and stores the columns that `decide` returns. */
function changeOwn(
  { db, clock }: Context,
  seller: Viewer,
  id: string,
  decide: (stored: StoredListing, tx: Queryable) => Promise<Partial<StoredListing> | undefined>,
): Promise<void> {
  return db.transaction(async (tx) => {
    const [stored] = await tx
      .select()
      .from(listings)
      .where(and(eq(listings.id, id), listingReadable(seller.id)))
      .for('no key update');
    if (!stored) throw notFound('listing');
    if (stored.sellerId !== seller.id) throw new Refusal('forbidden', 'Only the seller can change this listing');

    const changes = await decide(stored, tx);
    if (changes)
      await tx
        .update(listings)
        .set({ ...changes, updatedAt: clock.now() })
        .where(eq(listings.id, id));
  });
}

function assertChangeable({ hidden, status }: StoredListing): void {
  if (hidden) throw new Refusal('conflict', "A moderator removed this listing, so it can't be changed");
  if (status === 'sold')
    throw new Refusal('conflict', 'This listing is sold, which is final. Use "Sell again" to list it anew');
}

/** Resolves to the listing's id. */
export async function createListing(
  ctx: Context,
  seller: Viewer,
  { clientId, photos, ...details }: ListingFields & { clientId?: string },
): Promise<string> {
  const creation = { table: listings, ownerColumn: listings.sellerId, ownerId: seller.id, clientId };
  const listing = await createOnce(ctx, { ...creation, dailyLimit: 'listings' }, async (tx) => {
    const id = timeOrderedUuid();
    const now = ctx.clock.now();
    await tx.insert(listings).values({
      ...columnsFor(details),
      id,
      clientId,
      sellerId: seller.id,
      campusId: seller.campusId,
      photos: await attachPhotos(tx, seller, id, photos),
      createdAt: now,
      updatedAt: now,
    });
    return id;
  });
  return listing.id;
}

export function editListing(
  ctx: Context,
  seller: Viewer,
  id: string,
  { photos, ...details }: Partial<ListingFields>,
): Promise<void> {
  return changeOwn(ctx, seller, id, async (stored, tx) => {
    assertChangeable(stored);
    return {
      ...columnsFor({ ...stored, priceNad: toNad(stored.priceCents), ...details }),
      photos: photos && (await attachPhotos(tx, seller, id, photos)),
    };
  });
}

/** Asking for the status that it already has succeeds, so a retry is safe. */
export function setListingStatus(ctx: Context, seller: Viewer, id: string, status: SaleStatus): Promise<void> {
  return changeOwn(ctx, seller, id, async (stored) => {
    if (stored.status === status) return undefined;
    assertChangeable(stored);
    return { status };
  });
}

/** The row stays, for its chats and the daily limit, with nothing of the seller's in it. */
export const DELETED_LISTING: Partial<StoredListing> = {
  status: 'deleted',
  title: '',
  description: '',
  search: '',
  photos: [],
  priceCents: 0,
  availableFrom: null,
};

export function deleteListing(ctx: Context, seller: Viewer, id: string): Promise<void> {
  return changeOwn(ctx, seller, id, async () => DELETED_LISTING);
}
