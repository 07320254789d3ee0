import type { ResponseKind } from '@student-social/contract/enums';
import { failedWith, messageOf } from '@/lib/api-error';
import { refetchRoutes } from '@/services/cache';
import { noteEventAnswered, noteEventSaved } from '@/services/event-cache';
import { callApi } from '@/services/http';
import { askToConfirm, showToast, type Question } from '@/stores/overlays';

interface EventChanges {
  /** `null` takes the answer back. It waits for the server, since a seat may be gone. */
  answer(id: string, kind: ResponseKind | null): Promise<void>;
  /** Asks first. */
  cancel(id: string): Promise<void>;
}

const CANCEL: Question = {
  title: 'Cancel this event?',
  message: "Everyone who answered will be told. This can't be undone.",
  confirmLabel: 'Cancel event',
  cancelLabel: 'Keep event',
  danger: true,
};

function showRefusal(failure: unknown): void {
  showToast(messageOf(failure));
  // It filled up, ended or went away since it was drawn.
  if (failedWith(failure, 'conflict', 'not_found')) void refetchRoutes('GET /events/:id');
}

function answer(id: string, kind: ResponseKind | null): Promise<void> {
  const params = { id };
  const request = kind
    ? callApi('PUT /events/:id/response', { params, body: { kind } })
    : callApi('DELETE /events/:id/response', { params });
  return request.then(noteEventAnswered, showRefusal);
}

async function cancel(id: string): Promise<void> {
  if (await askToConfirm(CANCEL))
    await callApi('POST /events/:id/cancel', { params: { id } }).then(noteEventSaved, showRefusal);
}

export function useEventChanges(): EventChanges {
  return { answer, cancel };
}
