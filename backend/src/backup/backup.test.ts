import { existsSync } from 'node:fs';
import { cp, mkdir, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import * as tar from 'tar';
import { expect, onTestFinished, test } from 'vitest';
import { chatBetween, say } from '../../testing/chats.ts';
import { uploadImage } from '../../testing/media.ts';
import { createDatabase } from '../../testing/postgres.ts';
import {
  on,
  ON_WINDOWS,
  runCommand,
  scratchFolder,
  serveInProcess,
  signUp,
  SLOW,
  storageForTest,
} from '../../testing/processes.ts';
import { insertPost } from '../../testing/rows.ts';
import { startTestServer } from '../../testing/server.ts';
import { TEMPLATE_DIR } from '../../testing/template.ts';
import { dumpTables } from './dump-tables.ts';
import { MANIFEST_FILE, tableFile } from './manifest.ts';

const cluster = process.env.TEST_POSTGRES_URL;

/** Nothing has been here yet: a new folder, with a new database when the run is on PostgreSQL. */
async function emptyStorage() {
  return { DATA_DIR: await scratchFolder(), DATABASE_URL: cluster && (await createDatabase(cluster)) };
}

async function embeddedStorage() {
  const DATA_DIR = await scratchFolder();
  await cp(TEMPLATE_DIR, DATA_DIR, { recursive: true });
  return { DATA_DIR };
}

async function backUp(storage: NodeJS.ProcessEnv): Promise<string> {
  const file = path.join(await scratchFolder(), 'backup.tar.gz');
  expect(await runCommand(['backup', file], storage)).toMatchObject({ code: 0, stderr: '' });
  return file;
}

async function withManifest(file: string, changes: object): Promise<string> {
  const cwd = await scratchFolder();
  await tar.extract({ file, cwd });
  const manifest = path.join(cwd, MANIFEST_FILE);
  await writeFile(manifest, JSON.stringify({ ...JSON.parse(await readFile(manifest, 'utf8')), ...changes }));
  const changed = path.join(await scratchFolder(), 'changed.tar.gz');
  await tar.create({ file: changed, cwd, gzip: true }, await readdir(cwd));
  return changed;
}

test(
  "a running embedded server's backup gives the same answers once restored, and so does a backup of that",
  SLOW,
  async () => {
    const storage = await embeddedStorage();
    const original = await serveInProcess(storage);
    const [ndapewa, johannes] = [await signUp(original, 'ndapewa'), await signUp(original, 'johannes')];
    const photo = await uploadImage(ndapewa, 'post');
    await ndapewa.post('/posts', { text: 'ǁKaras "quoted"\n\t\\N {braces} 👩🏾‍🎓\u2028null', media: [photo.path] });
    const chat = await chatBetween(ndapewa, johannes);
    await say(johannes, chat.id, 'Hallo', 'NULL');
    const paths = [
      '/me',
      '/campuses',
      '/posts',
      '/users?q=johannes',
      '/chats',
      `/chats/${chat.id}/messages`,
      `/media/${photo.path}`,
    ];
    const answersOf = (server: { url: string }) =>
      Promise.all(
        paths.map((each) =>
          on(server, ndapewa)
            .fetch(each)
            .then(async (response) => [response.status, await response.text()]),
        ),
      );
    const answers = await answersOf(original);
    expect(answers.map(([status]) => status)).toEqual(paths.map(() => 200));

    let source: NodeJS.ProcessEnv = storage;
    for (const target of [await emptyStorage(), { DATA_DIR: await scratchFolder() }]) {
      const file = await backUp(source);
      if (!ON_WINDOWS) expect((await stat(file)).mode & 0o777).toBe(0o600);
      expect(await runCommand(['restore', file], target)).toMatchObject({
        code: 0,
        stdout: expect.stringContaining('2 media files'),
      });
      expect(await answersOf(await serveInProcess(target))).toEqual(answers);
      source = target;
    }
    expect((await readdir(storage.DATA_DIR)).filter((name) => name.startsWith('.'))).toEqual([]);
  },
);

test('the tables are of one moment, although writes go on while they are read', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  await insertPost(server.ctx, await server.student(), { text: 'Before' });
  const folder = await scratchFolder();
  await mkdir(path.join(folder, 'tables'));
  let meanwhile: Promise<unknown> | undefined;
  await dumpTables(server.connection, { folder }, () => {
    meanwhile ??= server.ctx.db.execute("update posts set text = 'After'");
  });
  await meanwhile;
  expect(await readFile(tableFile(folder, 'posts'), 'utf8')).toContain('"Before"');
});

test(
  'restore refuses data that exists and backups that it cannot trust, and can then be tried again',
  SLOW,
  async () => {
    const used = await storageForTest();
    await (await serveInProcess(used)).end('SIGTERM');
    const file = await backUp(used);
    const target = await emptyStorage();
    async function refusal(backup: string, storage: NodeJS.ProcessEnv = target): Promise<string> {
      const { code, stderr } = await runCommand(['restore', backup], storage);
      expect([code, stderr.trim().split('\n').length]).toEqual([1, 1]);
      return stderr;
    }
    const bytes = await readFile(file);
    await writeFile(`${file}.cut`, bytes.subarray(0, -20));
    await writeFile(`${file}.txt`, 'Not a backup');

    expect(await refusal(file, used)).toContain('restore never overwrites');
    expect(await refusal(`${file}.cut`)).toContain('is not a whole Student Social backup');
    expect(await refusal(`${file}.txt`)).toContain('is not a whole Student Social backup');
    expect(await refusal(await withManifest(file, { format: 2 }))).toContain('newer release');
    expect(await refusal(await withManifest(file, { migration: '9999_later' }))).toContain('newer release');
    const tables = [{ name: 'installation', columns: ['id'], rows: 2 }];
    expect(await refusal(await withManifest(file, { tables }))).toContain('installation has 1 of its 2 rows');
    expect((await runCommand(['restore', file], target)).code).toBe(0);
  },
);

test('a backup from an earlier migration is brought up to date', SLOW, async () => {
  const early = await withManifest(await backUp(await embeddedStorage()), {
    migration: '0000_unlogged-tables',
    tables: [],
  });
  const target = await emptyStorage();
  expect((await runCommand(['restore', early], target)).code).toBe(0);
  const cwd = await scratchFolder();
  await tar.extract({ file: await backUp(target), cwd });
  expect(existsSync(tableFile(cwd, 'posts'))).toBe(true);
});

test('backup replaces no file, and invents no database', SLOW, async () => {
  const folder = await scratchFolder();
  await writeFile(path.join(folder, 'taken'), '');
  expect((await runCommand(['backup', 'taken'], await storageForTest(), folder)).stderr).toContain('already exists');
  expect((await runCommand(['backup'], {}, folder)).stderr).toContain('There is no data in');
  expect(await readdir(folder)).toEqual(['taken']);
});

test('a folder that is not there yet is made, and gets a dated file', SLOW, async () => {
  const folder = path.join(await scratchFolder(), 'nightly', path.sep);
  expect((await runCommand(['backup', folder], await embeddedStorage())).code).toBe(0);
  expect(await readdir(folder)).toEqual([expect.stringMatching(/^student-social-[\d-]+\.tar\.gz$/)]);
});
