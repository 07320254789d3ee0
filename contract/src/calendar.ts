import { z } from 'zod';

const YEARS = { min: 2000, max: 2100 } as const;
const CHECK_THE_YEAR = `Check the year: it must be from ${YEARS.min} to ${YEARS.max}`;

function hasLikelyYear(iso: string): boolean {
  const year = Number.parseInt(iso, 10);
  return year >= YEARS.min && year <= YEARS.max;
}

/** A day of the calendar: "2027-02-01". */
export const calendarDay = z.iso
  .date({ error: 'Choose a whole date: day, month and year', abort: true })
  .refine(hasLikelyYear, CHECK_THE_YEAR);

/** In requests: an ISO 8601 time with "Z" or an offset. */
export function moment(missing: string): z.ZodISODateTime {
  return z.iso.datetime({ offset: true, error: missing, abort: true }).refine(hasLikelyYear, CHECK_THE_YEAR);
}
