/** Writes this release's data folder and backup from the sample content, for later releases' tests to open. */
import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { constants } from 'node:zlib';
import * as tar from 'tar';
import { fillDemo } from '../backend/src/demo/fill.ts';
import { KEPT, readAnswers, serveAt } from '../backend/stored-data/answers.ts';
import project from '../package.json' with { type: 'json' };
import { buildServer } from './build-server.ts';
import { ROOT } from './tools.ts';

const folder = path.join(ROOT, 'backend/stored-data', project.version);
// Fails if this version has been kept already.
await mkdir(folder);
await buildServer();

const DATA_DIR = await mkdtemp(path.join(os.tmpdir(), 'student-social-'));
const server = await serveAt(new Date().toISOString(), { DATA_DIR });
await fillDemo(server.ctx);
await writeFile(path.join(folder, KEPT.answers), JSON.stringify(await readAnswers(server)));
await server.stop();

execFileSync(process.execPath, [path.join(ROOT, 'dist/server/cli.js'), 'backup', path.join(folder, KEPT.backup)], {
  env: { DATA_DIR },
  stdio: 'inherit',
});
// The best quality takes minutes, for little gain.
const brotli = {
  params: { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 },
} as tar.TarOptionsWithAliases['brotli'];
await tar.create({ file: path.join(folder, KEPT.dataFolder), cwd: DATA_DIR, brotli, portable: true }, ['.']);
await rm(DATA_DIR, { recursive: true });
