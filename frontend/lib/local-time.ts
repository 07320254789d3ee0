/** Dates and times as pickers hold them: "2027-01-08", "18:00" and "2027-01-08T18:00", in the device's zone. */
import { addHours } from 'date-fns/addHours';
import { lightFormat } from 'date-fns/lightFormat';

const USUAL_EVENT_HOURS = 2;
/** All year: there is no daylight saving. */
const NAMIBIA_HOURS_FROM_UTC = 2;

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** Empty until one is chosen. */
  value: string;
  onChange(value: string): void;
  invalid?: boolean;
}

export function toLocalTime(time: string | Date): string {
  return lightFormat(new Date(time), "yyyy-MM-dd'T'HH:mm");
}

/** Either half may be empty while it is being chosen. */
export function splitLocalTime(local: string): Record<DateTimeInputProps['mode'], string> {
  const [date = '', time = ''] = local.split('T');
  return { date, time };
}

export function joinLocalTime({ date, time }: ReturnType<typeof splitLocalTime>): string {
  return date || time ? `${date}T${time}` : '';
}

/** Null until both halves are there. */
export function fromLocalTime(local: string): Date | null {
  const { date, time } = splitLocalTime(local);
  const moment = new Date(local);
  return date && time && !Number.isNaN(moment.getTime()) ? moment : null;
}

/** Noon of a calendar day, which shows as that day in any zone. */
export function noonOf(day: string): Date {
  return new Date(`${day}T12:00`);
}

/** The end that the form offers, for as much of the start as is chosen. */
export function suggestedEnd(localStart: string): string {
  const start = fromLocalTime(localStart);
  return start
    ? toLocalTime(addHours(start, USUAL_EVENT_HOURS))
    : joinLocalTime({ ...splitLocalTime(localStart), time: '' });
}

/** The day in Namibia, which is what the date filter means. Not from `Intl`, whose locales on Hermes are the phone's own. */
export function namibianDay(daysAhead = 0, now = new Date()): string {
  return addHours(now, 24 * daysAhead + NAMIBIA_HOURS_FROM_UTC)
    .toISOString()
    .slice(0, 10);
}
