import { emptyEvent, eventForm } from './event-form';
import { namibianDay, suggestedEnd, toLocalTime } from './local-time';

const FILLED = {
  ...emptyEvent('unam-main'),
  title: 'Quiz night',
  category: 'party',
  venue: 'Cafeteria',
  startsAt: '2099-03-05T18:00',
  endsAt: '2099-03-05T20:00',
};

function messagesFor(given, before) {
  return eventForm(before)
    .safeParse({ ...FILLED, ...given })
    .error?.issues.map(({ message }) => message);
}

test.each([
  ['', null],
  [' 40 ', 40],
  ['1 500', 1500],
  ['1,500', 1500],
])('a capacity of "%s" is %s', (capacity, expected) => {
  expect(eventForm().parse({ ...FILLED, capacity }).capacity).toBe(expected);
});

test.each(['0', '2,5', '1.500', 'many', '-3'])('a capacity of "%s" is refused', (capacity) => {
  expect(messagesFor({ capacity })).toEqual(['Capacity is a whole number from 1 to 100,000']);
});

test('half a time is asked for again', () => {
  expect(messagesFor({ startsAt: '2099-03-05T', endsAt: 'T20:00' })).toEqual([
    'Choose the date and time it starts',
    'Choose the date and time it ends',
  ]);
});

test('an event under way keeps its start, to the second, but cannot be given another in the past', () => {
  const before = { startsAt: '2020-03-05T16:00:30.000Z', endsAt: '2099-03-05T18:00:00.000Z' };
  const { startsAt } = eventForm(before).parse({ ...FILLED, startsAt: toLocalTime(before.startsAt) });
  expect(startsAt).toBe(before.startsAt);
  expect(messagesFor({ startsAt: '2020-03-01T10:00' }, before)).toEqual(["The start can't be in the past"]);
});

test('the suggested end follows as much of the start as is chosen', () => {
  expect(['', '2099-03-05T', '2099-03-05T23:00'].map(suggestedEnd)).toEqual(['', '2099-03-05T', '2099-03-06T01:00']);
});

test('"Today" turns over at midnight in Namibia', () => {
  expect(namibianDay(0, new Date('2027-03-01T21:59:00Z'))).toBe('2027-03-01');
  expect(namibianDay(1, new Date('2027-03-01T22:00:00Z'))).toBe('2027-03-03');
});
