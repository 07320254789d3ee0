import { expect, onTestFinished, test, vi } from 'vitest';
import { chatBetween, heard, say } from '../testing/chats.ts';
import { startPostgres } from '../testing/postgres.ts';
import { on, PATIENTLY, scratchFolder, serveInProcess, signUp, SLOW } from '../testing/processes.ts';
import { startTestServer } from '../testing/server.ts';

test(
  'when PostgreSQL restarts under load, requests get a clear 503 and both servers recover by themselves',
  SLOW,
  async () => {
    const postgres = await startPostgres();
    onTestFinished(() => postgres.stop());
    const settings = { DATABASE_URL: postgres.url, DATA_DIR: await scratchFolder() };
    const [first, second] = await Promise.all([serveInProcess(settings), serveInProcess(settings)]);
    const [ndapewa, johannes] = [await signUp(first, 'ndapewa'), await signUp(second, 'johannes')];
    const chat = await chatBetween(ndapewa, johannes);
    const stale = await johannes.connect();

    const outcomes = new Set<string>();
    let loading = true;
    const load = Array.from({ length: 6 }, async (_, number) => {
      const student = await signUp(first, `busy${number}`);
      while (loading) {
        for (const { body } of [await student.get('/posts'), await student.post('/chats', { userId: johannes.id })])
          outcomes.add(body.error ? `${body.error.code}: ${body.error.message}` : 'served');
        await new Promise((resolve) => setTimeout(resolve, 20));
      }
    });
    await vi.waitUntil(async () => (await johannes.all('/users?q=busy')).length === load.length, PATIENTLY);
    await postgres.restart();
    // A socket that may have missed events is closed, so that its app reconnects and catches up.
    await vi.waitUntil(() => stale.disconnected, PATIENTLY);
    loading = false;
    await Promise.all(load);
    expect([...outcomes].filter((outcome) => !outcome.startsWith('rate_limited')).sort()).toEqual([
      'served',
      "unavailable: The server can't reach its database right now. Try again in a moment",
    ]);

    const socket = await johannes.connect();
    const [signals, messages] = [heard(socket, 'post:new'), heard(socket, 'message:new')];
    expect((await ndapewa.post('/posts', { text: 'Back again' })).status).toBe(201);
    await say(on(second, ndapewa), chat.id, 'Still there?');
    await vi.waitUntil(() => signals.length > 0 && messages.length > 0, PATIENTLY);
    // A pool that still counted a dropped connection would never close.
    expect(await Promise.all([first.end('SIGTERM'), second.end('SIGTERM')])).toEqual([0, 0]);
  },
);

test('when PostgreSQL reports a full disk, a write says so, and works once there is room', async () => {
  const server = await startTestServer({ LOG_LEVEL: 'silent' });
  onTestFinished(() => server.stop());
  const student = await server.student();
  await server.ctx.db.execute(`
    create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end';
    create trigger no_room before insert on posts execute function no_room()`);
  expect(await student.post('/posts', { text: 'No room' })).toMatchObject({
    status: 507,
    body: { error: { code: 'storage_full' } },
  });
  await server.ctx.db.execute('drop trigger no_room on posts');
  expect((await student.post('/posts', { text: 'Room again' })).status).toBe(201);
});
