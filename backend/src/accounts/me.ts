import type { Me } from '@student-social/contract/accounts';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { preparedOnce } from '../db/prepared.ts';
import { campuses, profiles, users } from '../db/schema/index.ts';
import { notFound } from '../errors.ts';
import { avatarUrl } from '../people.ts';

/** Over a join of `users` and `profiles`: the confirmed address belongs to the campus's institution. */
export const isVerified: SQL<boolean> = sql`exists (select 1 from ${campuses}
  where ${campuses.id} = ${profiles.campusId} and split_part(${users.studentEmail}, '@', 2) = any(${campuses.studentDomains}))`;

const meQuery = preparedOnce((db) =>
  db
    .select({ user: users, profile: profiles, verified: isVerified })
    .from(users)
    .leftJoin(profiles, eq(profiles.id, users.id))
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('me'),
);

export async function findMe({ db, config }: Context, userId: string): Promise<Me> {
  const [row] = await meQuery(db).execute({ userId });
  if (!row?.user.email) throw notFound('account');

  const { user, profile, verified } = row;
  return {
    id: user.id,
    email: row.user.email,
    role: config.moderatorEmails.has(row.user.email) ? 'moderator' : 'student',
    status: user.status,
    hasPassword: user.passwordHash !== null,
    hasProfile: profile !== null,
    verified,
    studentEmail: user.studentEmail,
    handle: profile?.handle ?? null,
    displayName: profile?.displayName ?? null,
    campusId: profile?.campusId ?? null,
    studyField: profile?.studyField ?? null,
    year: profile?.year ?? null,
    bio: profile?.bio ?? null,
    avatarUrl: avatarUrl(profile?.avatar ?? null),
    createdAt: user.createdAt.toISOString(),
  };
}
