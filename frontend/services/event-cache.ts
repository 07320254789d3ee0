import type { EventOrRemoved } from '@student-social/contract/events';
import { refetchRoutes } from './cache';
import { queryClient, queryKeyOf } from './query-client';
import { showEverywhere } from './record-cache';

/** Brings a new or edited event to every screen. */
export function noteEventSaved(event: EventOrRemoved): void {
  showEverywhere('GET /events/:id', event);
  void refetchRoutes('GET /events');
}

/** An answer moves an event into or out of "Mine" and no other list, so only that is fetched again. */
export function noteEventAnswered(event: EventOrRemoved): void {
  showEverywhere('GET /events/:id', event);
  void queryClient.invalidateQueries({ queryKey: queryKeyOf('GET /events', { query: { mine: 'true' } }) });
}
