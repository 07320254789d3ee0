import type { Page } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { users } from '../../backend/src/db/schema/index.ts';
import { DEMO_SIGN_INS, fillDemo } from '../../backend/src/demo/fill.ts';
import { startSession } from '../../backend/src/sessions.ts';
import { TestClient } from '../../backend/testing/client.ts';
import type { TestServer } from '../../backend/testing/server.ts';
import { expect, shown } from './fixtures.ts';

type Client = TestClient & { token: string };

/** The demo's content, the people who look at it, and the ids that its addresses need. */
export interface Scene {
  people: { student: Client; moderator: Client; newcomer: Client; visitor: null };
  ids: Record<'post' | 'listing' | 'ownListing' | 'event' | 'chat' | 'storyteller', string>;
}

async function signedIn(server: TestServer, email: string): Promise<Client> {
  const [user] = await server.ctx.db.select().from(users).where(eq(users.email, email));
  const token = await startSession(server.ctx, user!.id);
  return Object.assign(new TestClient(server.url, token), { token });
}

export async function setScene(server: TestServer): Promise<Scene> {
  await fillDemo(server.ctx);
  const student = await signedIn(server, DEMO_SIGN_INS[0].email);
  const moderator = await signedIn(server, DEMO_SIGN_INS[1].email);
  const idAt = async (path: string, place = 0): Promise<string> => (await student.all<{ id: string }>(path))[place]!.id;
  return {
    people: { student, moderator, newcomer: await server.account(), visitor: null },
    ids: {
      post: await idAt('/posts'),
      listing: await idAt('/listings'),
      ownListing: await idAt('/listings', 1),
      event: await idAt('/events'),
      chat: await idAt('/chats'),
      storyteller: (await student.all<{ author: { id: string } }>('/stories'))[0]!.author.id,
    },
  };
}

/** Waits until the screen has drawn its controls and nothing on it is still loading. */
export async function loaded(page: Page): Promise<void> {
  await expect(shown(page.locator('button, input')).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^(Starting|Loading)$/ })).toHaveCount(0);
}
