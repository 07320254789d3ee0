import { HANDLE_TAKEN, type ProfileInput } from '@student-social/contract/accounts';
import type { MediaRef } from '@student-social/contract/common';
import { and, eq, ne } from 'drizzle-orm';
import { assertCampusExists } from '../campuses/places.ts';
import type { Context } from '../context.ts';
import type { Queryable } from '../db/database.ts';
import { isDuplicate } from '../db/duplicate.ts';
import { profiles } from '../db/schema/index.ts';
import { searchKey, searchVector } from '../db/search.ts';
import { Refusal } from '../errors.ts';
import { setAttachment } from '../media/attachments.ts';

/** A deleted account keeps its handle until it is erased. */
export async function isHandleFree({ db }: Context, userId: string, handle: string): Promise<boolean> {
  return (await db.$count(profiles, and(eq(profiles.handle, handle), ne(profiles.id, userId)))) === 0;
}

function attachAvatar(tx: Queryable, userId: string, path: string | null): Promise<MediaRef | null> {
  return setAttachment(tx, { ownerId: userId, purpose: 'avatar', targetId: userId, path, field: 'avatarPath' });
}

export async function saveProfile(
  { db, clock }: Context,
  userId: string,
  { bio, avatarPath, ...required }: ProfileInput,
): Promise<void> {
  await assertCampusExists(db, required.campusId);
  try {
    await db.transaction(async (tx) => {
      const fields = {
        ...required,
        ...(bio !== undefined && { bio: bio || null }),
        ...(avatarPath !== undefined && { avatar: await attachAvatar(tx, userId, avatarPath) }),
        fieldKey: searchKey(required.studyField),
        search: searchVector(required.displayName, required.handle, required.studyField),
      };
      await tx
        .insert(profiles)
        .values({ ...fields, id: userId, createdAt: clock.now() })
        .onConflictDoUpdate({ target: profiles.id, set: fields });
    });
  } catch (error) {
    throw isDuplicate(error) ? new Refusal('conflict', HANDLE_TAKEN, { handle: HANDLE_TAKEN }) : error;
  }
}
