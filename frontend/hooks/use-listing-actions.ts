import type { SaleStatus } from '@student-social/contract/enums';
import { failedWith, messageOf, unlessAlreadyGone } from '@/lib/api-error';
import { refetchRoutes } from '@/services/cache';
import { callApi } from '@/services/http';
import { noteListingDeleted, noteListingSaved } from '@/services/listing-cache';
import { askToConfirm, showToast, type Question } from '@/stores/overlays';

interface ListingActions {
  /** Asks first for 'sold'. Updates every cached copy, and shows a refusal itself. */
  setStatus(listingId: string, status: SaleStatus): Promise<void>;
  /** Asks first. Resolves to whether it was deleted. */
  remove(listingId: string): Promise<boolean>;
}

const SELL: Question = {
  title: 'Mark as sold?',
  message: "This can't be undone. It leaves the Marketplace, and its chats become read-only.",
  confirmLabel: 'Mark sold',
};

const DELETE: Question = {
  title: 'Delete this listing?',
  message: "This can't be undone. You keep its chats.",
  confirmLabel: 'Delete',
  danger: true,
};

async function setStatus(id: string, status: SaleStatus): Promise<void> {
  if (status === 'sold' && !(await askToConfirm(SELL))) return;
  try {
    noteListingSaved(await callApi('PUT /listings/:id/status', { params: { id }, body: { status } }));
    showToast(`Marked as ${status}`);
  } catch (error) {
    showToast(messageOf(error));
    // It was sold, hidden or deleted since it was drawn.
    if (failedWith(error, 'conflict', 'not_found')) void refetchRoutes('GET /listings/:id', 'GET /users/:id/listings');
  }
}

async function remove(id: string): Promise<boolean> {
  if (!(await askToConfirm(DELETE))) return false;
  try {
    await callApi('DELETE /listings/:id', { params: { id } }).catch(unlessAlreadyGone);
  } catch (error) {
    showToast(messageOf(error));
    return false;
  }
  noteListingDeleted(id);
  showToast('Listing deleted');
  return true;
}

export function useListingActions(): ListingActions {
  return { setStatus, remove };
}
