import fs, { existsSync } from 'node:fs';
import { readFile, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Worker } from 'node:worker_threads';
import { pino } from 'pino';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import {
  PATIENTLY,
  runCommand,
  scratchFolder,
  serveInProcess,
  SLOW,
  startCommand,
  storageForTest,
} from '../../../testing/processes.ts';
import { TestClient } from '../../../testing/client.ts';
import { startTestServer } from '../../../testing/server.ts';
import { embeddedFolder, openEmbedded } from './pool.ts';
import { openDurablePglite } from './synced-fs.ts';
import { embeddedUpkeep } from './upkeep.ts';
import { POSTGRES_MAJOR } from './version.ts';

vi.mock('node:fs/promises', async (original) => {
  const real = await original<typeof import('node:fs/promises')>();
  return { ...real, statfs: vi.fn(real.statfs) };
});
afterEach(() => {
  vi.restoreAllMocks();
  vi.mocked(statfs).mockReset();
});

const silent = pino({ level: 'silent' });

async function serverForTest() {
  const server = await startTestServer({ LOG_LEVEL: 'silent' });
  onTestFinished(() => server.stop());
  return server;
}

test('each commit is synced to the disk before it is acknowledged', async () => {
  const pglite = await openDurablePglite(embeddedFolder((await storageForTest()).DATA_DIR));
  await pglite.exec('create table numbers (n int)');
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let n = 0; n < 20; n++) {
    fsync.mockClear();
    await pglite.exec(`insert into numbers values (${n})`);
    expect(fsync).toHaveBeenCalled();
  }
  await pglite.close();
});

test('a second process cannot open the folder until the first is gone, however it went', SLOW, async () => {
  const storage = await storageForTest();
  const first = await serveInProcess(storage);
  expect(await runCommand(['serve'], storage)).toMatchObject({
    code: 1,
    stderr: `The data folder ${storage.DATA_DIR} is in use by another server. Stop that one, or set DATA_DIR\n`,
  });
  await first.end('SIGKILL');
  const second = await serveInProcess(storage);
  expect((await new TestClient(second.url).get('/health')).status).toBe(200);
});

test('a slow query leaves the main thread free, and one outside an open transaction waits its turn', async () => {
  const { pool, close } = await openEmbedded((await storageForTest()).DATA_DIR, silent);
  const client = await pool.connect();
  await client.query('begin; create table drafts (n int)');
  const outside = pool.query("select to_regclass('drafts') as found");
  const slow = client.query('select count(*) from generate_series(1, 2000000)').then(() => 'query');
  expect(await Promise.race([slow, new Promise((resolve) => setImmediate(resolve, 'main thread'))])).toBe(
    'main thread',
  );
  await slow;
  await client.query('rollback');
  client.release();
  expect((await outside).rows).toEqual([{ found: null }]);
  await close();
});

test('a dead database thread stops the server', async () => {
  const { DATA_DIR } = await storageForTest();
  const exit = vi.spyOn(process, 'exit').mockReturnValue(undefined as never);
  const worker = new Promise<Worker>((resolve) => process.once('worker', resolve));
  const lines: string[] = [];
  await openEmbedded(DATA_DIR, pino({}, { write: (line) => lines.push(line) }));
  await (await worker).terminate();
  expect(exit).toHaveBeenCalledWith(1);
  expect(lines.join()).toContain('The embedded database stopped');
});

test('upkeep frees dead rows and writes a checkpoint', async () => {
  const { ctx } = await serverForTest();
  const measure = async () =>
    (
      await ctx.db.execute(
        "select pg_relation_size('churn')::int as bytes, checkpoint_lsn from pg_control_checkpoint()",
      )
    ).rows[0]!;
  await ctx.db.execute('create table churn as select generate_series(1, 20000) as n');
  await ctx.db.execute('delete from churn');
  const before = await measure();
  await embeddedUpkeep.run(ctx);
  const after = await measure();
  expect(before.bytes).toBeGreaterThan(500_000);
  expect(after.bytes).toBe(0);
  expect(after.checkpoint_lsn).not.toBe(before.checkpoint_lsn);
});

test('on a nearly full disk writes get a clear error, reads go on, and room ends it', SLOW, async () => {
  const student = await (await serverForTest()).student();
  const trivialWrite = async () => (await student.put('/me/password', {})).status;
  vi.mocked(statfs).mockResolvedValue({ bavail: 10, bsize: 4096 } as never);
  await expect.poll(trivialWrite, { ...PATIENTLY, interval: 250 }).toBe(507);
  expect((await student.post('/posts', { text: 'No room' })).body.error).toMatchObject({
    code: 'storage_full',
    message: expect.stringContaining('out of storage space'),
  });
  expect((await student.get('/posts')).status).toBe(200);

  vi.mocked(statfs).mockReset();
  await expect.poll(trivialWrite, { ...PATIENTLY, interval: 250 }).not.toBe(507);
  expect((await student.post('/posts', { text: 'Room again' })).status).toBe(201);
});

test('a folder from another PostgreSQL version is refused with what to do', async () => {
  const storage = await storageForTest();
  const versionFile = path.join(embeddedFolder(storage.DATA_DIR), 'PG_VERSION');
  expect((await readFile(versionFile, 'utf8')).trim()).toBe(POSTGRES_MAJOR);
  await writeFile(versionFile, '17\n');
  const { code, stderr } = await runCommand(['serve'], storage);
  expect(code).toBe(1);
  expect(stderr).toMatch(/^The database in .* is PostgreSQL 17, and this release embeds 19\. Back it up .*\n$/);
});

test('a first start that is killed, at either stage, leaves a folder that opens', SLOW, async () => {
  const DATA_DIR = await scratchFolder();
  for (const signs of [['database.new/PG_VERSION', 'database'], ['database']]) {
    const command = startCommand(['serve'], { DATA_DIR });
    await vi.waitUntil(() => signs.some((sign) => existsSync(path.join(DATA_DIR, sign))), {
      ...PATIENTLY,
      interval: 2,
    });
    await command.end('SIGKILL');
  }
  const { url } = await serveInProcess({ DATA_DIR });
  expect((await new TestClient(url).all('/campuses')).length).toBeGreaterThan(50);
});
