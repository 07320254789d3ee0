import { cp, mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import type { Logger } from 'pino';
import { readConfig } from '../src/config.ts';
import type { Clock } from '../src/context.ts';
import { profiles, users } from '../src/db/schema/index.ts';
import { searchKey, searchVector } from '../src/db/search.ts';
import { startServer, type RunningServer } from '../src/server.ts';
import { startSession } from '../src/sessions.ts';
import { TestClient } from './client.ts';
import { createDatabase } from './postgres.ts';
import { TEMPLATE_DIR } from './template.ts';

const MODERATOR_EMAIL = 'moderator@example.com';

/** Runs like a real clock, from wherever a test puts it. */
export class TestClock implements Clock {
  private offset = 0;
  now = (): Date => new Date(Date.now() + this.offset);
  advance = (milliseconds: number): void => void (this.offset += milliseconds);
  set = (time: Date | string): void => void (this.offset = new Date(time).getTime() - Date.now());
}

interface ProfileFields {
  email: string;
  handle: string;
  displayName: string;
  campusId: string;
  studyField: string;
}

export type TestAccount = TestClient & { id: string; email: string; token: string };
export type TestStudent = TestAccount & ProfileFields;

export interface TestServer extends RunningServer {
  clock: TestClock;
  visitor: TestClient;
  /** Signed in, with no profile yet. */
  account(email?: string): Promise<TestAccount>;
  student(given?: Partial<ProfileFields>): Promise<TestStudent>;
  /** The same one on every call. */
  moderator(): Promise<TestStudent>;
}

/** Settings for a fresh data folder, and for a fresh PostgreSQL database when the run is on PostgreSQL. */
export async function freshStorage(): Promise<{ DATA_DIR: string; DATABASE_URL?: string }> {
  const DATA_DIR = await mkdtemp(path.join(os.tmpdir(), 'student-social-test-'));
  const cluster = process.env.TEST_POSTGRES_URL;
  if (cluster) return { DATA_DIR, DATABASE_URL: await createDatabase(cluster) };
  await cp(TEMPLATE_DIR, DATA_DIR, { recursive: true });
  return { DATA_DIR };
}

/** The real server on a free port, with storage of its own and a clock that the test controls. */
export async function startTestServer(env: NodeJS.ProcessEnv = {}, log?: Logger): Promise<TestServer> {
  const storage = await freshStorage();
  const clock = new TestClock();
  const config = readConfig({ PORT: '0', MODERATOR_EMAILS: MODERATOR_EMAIL, ...storage, ...env });
  const server = await startServer(config, { clock, log, schedules: false });
  const { ctx, url } = server;
  let accounts = 0;
  let moderator: Promise<TestStudent> | undefined;

  async function account(email = `student${++accounts}@example.com`): Promise<TestAccount> {
    const [user] = await ctx.db.insert(users).values({ email, createdAt: clock.now() }).returning();
    const token = await startSession(ctx, user!.id);
    return Object.assign(new TestClient(url, token), { id: user!.id, email, token });
  }

  async function student(given: Partial<ProfileFields> = {}): Promise<TestStudent> {
    const number = ++accounts;
    const defaults = {
      handle: `student${number}`,
      displayName: `Student ${number}`,
      campusId: 'unam-main',
      studyField: 'Nursing',
    };
    const { email = `student${number}@example.com`, ...fields } = { ...defaults, ...given };
    const client = await account(email);
    await ctx.db.insert(profiles).values({
      ...fields,
      id: client.id,
      year: 2,
      fieldKey: searchKey(fields.studyField),
      search: searchVector(fields.displayName, fields.handle, fields.studyField),
      createdAt: clock.now(),
    });
    return Object.assign(client, fields);
  }

  return {
    ...server,
    clock,
    visitor: new TestClient(url),
    account,
    student,
    moderator: () =>
      (moderator ??= student({ email: MODERATOR_EMAIL, handle: 'moderator', displayName: 'Sample Moderator' })),
    async stop() {
      await server.stop();
      await rm(storage.DATA_DIR, { recursive: true, force: true });
    },
  };
}
