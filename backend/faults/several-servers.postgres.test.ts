import type { Message } from '@student-social/contract/chats';
import { DAILY_LIMITS, RATE_LIMITS } from '@student-social/contract/limits';
import type { Socket } from 'socket.io-client';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readConfig } from '../src/config.ts';
import { JobQueue, type Job } from '../src/jobs/queue.ts';
import { startServer } from '../src/server.ts';
import { chatBetween, heard, sendOn } from '../testing/chats.ts';
import { TestClient } from '../testing/client.ts';
import { uploadImage } from '../testing/media.ts';
import { on, PATIENTLY, serveInProcess, signUp, SLOW, storageForTest } from '../testing/processes.ts';

async function twoProcesses() {
  const settings = { ...(await storageForTest()), MODERATOR_EMAILS: 'moderator@example.com' };
  const [first, second] = await Promise.all([serveInProcess(settings), serveInProcess(settings)]);
  return { settings, first, second };
}

const texts = (records: { text: string | null }[]) => records.map(({ text }) => text);
const closing = (socket: Socket) => new Promise((resolve) => socket.once('disconnect', resolve));

test(
  "two students on two processes chat and see each other's posts while one is killed and restarted",
  SLOW,
  async () => {
    const { settings, first, second } = await twoProcesses();
    const [ndapewa, johannes] = [await signUp(first, 'ndapewa'), await signUp(second, 'johannes', 'nust-main')];
    const chat = await chatBetween(ndapewa, johannes);
    const [hers, his] = [await ndapewa.connect(), await johannes.connect()];
    const [sheHears, heHears] = [heard<Message>(hers, 'message:new'), heard<Message>(his, 'message:new')];
    const herSignals = heard<{ authorId: string }>(hers, 'post:new');

    // Longer than one PostgreSQL notification can hold.
    const long = '🎓'.repeat(2000);
    await sendOn(hers, chat.id, long);
    await expect.poll(() => texts(heHears), PATIENTLY).toEqual([long]);
    const photo = await uploadImage(johannes, 'post');
    await johannes.post('/posts', { text: 'From NUST', media: [photo.path] });
    await expect.poll(() => herSignals, PATIENTLY).toMatchObject([{ authorId: johannes.id }]);

    await second.end('SIGKILL');
    await sendOn(hers, chat.id, 'Are you there?');
    await ndapewa.post('/posts', { text: 'While you were away' });
    expect((await ndapewa.fetch(`/media/${photo.path}`)).status).toBe(200);

    const back = on(await serveInProcess(settings), johannes);
    const hisAgain = await back.connect();
    const hisSignals = heard<{ authorId: string }>(hisAgain, 'post:new');
    expect(texts(await back.all(`/chats/${chat.id}/messages`))).toEqual(['Are you there?', long]);
    await sendOn(hisAgain, chat.id, 'Back now');
    await ndapewa.post('/posts', { text: 'Welcome back' });
    await expect.poll(() => texts(sheHears), PATIENTLY).toEqual([long, 'Are you there?', 'Back now']);
    await expect.poll(() => hisSignals, PATIENTLY).toMatchObject([{ authorId: ndapewa.id }]);
    for (const student of [ndapewa, back])
      expect(texts(await student.all('/posts'))).toEqual(['Welcome back', 'While you were away', 'From NUST']);
  },
);

test('sign-outs, suspensions, daily limits and rate limits hold across processes', SLOW, async () => {
  const { first, second } = await twoProcesses();
  const either = (turn: number) => (turn % 2 ? first : second);
  const [leaver, spammer, moderator] = [
    await signUp(first, 'leaver'),
    await signUp(first, 'spammer'),
    await signUp(first, 'moderator'),
  ];

  const posted = await Promise.all(
    Array.from({ length: DAILY_LIMITS.posts + 6 }, (_, turn) =>
      on(either(turn), spammer).post('/posts', { text: 'Buy now' }),
    ),
  );
  expect(posted.filter(({ status }) => status === 201)).toHaveLength(DAILY_LIMITS.posts);
  const guesses = await Promise.all(
    Array.from({ length: RATE_LIMITS.signIn.points + 4 }, (_, turn) =>
      new TestClient(either(turn).url).post('/auth/sign-in', {
        email: 'leaver@example.com',
        password: 'not the password',
      }),
    ),
  );
  expect(guesses.filter(({ status }) => status === 429)).toHaveLength(4);

  const closed = [closing(await on(second, leaver).connect()), closing(await on(second, spammer).connect())];
  await leaver.post('/reports', { targetType: 'user', targetId: spammer.id, reason: 'spam' });
  const [report] = await moderator.all<{ id: string }>('/reports');
  await moderator.post(`/reports/${report!.id}/resolve`, { action: 'suspend' });
  await leaver.post('/auth/sign-out');
  expect(await Promise.all(closed)).toEqual(['io server disconnect', 'io server disconnect']);
  for (const student of [leaver, spammer]) expect((await on(second, student).get('/me')).status).toBe(401);
});

test('servers that start together migrate once, and each job runs once', SLOW, async () => {
  const config = readConfig({ ...(await storageForTest()), PORT: '0' });
  const servers = await Promise.all([1, 2, 3].map(() => startServer(config)));
  onTestFinished(async () => void (await Promise.all(servers.map((server) => server.stop()))));
  const { rows } = await servers[0]!.ctx.db.execute(
    'select hash from drizzle.__drizzle_migrations group by hash having count(*) > 1',
  );
  expect(rows).toEqual([]);
  expect(new Set(servers.map(({ ctx }) => ctx.cookieName)).size).toBe(1);

  const done: string[] = [];
  const job: Job = { name: 'count', run: async (_ctx, subjectId) => void done.push(subjectId!) };
  const queues = servers.map(({ ctx }) => new JobQueue(ctx.db.$client, ctx.log));
  for (const queue of queues) await queue.start(servers[0]!.ctx, [job], { schedules: false });
  const subjects = Array.from({ length: 30 }, (_, number) => `subject ${number}`);
  await Promise.all(subjects.map((subject, turn) => queues[turn % queues.length]!.enqueue(job, subject)));
  await vi.waitUntil(() => done.length >= subjects.length, PATIENTLY);
  await Promise.all(queues.map((queue) => queue.stop()));
  expect(done.sort()).toEqual(subjects.sort());
});
