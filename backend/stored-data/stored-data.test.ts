/** What a released version stored must open whole in every later one. Never rewrite a release's files: add a migration. */
import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import * as tar from 'tar';
import { describe, expect, test } from 'vitest';
import { createDatabase } from '../testing/postgres.ts';
import { runCommand, scratchFolder, SLOW } from '../testing/processes.ts';
import { KEPT, readAnswers, serveAt } from './answers.ts';

const cluster = process.env.TEST_POSTGRES_URL;
const releases = readdirSync(import.meta.dirname).filter((name) => /^\d+\.\d+\.\d+$/.test(name));

describe.each(releases)('what release %s stored', (release) => {
  const kept = (name) => path.join(import.meta.dirname, release, name);

  async function expectSameAnswers(storage) {
    const expected = JSON.parse(await readFile(kept(KEPT.answers), 'utf8'));
    const server = await serveAt(expected.at, storage);
    // A later release may add fields, but not change or drop any.
    expect(await readAnswers(server).finally(server.stop)).toMatchObject(expected);
    expect(Object.keys(expected.files).length).toBeGreaterThan(50);
  }

  test('opens as a data folder', SLOW, async () => {
    const DATA_DIR = await scratchFolder();
    await tar.extract({ file: kept(KEPT.dataFolder), cwd: DATA_DIR, brotli: true });
    await expectSameAnswers({ DATA_DIR });
  });

  test('restores from its backup', SLOW, async () => {
    const storage = {
      DATA_DIR: await scratchFolder(),
      ...(cluster && { DATABASE_URL: await createDatabase(cluster) }),
    };
    expect(await runCommand(['restore', kept(KEPT.backup)], storage)).toMatchObject({ code: 0 });
    await expectSameAnswers(storage);
  });
});
