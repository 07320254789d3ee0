import type { CampusEvent, EventOrRemoved } from '@student-social/contract/events';
import { isRemoved } from '@student-social/contract/removed';
import { patchCached, refetchRoutes } from './cache';
import { queryClient, queryKeyOf } from './query-client';

function showEverywhere(event: EventOrRemoved): void {
  const { id } = event;
  const queryKey = queryKeyOf('GET /events/:id', { params: { id } });
  // A read that began before the change must not undo it.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, event);
  if (!isRemoved(event)) patchCached<CampusEvent>(id, event);
}

/** Brings a new or edited event to every screen. */
export function noteEventSaved(event: EventOrRemoved): void {
  showEverywhere(event);
  void refetchRoutes('GET /events');
}

/** An answer moves an event into or out of "Mine" and no other list, so only that is fetched again. */
export function noteEventAnswered(event: EventOrRemoved): void {
  showEverywhere(event);
  void queryClient.invalidateQueries({ queryKey: queryKeyOf('GET /events', { query: { mine: 'true' } }) });
}
