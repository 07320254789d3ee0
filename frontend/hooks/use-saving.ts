import type { FormerPlace, SavedTarget } from '@student-social/contract/saved';
import { messageOf } from '@/lib/api-error';
import { patchCached, refetchRoutes } from '@/services/cache';
import { callApi } from '@/services/http';
import { queryClient, queryKeyOf } from '@/services/query-client';
import { showToast } from '@/stores/overlays';

interface Pending {
  /** What the server last agreed to. */
  confirmed: boolean;
  last: Promise<unknown>;
}

const pending = new Map<string, Pending>();

function showMark(id: string, saved: boolean): void {
  patchCached<{ id: string; saved: boolean }>(id, { saved });
}

/** Shows the mark at once. Taps on one record are sent in order, and the mark ends as the server has it. */
async function changeMark({ targetId }: SavedTarget, saved: boolean, send: () => Promise<void>): Promise<void> {
  showMark(targetId, saved);
  const changes = pending.get(targetId) ?? { confirmed: !saved, last: Promise.resolve() };
  const turn = changes.last.then(send).then(
    () => (changes.confirmed = saved),
    (failure: unknown) => showToast(`${saved ? 'Not saved' : 'Still saved'}. ${messageOf(failure)}`),
  );
  changes.last = turn;
  pending.set(targetId, changes);

  await turn;
  if (changes.last !== turn) return;
  pending.delete(targetId);
  showMark(targetId, changes.confirmed);
  void refetchRoutes('GET /me/saved/counts');
  if (changes.confirmed) void refreshSavedList();
}

/** Also fetches it when it was never opened, so that what was just saved is there offline. */
async function refreshSavedList(): Promise<void> {
  await refetchRoutes('GET /me/saved');
  await queryClient.prefetchInfiniteQuery({
    queryKey: queryKeyOf('GET /me/saved', { query: {} }),
    queryFn: ({ pageParam }) => callApi('GET /me/saved', { query: { cursor: pageParam ?? undefined } }),
    initialPageParam: null as string | null,
    getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
  });
}

export function save(params: SavedTarget): Promise<void> {
  return changeMark(params, true, async () => void (await callApi('PUT /me/saved/:targetType/:targetId', { params })));
}

function restore(params: SavedTarget, body: FormerPlace): Promise<void> {
  return changeMark(params, true, () => callApi('POST /me/saved/:targetType/:targetId/restore', { params, body }));
}

/** The item stays in the cached Saved lists, unmarked and unshown, so that Undo brings it back at once. */
export function unsave(params: SavedTarget, { undoable } = { undoable: true }): Promise<void> {
  return changeMark(params, false, async () => {
    const { undo } = await callApi('DELETE /me/saved/:targetType/:targetId', { params });
    const action = undo && undoable ? { label: 'Undo', run: () => void restore(params, undo) } : undefined;
    showToast('Removed from Saved', action);
  });
}
