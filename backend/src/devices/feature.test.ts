import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/per-file.ts';
import { deviceTokens } from '../db/schema/index.ts';

const server = await serverForFile();

async function tokensOf({ id }: { id: string }): Promise<string[]> {
  const rows = await server.ctx.db.select().from(deviceTokens).where(eq(deviceTokens.userId, id));
  return rows.map(({ token }) => token);
}

test('a token belongs to the last account that registered it, until sign-out', async () => {
  const [first, second] = [await server.student(), await server.student()];
  const device = { token: 'shared-phone', platform: 'android' };
  expect((await first.post('/me/devices', device)).body).toEqual({ ...device, userId: first.id });
  await second.post('/me/devices', device);
  expect([await tokensOf(first), await tokensOf(second)]).toEqual([[], ['shared-phone']]);

  await second.post('/auth/sign-out');
  expect(await tokensOf(second)).toEqual([]);
});

test("a session's new token replaces its old one, and can be withdrawn", async () => {
  const student = await server.student();
  for (const token of ['old', 'new']) await student.post('/me/devices', { token, platform: 'ios' });
  expect(await tokensOf(student)).toEqual(['new']);
  await student.delete('/me/devices');
  expect(await tokensOf(student)).toEqual([]);
});

test('a bad token or platform is refused by field', async () => {
  const { body } = await (await server.student()).post('/me/devices', { token: '', platform: 'fridge' });
  expect(Object.keys(body.error?.fields ?? {})).toEqual(['token', 'platform']);
});
