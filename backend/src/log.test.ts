import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { chatBetween, say } from '../testing/chats.ts';
import { PATIENTLY } from '../testing/processes.ts';
import { startTestServer } from '../testing/server.ts';
import { readConfig } from './config.ts';
import { JobQueue, type Job } from './jobs/queue.ts';
import { createLog } from './log.ts';

let logged = '';
const server = await startTestServer(
  {},
  createLog(readConfig({ LOG_LEVEL: 'debug' }), { write: (line) => (logged += line) }),
);
afterAll(() => server.stop());
const { ctx } = server;

test('requests log no token, password, search or message, also when their queries fail', async () => {
  const [student, other] = [await server.student(), await server.student()];
  const chat = await chatBetween(student, other);
  // PostgreSQL's own error for a failed check lists the whole row.
  for (const table of ['messages', 'posts'])
    await ctx.db.execute(`alter table ${table} add constraint broken_${table} check (false)`);
  await ctx.db.execute('alter table listings rename column search to gone');

  await server.visitor.post('/auth/sign-in', { email: student.email, password: 'SECRET password' });
  await student.fetch('/posts', { method: 'POST', headers: { 'content-type': 'application/json' }, body: '{SECRET' });
  expect((await student.get('/listings?q=SECRET')).status).toBe(500);
  expect((await student.post('/posts', { text: 'SECRET post' })).status).toBe(500);
  await expect(say(student, chat.id, 'SECRET message')).rejects.toThrow('Something went wrong');

  for (const cause of ['broken_messages', 'broken_posts', '/api/v1/listings']) expect(logged).toContain(cause);
  expect(logged).not.toMatch(/secret/i);
  for (const value of [student.token, student.email]) expect(logged).not.toContain(value);
});

test("a failed job leaves its query's values out of the log and the queue", async () => {
  const job: Job = {
    name: 'failing',
    run: async ({ db }) => void (await db.execute(sql`select ${'SECRET text'}::uuid`)),
  };
  const queue = new JobQueue(ctx.db.$client, ctx.log);
  await queue.start(ctx, [job], { schedules: false });
  await queue.enqueue(job, 'subject');
  const stored = async () =>
    JSON.stringify((await ctx.db.execute("select output from pgboss.job where name = 'failing'")).rows);
  await expect.poll(stored, PATIENTLY).toContain('See the server log');
  await queue.stop();

  expect(logged).toContain('invalid input syntax for type uuid');
  expect(logged + (await stored())).not.toMatch(/secret/i);
});
