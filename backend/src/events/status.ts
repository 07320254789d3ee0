import { CLOSED_EVENT, type CampusEvent } from '@student-social/contract/events';
import { Refusal } from '../errors.ts';

interface Facts {
  hidden: boolean;
  cancelled: boolean;
  endsAt: Date;
}

/** Worked out on every read, so an event ends on time with no job. */
export function statusOf({ hidden, cancelled, endsAt }: Facts, now: Date): CampusEvent['status'] {
  if (hidden) return 'hidden';
  if (cancelled) return 'cancelled';
  return endsAt <= now ? 'ended' : 'scheduled';
}

/** Only a scheduled event can be answered, edited or cancelled. */
export function assertScheduled(event: Facts, now: Date): void {
  const status = statusOf(event, now);
  if (status !== 'scheduled') throw new Refusal('conflict', CLOSED_EVENT[status]);
}
