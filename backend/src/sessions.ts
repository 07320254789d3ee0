import { createHash, randomBytes } from 'node:crypto';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Context } from './context.ts';
import { preparedOnce } from './db/prepared.ts';
import { profiles, sessions, users } from './db/schema/index.ts';
import { sessionRoom, userRoom } from './realtime/rooms.ts';

/** Who is signed in. `campusId` is null until they have a profile. */
export interface Account {
  id: string;
  sessionId: string;
  campusId: string | null;
  isModerator: boolean;
}

/** A signed-in student with a profile. */
export interface Viewer extends Account {
  campusId: string;
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export async function startSession(ctx: Context, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await ctx.db.insert(sessions).values({ tokenHash: hashToken(token), userId, createdAt: ctx.clock.now() });
  return token;
}

const accountQuery = preparedOnce((db) =>
  db
    .select({ id: users.id, email: users.email, campusId: profiles.campusId })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(profiles, eq(profiles.id, users.id))
    .where(and(eq(sessions.tokenHash, sql.placeholder('sessionId')), eq(users.status, 'active')))
    .prepare('account_by_session'),
);

export async function accountFor(ctx: Context, token: string): Promise<Account | undefined> {
  const sessionId = hashToken(token);
  const [row] = await accountQuery(ctx.db).execute({ sessionId });
  return (
    row && {
      id: row.id,
      sessionId,
      campusId: row.campusId,
      isModerator: ctx.config.moderatorEmails.has(row.email ?? ''),
    }
  );
}

export async function endSession(ctx: Context, sessionId: string): Promise<void> {
  await ctx.db.delete(sessions).where(eq(sessions.tokenHash, sessionId));
  ctx.io.in(sessionRoom(sessionId)).disconnectSockets(true);
}

/** Signs the student out everywhere, or everywhere but in one session. */
export async function endSessionsOf(ctx: Context, userId: string, keepSessionId = ''): Promise<void> {
  await ctx.db.delete(sessions).where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, keepSessionId)));
  ctx.io.in(userRoom(userId)).except(sessionRoom(keepSessionId)).disconnectSockets(true);
}
