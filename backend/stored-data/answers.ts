import { createHash } from 'node:crypto';
import { DEMO_SIGN_INS } from '../src/demo/fill.ts';
import { readConfig } from '../src/config.ts';
import { startServer, type RunningServer } from '../src/server.ts';
import { TestClient } from '../testing/client.ts';

/** The files that are kept for each release, in a folder named after it. */
export const KEPT = { dataFolder: 'data-folder.tar.br', backup: 'backup.tar.gz', answers: 'answers.json' };

/** What the API said of the sample content: replies by path, and a hash of each media file. */
interface Answers {
  at: string;
  replies: Record<string, unknown>;
  files: Record<string, string>;
}

const LISTS = [
  '/campuses',
  '/posts',
  '/users',
  '/users?q=garoes',
  '/stories',
  '/events',
  '/listings',
  '/listings?q=lap',
  '/chats',
  '/me/saved',
  '/me/buying',
  '/me/notifications',
];
const MODERATOR_LISTS = ['/reports'];

/** With its clock stopped, so that stories and events stay as they were. */
export function serveAt(at: string, storage: NodeJS.ProcessEnv): Promise<RunningServer> {
  const config = readConfig({ PORT: '0', MODERATOR_EMAILS: DEMO_SIGN_INS[1].email, ...storage });
  return startServer(config, { clock: { now: () => new Date(at) }, schedules: false });
}

/** Signs in with the stored passwords, and reads everything that the sample content shows. */
export async function readAnswers({ url, ctx }: RunningServer): Promise<Answers> {
  const [student, moderator] = (await Promise.all(
    DEMO_SIGN_INS.map(async (signIn) => {
      const { body } = await new TestClient(url).post<{ token: string }>('/auth/sign-in', signIn);
      return new TestClient(url, body.token);
    }),
  )) as [TestClient, TestClient];

  const replies: Answers['replies'] = { '/me': (await student.get('/me')).body };
  const idsIn = (list: string): string[] => (replies[list] as { id: string }[]).map(({ id }) => id);
  for (const list of LISTS) replies[list] = await student.all(list);
  for (const list of MODERATOR_LISTS) replies[list] = await moderator.all(list);
  const inner = [
    ...idsIn('/posts').map((id) => `/posts/${id}/comments`),
    ...idsIn('/chats').map((id) => `/chats/${id}/messages`),
    ...idsIn('/users').map((id) => `/users/${id}/listings?status=sold`),
  ];
  for (const list of inner) replies[list] = await student.all(list);

  const files: Answers['files'] = {};
  for (const path of new Set(JSON.stringify(replies).match(/\w\w\/[\w.-]+\.webp/g))) {
    const bytes = await (await student.fetch(`/media/${path}`)).arrayBuffer();
    files[path] = createHash('sha256').update(Buffer.from(bytes)).digest('base64url');
  }
  return { at: ctx.clock.now().toISOString(), replies, files };
}
