import type { MediaRef } from '@student-social/contract/common';
import { scheduleErrors, type EventFields, type Schedule } from '@student-social/contract/events';
import { formatCount } from '@student-social/contract/text';
import { eq } from 'drizzle-orm';
import { v7 as timeOrderedUuid } from 'uuid';
import { assertCampusExists } from '../campuses/places.ts';
import type { Context } from '../context.ts';
import { createOnce } from '../db/create-once.ts';
import type { Queryable } from '../db/database.ts';
import { eventResponses, events } from '../db/schema/index.ts';
import { searchVector } from '../db/search.ts';
import { invalidField, Refusal } from '../errors.ts';
import { setAttachment } from '../media/attachments.ts';
import { notifyEventCancelled } from '../notifications/notify.ts';
import type { Viewer } from '../sessions.ts';
import { lockEvent, type StoredEvent } from './records.ts';
import { assertScheduled } from './status.ts';

function checkedSchedule(times: Record<keyof Schedule, Date | string>, now: Date, before?: Schedule): Schedule {
  const schedule = { startsAt: new Date(times.startsAt), endsAt: new Date(times.endsAt) };
  const errors = scheduleErrors(schedule, now, before);
  const [message] = Object.values(errors);
  if (message) throw new Refusal('invalid', message, errors);
  return schedule;
}

function searchFor({ title, venue, description = '' }: Pick<EventFields, 'title' | 'venue' | 'description'>): string {
  return searchVector(title, venue, description);
}

function attachCover(
  tx: Queryable,
  organiser: Viewer,
  targetId: string,
  path: string | null,
): Promise<MediaRef | null> {
  return setAttachment(tx, { ownerId: organiser.id, purpose: 'event', targetId, path, field: 'coverPath' });
}

async function lockOwnEvent(tx: Queryable, organiser: Viewer, id: string): Promise<StoredEvent> {
  const event = await lockEvent(tx, organiser, id);
  if (event.organiserId !== organiser.id) throw new Refusal('forbidden', 'Only the organiser can change this event');
  return event;
}

/** Resolves to the event's id. */
export async function createEvent(
  ctx: Context,
  organiser: Viewer,
  { coverPath = null, description = '', ...details }: EventFields & { clientId?: string },
): Promise<string> {
  const creation = {
    table: events,
    ownerColumn: events.organiserId,
    ownerId: organiser.id,
    clientId: details.clientId,
  };
  const event = await createOnce(ctx, { ...creation, dailyLimit: 'events' }, async (tx) => {
    const id = timeOrderedUuid();
    const now = ctx.clock.now();
    await assertCampusExists(tx, details.campusId);
    await tx.insert(events).values({
      ...details,
      ...checkedSchedule(details, now),
      id,
      description,
      organiserId: organiser.id,
      cover: await attachCover(tx, organiser, id, coverPath),
      search: searchFor({ ...details, description }),
      createdAt: now,
    });
    return id;
  });
  return event.id;
}

export function editEvent(
  { db, clock }: Context,
  organiser: Viewer,
  id: string,
  { coverPath, ...details }: Partial<EventFields>,
): Promise<void> {
  return db.transaction(async (tx) => {
    const stored = await lockOwnEvent(tx, organiser, id);
    assertScheduled(stored, clock.now());
    if (details.campusId) await assertCampusExists(tx, details.campusId);
    if (details.capacity && details.capacity < stored.goingCount)
      throw invalidField('capacity', `Capacity can't be below the ${formatCount(stored.goingCount)} already going`);

    const edited = { ...stored, ...details };
    await tx
      .update(events)
      .set({
        ...details,
        ...checkedSchedule(edited, clock.now(), stored),
        cover: coverPath === undefined ? undefined : await attachCover(tx, organiser, id, coverPath),
        search: searchFor(edited),
      })
      .where(eq(events.id, id));
  });
}

/** Cancelling again succeeds and tells nobody, so a retry is safe. */
export async function cancelEvent(ctx: Context, organiser: Viewer, id: string): Promise<void> {
  const answers = await ctx.db.transaction(async (tx) => {
    const event = await lockOwnEvent(tx, organiser, id);
    if (event.cancelled) return [];
    assertScheduled(event, ctx.clock.now());
    await tx.update(events).set({ cancelled: true }).where(eq(events.id, id));
    return tx.select({ userId: eventResponses.userId }).from(eventResponses).where(eq(eventResponses.eventId, id));
  });
  await notifyEventCancelled(ctx, {
    eventId: id,
    organiserId: organiser.id,
    userIds: answers.map(({ userId }) => userId),
  });
}
