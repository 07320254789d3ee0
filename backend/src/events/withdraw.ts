import { eq, inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database.ts';
import { eventResponses, events } from '../db/schema/index.ts';

/** Takes back every answer of a student, which frees their seats. Safe to run twice. */
export async function withdrawFromEvents(tx: Queryable, userId: string): Promise<void> {
  const own = eq(eventResponses.userId, userId);
  // In id order, so that two withdrawals cannot deadlock.
  await tx
    .select({ id: events.id })
    .from(events)
    .where(inArray(events.id, tx.select({ id: eventResponses.eventId }).from(eventResponses).where(own)))
    .orderBy(events.id)
    .for('no key update');

  const answers = await tx.delete(eventResponses).where(own).returning();
  const answered = (kind: string) =>
    inArray(
      events.id,
      answers.filter((answer) => answer.kind === kind).map(({ eventId }) => eventId),
    );
  await tx
    .update(events)
    .set({ goingCount: sql`${events.goingCount} - 1` })
    .where(answered('going'));
  await tx
    .update(events)
    .set({ interestedCount: sql`${events.interestedCount} - 1` })
    .where(answered('interested'));
}
