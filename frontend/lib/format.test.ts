import { dayName } from './format';

test('a day is named by the calendar, not by the hours since', () => {
  const justAfterMidnight = new Date(2027, 0, 1, 0, 5);
  const nameOf = (time: Date): string => dayName(time.toISOString(), justAfterMidnight);
  expect(nameOf(new Date(2027, 0, 1, 0, 1))).toBe('Today');
  expect(nameOf(new Date(2026, 11, 31, 23, 59))).toBe('Yesterday');
  expect(nameOf(new Date(2026, 11, 30, 23, 59))).toMatch(/^Wed 30 Dec/);
});
