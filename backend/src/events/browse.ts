import { TZDate } from '@date-fns/tz';
import type { Page } from '@student-social/contract/common';
import type { CampusEvent, EventQuery } from '@student-social/contract/events';
import { HOME_TIME_ZONE } from '@student-social/contract/limits';
import { addDays } from 'date-fns/addDays';
import { parse } from 'date-fns/parse';
import { and, eq, gt, lt, type SQL } from 'drizzle-orm';
import { inPlace } from '../campuses/places.ts';
import type { Context } from '../context.ts';
import { keyset, toPage } from '../db/paging.ts';
import { events } from '../db/schema/index.ts';
import type { Viewer } from '../sessions.ts';
import { eventBrowsable, organisesOrAnswered } from '../visibility.ts';
import { selectEvents, toWholeEvent } from './records.ts';

/** Any part of the event falls on this Namibian day. */
function runsOn(day: string): SQL | undefined {
  const midnight = parse(day, 'yyyy-MM-dd', new TZDate(0, HOME_TIME_ZONE));
  return and(gt(events.endsAt, new Date(+midnight)), lt(events.startsAt, new Date(+addDays(midnight, 1))));
}

export async function browseEvents(
  { db, clock }: Context,
  viewer: Viewer,
  query: EventQuery,
): Promise<Page<CampusEvent>> {
  const { category, date, mine } = query;
  const now = clock.now();
  const page = keyset('oldest', events.startsAt, events.id, query);
  const rows = await selectEvents(db, viewer.id)
    .where(
      and(
        gt(events.endsAt, now),
        eventBrowsable(viewer.id),
        await inPlace(db, events.campusId, query),
        category && eq(events.category, category),
        date ? runsOn(date) : undefined,
        mine ? organisesOrAnswered(viewer.id) : undefined,
        page.where,
      ),
    )
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return toPage(
    rows,
    query.limit,
    (row) => [row.startsAt, row.id],
    (row) => toWholeEvent(row, now),
  );
}
