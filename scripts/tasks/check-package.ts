/** Installs the package outside the checkout and runs it. Name `pack` or `git` to check only that way of installing. */
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { TestClient } from '../../backend/testing/client.ts';
import { uploadImage } from '../../backend/testing/media.ts';
import { ROOT } from '../tools.ts';

// What this npm run hands down would point the next one back at the checkout.
const env = { ...process.env, npm_config_local_prefix: undefined, SKIP_FFMPEG: 'true', PORT: '0', HOST: '127.0.0.1' };

function npm(cwd: string, ...args: string[]): string {
  return execFileSync(process.execPath, [process.env.npm_execpath!, ...args], {
    cwd,
    env,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  }).trim();
}

const SOURCES: Record<string, (folder: string) => string> = {
  pack: (folder) => path.join(folder, npm(ROOT, 'pack', '--silent', '--pack-destination', folder)),
  /** Takes the last commit, not the working tree. */
  git: () => `git+${pathToFileURL(ROOT).href}`,
};

async function useAsStudent(url: string, nextPrinted: (pattern: RegExp) => Promise<string>): Promise<void> {
  const page = await (await fetch(`${url}/sign-in`)).text();
  const script = /<script[^>]* src="([^"]+)"/.exec(page)?.[1];
  assert.match((await fetch(url + script)).headers.get('content-type') ?? '', /javascript/);
  assert.equal((await fetch(`${url}/api/docs`)).status, 200);

  const email = 'sample@example.com';
  const visitor = new TestClient(url);
  await visitor.post('/auth/code/request', { email });
  const { body } = await visitor.post<{ token: string }>('/auth/code/verify', {
    email,
    code: await nextPrinted(/ is (\d{6})/),
    password: 'a sample password',
  });
  const student = new TestClient(url, body.token);
  await student.put('/me/profile', {
    displayName: 'Sample',
    handle: 'sample',
    campusId: 'unam-main',
    studyField: 'Law',
    year: 1,
  });
  const photo = await uploadImage(student, 'post');
  assert.equal((await student.post('/posts', { text: 'A sample post', media: [photo.path] })).status, 201);
  (await student.connect()).close();
}

async function installAndServe(source: string, cwd: string): Promise<void> {
  await mkdir(cwd);
  await writeFile(path.join(cwd, 'package.json'), '{}');
  npm(cwd, 'install', '--no-audit', '--no-fund', source);
  const command = path.join(cwd, 'node_modules/.bin/student-social');
  const server = spawn(command, ['serve'], { cwd, env, stdio: ['ignore', 'pipe', 'inherit'] });
  const ended = once(server, 'exit');
  const lines = createInterface({ input: server.stdout })[Symbol.asyncIterator]();

  async function nextPrinted(pattern: RegExp): Promise<string> {
    const { value, done } = await lines.next();
    assert(!done, `The server ended before printing ${pattern}`);
    return pattern.exec(value)?.[1] ?? nextPrinted(pattern);
  }
  try {
    await useAsStudent(await nextPrinted(/running at (\S+)/), nextPrinted);
    execFileSync(command, ['backup'], { cwd, env });
  } finally {
    server.kill();
    await ended;
  }
}

for (const name of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SOURCES)) {
  const source = SOURCES[name];
  assert(source, `Name "pack" or "git", not "${name}"`);
  console.log(`Installing from ${name}…`);
  const folder = await mkdtemp(path.join(os.tmpdir(), 'student-social-package-'));
  await installAndServe(source(folder), path.join(folder, 'project')).finally(() => rm(folder, { recursive: true }));
  console.log(`Installed from ${name}, it serves the web app, the API and sockets, and takes a backup.`);
}
