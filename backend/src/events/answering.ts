import type { ResponseKind } from '@student-social/contract/enums';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { eventResponses, events } from '../db/schema/index.ts';
import { Refusal } from '../errors.ts';
import type { Viewer } from '../sessions.ts';
import { lockEvent } from './records.ts';
import { assertScheduled } from './status.ts';

/** Sets the student's one answer. `null` takes it back, which is always allowed. */
export function answerEvent(
  { db, clock }: Context,
  viewer: Viewer,
  id: string,
  kind: ResponseKind | null,
): Promise<void> {
  return db.transaction(async (tx) => {
    const event = await lockEvent(tx, viewer, id);
    if (kind) assertScheduled(event, clock.now());

    const [earlier] = await tx
      .delete(eventResponses)
      .where(and(eq(eventResponses.eventId, id), eq(eventResponses.userId, viewer.id)))
      .returning();
    const change = (counted: ResponseKind): number => Number(kind === counted) - Number(earlier?.kind === counted);
    const goingCount = event.goingCount + change('going');
    if (goingCount > (event.capacity ?? Infinity))
      throw new Refusal('conflict', 'This event is full. You can still mark it Interested');

    if (kind) await tx.insert(eventResponses).values({ eventId: id, userId: viewer.id, kind });
    await tx
      .update(events)
      .set({ goingCount, interestedCount: event.interestedCount + change('interested') })
      .where(eq(events.id, id));
  });
}
