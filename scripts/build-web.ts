import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { writeIconSubset } from './icon-subset.ts';
import { writeServiceWorker } from './service-worker.ts';
import { filesIn, FRONTEND, ROOT, runExpo } from './tools.ts';

const OUTPUT = path.join(ROOT, 'dist/web');
const STAMP = path.join(ROOT, 'dist/web.stamp');
const NOT_SOURCE = /^(\.|node_modules$|generated$|testing$|android$|ios$)|\.test\.tsx?$/;

async function fingerprint(files: string[]): Promise<string> {
  const hash = createHash('sha256');
  for (const file of files) hash.update(path.relative(ROOT, file)).update(await readFile(file));
  return hash.digest('hex');
}

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
}

/** Exports the web app, unless nothing that it is made from has changed. */
export async function buildWeb(): Promise<void> {
  const app = await filesIn(FRONTEND, NOT_SOURCE);
  const contract = await filesIn(path.join(ROOT, 'contract'), NOT_SOURCE);
  const wanted = await fingerprint([
    ...app,
    ...contract,
    path.join(ROOT, 'package-lock.json'),
    ...(await filesIn(import.meta.dirname)),
  ]);
  if ((await readFile(STAMP, 'utf8').catch(() => '')) === wanted) return;

  console.log('Building the web app. The first build takes a minute or two.');
  await writeIconSubset(
    app.filter((file) => /\.tsx?$/.test(file)),
    path.join(FRONTEND, 'generated'),
  );
  await runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT], { NODE_ENV: 'production' });
  await writeServiceWorker(OUTPUT);
  await Promise.all((await filesIn(OUTPUT)).filter((file) => /\.(js|html|ttf|ico)$/.test(file)).map(precompress));
  await writeFile(STAMP, wanted);
}
