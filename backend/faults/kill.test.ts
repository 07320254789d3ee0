import { randomInt } from 'node:crypto';
import type { MediaRef } from '@student-social/contract/common';
import { DAILY_LIMITS } from '@student-social/contract/limits';
import { expect, test, vi } from 'vitest';
import { readConfig } from '../src/config.ts';
import { connect } from '../src/db/database.ts';
import { createLog } from '../src/log.ts';
import { mediaFilesIn } from '../src/backup/archive.ts';
import { chatBetween, sendOn } from '../testing/chats.ts';
import { uploadImage } from '../testing/media.ts';
import {
  on,
  PATIENTLY,
  serveInProcess,
  signUp,
  SLOW,
  storageForTest,
  type Member,
  type ServerProcess,
} from '../testing/processes.ts';

/** `npm run soak` asks for 50. */
const ROUNDS = Number(process.env.KILL_ROUNDS ?? 3);

interface Round {
  student: Member;
  chatId: string;
  acknowledged: { posts: string[]; uploads: string[]; messages: string[] };
}

/** Posts, uploads and chats all at once, and kills the server in the midst of it. */
async function writeUntilKilled(server: ServerProcess, student: Member, friend: Member): Promise<Round> {
  const { id: chatId } = await chatBetween(student, friend);
  const socket = await student.connect();
  const acknowledged: Round['acknowledged'] = { posts: [], uploads: [], messages: [] };
  const picture = async (): Promise<string> => (await uploadImage(student, 'post', { width: 64, height: 48 })).path;

  async function repeat(kept: string[], most: number, write: () => Promise<string>): Promise<void> {
    try {
      while (kept.length < most) kept.push(await write());
    } catch (error) {
      if (!server.child.killed) throw error;
    }
  }
  const enough = randomInt(1, 6);
  await Promise.all([
    repeat(acknowledged.uploads, 100, picture),
    repeat(acknowledged.posts, DAILY_LIMITS.posts, async () => {
      const { body } = await student.post<{ id: string }>('/posts', {
        text: 'A sample post',
        media: [await picture()],
      });
      return body.id ?? expect.fail(body.error?.message);
    }),
    repeat(acknowledged.messages, 200, async () => (await sendOn(socket, chatId, 'A sample message')).message.id),
    vi
      .waitUntil(() => Object.values(acknowledged).every(({ length }) => length >= enough), PATIENTLY)
      .then(() => server.end('SIGKILL')),
  ]);
  return { student, chatId, acknowledged };
}

async function expectKept(server: ServerProcess, { student, chatId, acknowledged }: Round): Promise<void> {
  const client = on(server, student);
  const posts = await client.all<{ id: string; media: MediaRef[] }>(`/users/${student.id}/posts`);
  const messages = await client.all<{ id: string }>(`/chats/${chatId}/messages`, 50);
  expect(posts.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged.posts));
  expect(messages.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged.messages));
  for (const path of [...acknowledged.uploads, ...posts.map(({ media }) => media[0]!.path)]) {
    const response = await client.fetch(`/media/${path}`);
    expect([response.status, (await response.text()).slice(0, 4)]).toEqual([200, 'RIFF']);
  }
}

test(
  `${ROUNDS} rounds of kill -9 lose no acknowledged write, and leave no record without its file`,
  { timeout: ROUNDS * SLOW.timeout },
  async () => {
    const storage = await storageForTest();
    let server = await serveInProcess(storage);
    const friend = await signUp(server, 'friend');
    const rounds: Round[] = [];
    while (rounds.length < ROUNDS) {
      rounds.push(await writeUntilKilled(server, await signUp(server, `student${rounds.length}`), friend));
      server = await serveInProcess(storage);
    }
    for (const round of rounds) await expectKept(server, round);
    await server.end('SIGTERM');

    // Uploads that were committed but never acknowledged show only in the database.
    const config = readConfig(storage);
    const { pool, close } = await connect(config, createLog(config));
    const { rows } = await pool.query<{ ref: MediaRef }>('select ref from uploads').finally(close);
    expect(await mediaFilesIn(config.dataDir)).toEqual(
      expect.arrayContaining(rows.flatMap(({ ref }) => [ref.path, ref.thumbPath])),
    );
    console.log(
      `Kept all ${rounds.flatMap(({ acknowledged }) => Object.values(acknowledged).flat()).length} acknowledged writes`,
    );
  },
);
