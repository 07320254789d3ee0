import type { CampusEvent, EventOrRemoved } from '@student-social/contract/events';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Queryable } from '../db/database.ts';
import { eventResponses, events, profiles } from '../db/schema/index.ts';
import { notFound } from '../errors.ts';
import { personColumns, toPerson } from '../people.ts';
import type { Viewer } from '../sessions.ts';
import { eventReadable, hasSaved, unlessHidden, type ViewerId } from '../visibility.ts';
import { statusOf } from './status.ts';

/** Everything an event shows. Add `eventReadable` or `eventBrowsable` to the conditions. */
export function selectEvents(db: Queryable, viewerId: ViewerId) {
  return db
    .select({
      id: events.id,
      organiser: personColumns,
      campusId: events.campusId,
      title: events.title,
      category: events.category,
      startsAt: events.startsAt,
      endsAt: events.endsAt,
      venue: events.venue,
      description: events.description,
      cover: events.cover,
      capacity: events.capacity,
      interestedCount: events.interestedCount,
      goingCount: events.goingCount,
      myResponse: sql<
        CampusEvent['myResponse']
      >`(select ${eventResponses.kind} from ${eventResponses} where ${eventResponses.eventId} = ${events.id} and ${eventResponses.userId} = ${viewerId})`,
      saved: hasSaved(viewerId, events.id),
      cancelled: events.cancelled,
      hidden: events.hidden,
      createdAt: events.createdAt,
    })
    .from(events)
    .innerJoin(profiles, eq(profiles.id, events.organiserId));
}

type EventRow = Awaited<ReturnType<typeof selectEvents>>[number];

/** For a row that passed `eventBrowsable`, and so is not hidden. */
export function toWholeEvent({ cancelled, hidden, ...row }: EventRow, now: Date): CampusEvent {
  return {
    ...row,
    organiserId: row.organiser.id,
    organiser: toPerson(row.organiser),
    coverPath: row.cover?.path ?? null,
    status: statusOf({ cancelled, hidden, endsAt: row.endsAt }, now),
    startsAt: row.startsAt.toISOString(),
    endsAt: row.endsAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
  };
}

/** Those of the events that the viewer may see, in no order. */
export async function eventsByIds({ db, clock }: Context, viewer: Viewer, ids: string[]): Promise<EventOrRemoved[]> {
  const rows = await selectEvents(db, viewer.id).where(and(inArray(events.id, ids), eventReadable(viewer.id)));
  return rows.map((row) => unlessHidden(viewer, toWholeEvent(row, clock.now())));
}

export async function findEvent(ctx: Context, viewer: Viewer, id: string): Promise<EventOrRemoved> {
  const [event] = await eventsByIds(ctx, viewer, [id]);
  if (!event) throw notFound('event');
  return event;
}

export type StoredEvent = typeof events.$inferSelect;

/** Every change to an event or its answers takes this lock first, so the last seat goes to one student. */
export async function lockEvent(tx: Queryable, viewer: Viewer, id: string): Promise<StoredEvent> {
  const [event] = await tx
    .select()
    .from(events)
    .where(and(eq(events.id, id), eventReadable(viewer.id)))
    .for('no key update');
  if (!event) throw notFound('event');
  return event;
}
