import * as fc from 'fast-check';
import { threadRows } from './thread';

const at = (day: number) => new Date(2027, 0, day, 12).toISOString();
const stored = (seq: number, senderId = 'me', day = 1) => ({
  id: `id${seq}`,
  seq,
  senderId,
  clientId: `c${seq}`,
  sentAt: at(day),
});
const queued = (clientId: string, day = 1) => ({ clientId, chatId: 'chat', text: 'Hi', queuedAt: at(day) });

test('messages show once and by number, however they arrived', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 30 })), (arrivals) => {
      const rows = threadRows(
        arrivals.map((seq) => stored(seq)),
        [],
        'me',
      );
      const shown = rows.filter(({ kind }) => kind === 'stored').map(({ entry }) => entry.seq);
      expect(shown).toEqual([...new Set(arrivals)].sort((a, b) => a - b));
    }),
    { seed: 6 },
  );
});

test("a queued message gives way to its stored copy, but not to the other student's clientId", () => {
  const rows = threadRows([stored(1), stored(2, 'other')], [queued('c1'), queued('c2')], 'me');
  expect(rows.map(({ kind }) => kind)).toEqual(['day', 'stored', 'stored', 'queued']);
});

test('each day starts with one line', () => {
  const rows = threadRows([stored(1), stored(2, 'me', 2)], [queued('late', 1)], 'me');
  expect(rows.map(({ kind }) => kind)).toEqual(['day', 'stored', 'day', 'stored', 'queued']);
});
