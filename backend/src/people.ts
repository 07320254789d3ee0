import type { MediaRef, Person } from '@student-social/contract/common';
import { API_PREFIX } from '@student-social/contract/session';
import { and, eq, inArray } from 'drizzle-orm';
import type { Queryable } from './db/database.ts';
import { profiles } from './db/schema/index.ts';
import { notFound } from './errors.ts';
import { isActive } from './visibility.ts';

/** Select these from a join on `profiles`, and pass the row to `toPerson`. */
export const personColumns = {
  id: profiles.id,
  handle: profiles.handle,
  displayName: profiles.displayName,
  campusId: profiles.campusId,
  avatar: profiles.avatar,
};

type PersonRow = Omit<Person, 'avatarUrl'> & { avatar: MediaRef | null };

export function avatarUrl(avatar: MediaRef | null): string | null {
  return avatar && `${API_PREFIX}/media/${avatar.thumbPath ?? avatar.path}`;
}

export function toPerson({ id, handle, displayName, campusId, avatar }: PersonRow): Person {
  return { id, handle, displayName, campusId, avatarUrl: avatarUrl(avatar) };
}

/** Looks up students whom the caller may show: it ignores blocks and suspensions. An erased account gives null. */
export async function peopleById(db: Queryable, ids: (string | null)[]): Promise<(id: string | null) => Person | null> {
  const wanted = ids.filter((id) => id !== null);
  const rows = await db.select(personColumns).from(profiles).where(inArray(profiles.id, wanted));
  const people = new Map<string | null, Person>(rows.map((row) => [row.id, toPerson(row)]));
  return (id) => people.get(id) ?? null;
}

/** For a student's list that came back empty: it is missing wherever their profile is. Across a block that still opens. */
export async function assertProfileOpens(db: Queryable, id: string): Promise<void> {
  if ((await db.$count(profiles, and(eq(profiles.id, id), isActive(id)))) === 0) throw notFound('student');
}
