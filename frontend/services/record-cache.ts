import { isRemoved } from '@student-social/contract/removed';
import type { RouteReply } from '@student-social/contract/routes';
import { dropCached, patchCached } from './cache';
import { queryClient, queryKeyOf } from './query-client';

/** Puts what a write answered on the record's own screen, and in every list that holds it. */
export function showEverywhere<Key extends 'GET /events/:id' | 'GET /listings/:id'>(
  route: Key,
  record: RouteReply<Key> & { id: string },
): void {
  const { id } = record;
  const queryKey = queryKeyOf(route, { params: { id } });
  // A read that began before the change must not undo it.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, record);
  if (!isRemoved(record)) patchCached<{ id: string }>(id, record);
}

/** With its comments, and the notifications about it. */
export function forgetPost(id: string): void {
  dropCached((record) => [record.id, record.targetId, record.postId].includes(id));
}
