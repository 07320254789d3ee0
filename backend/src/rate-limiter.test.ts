import { RATE_LIMITS } from '@student-social/contract/limits';
import { expect, test, vi } from 'vitest';
import { serverForFile } from '../testing/per-file.ts';
import { RateLimiter } from './rate-limiter.ts';

const { ctx } = await serverForFile();
const [here, there] = [ctx.limiter, new RateLimiter(ctx.db.$client)];

test.each(['upload', 'comment', 'report'] as const)(
  'the %s limit is shared between servers, and is per account',
  async (rate) => {
    for (let use = 0; use < RATE_LIMITS[rate].points; use++) await (use % 2 ? here : there).consume(rate, 'one');
    await expect(here.consume(rate, 'one')).rejects.toThrow(/Too many tries. Try again in \d/);
    await expect(here.consume(rate, 'another')).resolves.toBeUndefined();
  },
);

test('messages sent through one server count on another', async () => {
  for (let use = 0; use < RATE_LIMITS.message.points; use++) await here.consume('message', 'one');
  // Fewer tries than the limit, so that only the shared count can refuse one.
  await vi.waitFor(() => expect(there.consume('message', 'one')).rejects.toThrow(/Too many tries/), {
    timeout: 40_000,
    interval: 250,
  });
});
