import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { ROOT } from './tools.ts';

const SOURCE = path.join(ROOT, 'backend/src');

/** Bundles the command and each `*.worker.ts`. The contract is inlined; the root package's dependencies are not. */
export async function buildServer(): Promise<void> {
  const { dependencies } = JSON.parse(await readFile(path.join(ROOT, 'package.json'), 'utf8')) as {
    dependencies: object;
  };
  const workers = (await readdir(SOURCE, { recursive: true })).filter((file) => file.endsWith('.worker.ts'));
  await build({
    entryPoints: ['cli.ts', ...workers].map((file) => ({
      in: path.join(SOURCE, file),
      out: path.basename(file, '.ts'),
    })),
    outdir: path.join(ROOT, 'dist/server'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
  });
}
