import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

export const ROOT = path.resolve(import.meta.dirname, '..');
export const FRONTEND = path.join(ROOT, 'frontend');

const require = createRequire(import.meta.url);

/** Runs a script of an installed package, and throws if it fails. */
export async function runTool(
  packageName: string,
  script: string,
  args: string[],
  { cwd = ROOT, env = {} } = {},
): Promise<void> {
  const file = path.join(path.dirname(require.resolve(`${packageName}/package.json`)), script);
  const child = spawn(process.execPath, [file, ...args], { cwd, env: { ...process.env, ...env }, stdio: 'inherit' });
  const endChild = (): boolean => child.kill();
  process.once('exit', endChild);
  const [code] = await once(child, 'exit');
  process.off('exit', endChild);
  if (code !== 0) throw new Error(`${packageName} ${args.join(' ')} failed`);
}

export function runExpo(args: string[], env = {}): Promise<void> {
  return runTool('expo', 'bin/cli', args, {
    cwd: FRONTEND,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

/** Every file below a folder, in order, without entering folders whose names match `skip`. */
export async function filesIn(folder: string, skip?: RegExp): Promise<string[]> {
  const entries = (await readdir(folder, { withFileTypes: true })).filter(({ name }) => !skip?.test(name));
  const nested = await Promise.all(
    entries.map((entry) =>
      entry.isDirectory() ? filesIn(path.join(folder, entry.name), skip) : path.join(folder, entry.name),
    ),
  );
  return nested.flat().sort();
}

/** Runs the built `student-social` command in this process, so that signals reach the server itself. */
export async function runCommand(...args: string[]): Promise<void> {
  process.argv.splice(2, 0, ...args);
  await import(pathToFileURL(path.join(ROOT, 'dist/server/cli.js')).href);
}
