import { createHash, randomBytes } from 'node:crypto';
import { and, eq, ne, sql, type Placeholder } from 'drizzle-orm';
import type { Context } from './context.ts';
import { batched } from './db/batched.ts';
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

const accountsQuery = preparedOnce((db) => {
  const account = db
    .select({ key: sessions.tokenHash, id: users.id, email: users.email, campusId: profiles.campusId })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(profiles, eq(profiles.id, users.id))
    .where(and(eq(sessions.tokenHash, sql`wanted`), eq(users.status, 'active')))
    // With this limit, and the list's length out of the planner's sight, one plan of index lookups serves every batch.
    .limit(sql`1` as unknown as Placeholder)
    .as('account');
  return db
    .select({ key: account.key, id: account.id, email: account.email, campusId: account.campusId })
    .from(sql`unnest((select ${sql.placeholder('keys')}::text[])) wanted`)
    .crossJoinLateral(account)
    .prepare('accounts_by_session');
});

const accountOfSession = batched((db, keys) => accountsQuery(db).execute({ keys }));

export async function accountFor(ctx: Context, token: string): Promise<Account | undefined> {
  const sessionId = hashToken(token);
  const row = await accountOfSession(ctx.db, sessionId);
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
