import type { Place } from '@student-social/contract/common';
import { useEffect, useEffectEvent, useState } from 'react';
import { placeHolds } from '@/lib/places';
import { callApi } from '@/services/http';
import { useCampuses } from './use-campuses';
import { useSocketEvent } from './use-socket-event';

/** Lets the first cards have the link to themselves, and a flapping link settle. */
const CHECK_AFTER_MS = 1000;

interface NewPosts {
  /** Posts of the place that the list does not hold yet. */
  ids: string[];
  note(ids: string[]): void;
  forget(ids: string[]): void;
}

/** Hears of new posts in a place, and after each connection asks for the newest, in case it came unheard. */
export function useNewPosts(place: Place, listed: { id: string }[], active: boolean): NewPosts {
  const campuses = useCampuses();
  const [ids, setIds] = useState<string[]>([]);
  const [mayHaveMissed, setMayHaveMissed] = useState(false);

  const unlisted = ids.filter((id) => !listed.some((post) => post.id === id));
  if (unlisted.length < ids.length) setIds(unlisted);
  const note = (more: string[]): void => setIds((known) => [...known, ...more]);

  useSocketEvent('post:new', ({ id, campusId }) => {
    const campus = campuses.find((candidate) => candidate.id === campusId);
    if (campus && placeHolds(place, campus)) note([id]);
  });
  useSocketEvent('connect', () => setMayHaveMissed(true));

  const checkNewest = useEffectEvent(() => {
    setMayHaveMissed(false);
    callApi('GET /posts', { query: { ...place, limit: 1 } }).then(
      ({ items }) => note(items.map(({ id }) => id)),
      // The link dropped again, so there will be another connection to check after.
      () => undefined,
    );
  });
  useEffect(() => {
    if (!mayHaveMissed || !active) return;
    const timer = setTimeout(checkNewest, CHECK_AFTER_MS);
    return () => clearTimeout(timer);
  }, [mayHaveMissed, active]);

  return { ids: unlisted, note, forget: (shown) => setIds((known) => known.filter((id) => !shown.includes(id))) };
}
