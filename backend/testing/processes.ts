/** Runs the built `student-social` command as an operator would. Whatever a test starts here ends with that test. */
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { ROOT } from '../../scripts/tools.ts';
import { TestClient } from './client.ts';
import { freshStorage } from './server.ts';

export const ON_WINDOWS = process.platform === 'win32';
export const PATIENTLY = { timeout: 180_000, interval: 25 };
/** For tests that start several processes, on a busy machine. */
export const SLOW = { timeout: 400_000 };

export interface Command {
  child: ChildProcess;
  output: { stdout: string; stderr: string };
  /** The exit code, or null if a signal ended it. */
  ended: Promise<number | null>;
  end(signal: NodeJS.Signals): Promise<number | null>;
  /** Waits for stdout to match, and gives the first group. */
  printed(pattern: RegExp): Promise<string>;
}

export type ServerProcess = Command & { url: string };
export type Member = TestClient & { id: string; token: string };

export async function scratchFolder(): Promise<string> {
  const folder = await mkdtemp(path.join(os.tmpdir(), 'student-social-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

export async function storageForTest(): ReturnType<typeof freshStorage> {
  const storage = await freshStorage();
  onTestFinished(() => rm(storage.DATA_DIR, { recursive: true, force: true }));
  return storage;
}

/** The command sees only the settings that it is given. */
export function startCommand(args: string[], env: NodeJS.ProcessEnv, cwd?: string): Command {
  const child = spawn(process.execPath, [path.join(ROOT, 'dist/server/cli.js'), ...args], {
    cwd,
    env: { PORT: '0', ...env },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([code]) => code as number | null);

  function end(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    return ended;
  }
  async function printed(pattern: RegExp): Promise<string> {
    await vi.waitUntil(() => pattern.test(output.stdout) || child.stdout.closed, PATIENTLY);
    const match = pattern.exec(output.stdout);
    if (!match) throw new Error(`It ended without printing ${pattern}:\n${output.stdout}${output.stderr}`);
    return match[1] ?? '';
  }
  onTestFinished(async () => void (await end('SIGKILL')));
  return { child, output, ended, end, printed };
}

export async function runCommand(
  args: string[],
  env: NodeJS.ProcessEnv,
  cwd?: string,
): Promise<Command['output'] & { code: number | null }> {
  const { ended, output } = startCommand(args, env, cwd);
  return { code: await ended, ...output };
}

export async function serveInProcess(env: NodeJS.ProcessEnv): Promise<ServerProcess> {
  const command = startCommand(['serve'], env);
  return { ...command, url: await command.printed(/running at (http:[^\s"]+)/) };
}

/** Joins through the API, with the code that the server prints. */
export async function signUp(server: ServerProcess, handle: string, campusId = 'unam-main'): Promise<Member> {
  const email = `${handle}@example.com`;
  const visitor = new TestClient(server.url);
  await visitor.post('/auth/code/request', { email });
  const code = await server.printed(new RegExp(`${email} is (\\d{6})`));
  const { body } = await visitor.post<{ token: string; user: { id: string } }>('/auth/code/verify', { email, code });
  const member = on(server, { id: body.user.id, token: body.token });
  const profile = await member.put('/me/profile', {
    displayName: `Sample ${handle}`,
    handle,
    campusId,
    studyField: 'Law',
    year: 1,
  });
  if (profile.status !== 200) throw new Error(`The profile was refused: ${JSON.stringify(profile.body)}`);
  return member;
}

/** The same student, calling another server. */
export function on({ url }: { url: string }, { id, token }: { id: string; token: string }): Member {
  return Object.assign(new TestClient(url, token), { id, token });
}
