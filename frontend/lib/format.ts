import { formatCount } from '@student-social/contract/text';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** "1 post", "2,000 posts". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

/** "6 Jan", with the year when it is not this one. */
export function shortDate(time: string | Date, now = new Date()): string {
  const date = new Date(time);
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString('en-GB', { day: 'numeric', month: 'short', year });
}

/** "Wed 6 Jan". */
export function weekdayDate(time: string | Date): string {
  return `${new Date(time).toLocaleDateString('en-GB', { weekday: 'short' })} ${shortDate(time)}`;
}

/** "Today", "Yesterday", then "Wed 6 Jan". */
export function dayName(time: string, now = new Date()): string {
  const isDaysAgo = (days: number): boolean =>
    new Date(time).toDateString() === new Date(now.getFullYear(), now.getMonth(), now.getDate() - days).toDateString();
  if (isDaysAgo(0)) return 'Today';
  return isDaysAgo(1) ? 'Yesterday' : weekdayDate(time);
}

/** "14:05". Not from `Intl`, which on Hermes is slow for a list of messages and follows an iPhone's 12-hour setting. */
export function clockTime(time: string | Date): string {
  return new Date(time).toTimeString().slice(0, 5);
}

/** "now", "5 min", "3 h", "2 d", then the date. */
export function age(time: string, now = new Date()): string {
  const elapsed = now.getTime() - new Date(time).getTime();
  if (elapsed < MINUTE) return 'now';
  if (elapsed < HOUR) return `${Math.floor(elapsed / MINUTE)} min`;
  if (elapsed < DAY) return `${Math.floor(elapsed / HOUR)} h`;
  return elapsed < 7 * DAY ? `${Math.floor(elapsed / DAY)} d` : shortDate(time, now);
}

/** An enum value as words: "like_new" becomes "Like new". */
export function labelOf(value: string): string {
  return value.charAt(0).toUpperCase() + value.slice(1).replaceAll('_', ' ');
}

/** An enum's values as the options of a choice. */
export function choicesOf(values: readonly string[]): { value: string; label: string }[] {
  return values.map((value) => ({ value, label: labelOf(value) }));
}
