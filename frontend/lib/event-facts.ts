import type { CampusEvent } from '@student-social/contract/events';
import { formatCount } from '@student-social/contract/text';
import { clockTime, weekdayDate } from './format';

type Times = Pick<CampusEvent, 'startsAt' | 'endsAt'>;

/** "Fri 8 Jan, 18:00 – 21:00", naming the last day too when it is another. */
export function eventTime({ startsAt, endsAt }: Times): string {
  const [firstDay, lastDay] = [weekdayDate(startsAt), weekdayDate(endsAt)];
  return `${firstDay}, ${clockTime(startsAt)} – ${lastDay === firstDay ? '' : `${lastDay}, `}${clockTime(endsAt)}`;
}

/** A cached copy ends on time too. */
export function statusNow({ status, endsAt }: CampusEvent, now = new Date()): CampusEvent['status'] {
  return status === 'scheduled' && new Date(endsAt) <= now ? 'ended' : status;
}

export function isFull({ capacity, goingCount }: CampusEvent): boolean {
  return capacity !== null && goingCount >= capacity;
}

/** "12 of 40 going · 31 interested". */
export function attendance({ capacity, goingCount, interestedCount }: CampusEvent): string {
  const seats = capacity === null ? '' : ` of ${formatCount(capacity)}`;
  return `${formatCount(goingCount)}${seats} going · ${formatCount(interestedCount)} interested`;
}
