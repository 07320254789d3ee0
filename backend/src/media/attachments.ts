import type { MediaRef } from '@student-social/contract/common';
import type { MediaPurpose } from '@student-social/contract/enums';
import { UPLOAD_IN_USE } from '@student-social/contract/media-rules';
import { and, eq, inArray, notInArray } from 'drizzle-orm';
import type { Queryable } from '../db/database.ts';
import { uploads } from '../db/schema/index.ts';
import { invalidField } from '../errors.ts';

interface Attachments {
  ownerId: string;
  purpose: MediaPurpose;
  /** The record that shows them. For an avatar, the student. */
  targetId: string;
  paths: string[];
  /** The request field that a refusal names. */
  field: string;
}

/** Makes `paths` the record's media, in that order. Whatever else it had is left for the sweep. */
export async function setAttachments(
  tx: Queryable,
  { ownerId, purpose, targetId, paths, field }: Attachments,
): Promise<MediaRef[]> {
  if (new Set(paths).size < paths.length) throw invalidField(field, 'The same file is attached twice');
  const own = and(eq(uploads.ownerId, ownerId), eq(uploads.purpose, purpose), inArray(uploads.path, paths));
  const rows = await tx.select().from(uploads).where(own).for('update');

  const refs = paths.map((path) => {
    const upload = rows.find((row) => row.path === path);
    if (!upload) throw invalidField(field, `This file is not one that you uploaded for a ${purpose}. Upload it again`);
    if (upload.status !== 'ready') throw invalidField(field, upload.failure ?? 'This video is still being prepared');
    if (upload.attachedTo && upload.attachedTo !== targetId) throw invalidField(field, UPLOAD_IN_USE);
    return upload.ref;
  });

  await tx
    .update(uploads)
    .set({ attachedTo: null })
    .where(and(eq(uploads.attachedTo, targetId), notInArray(uploads.path, paths)));
  await tx.update(uploads).set({ attachedTo: targetId }).where(own);
  return refs;
}

/** The same for a record with room for one. `null` takes it away. */
export async function setAttachment(
  tx: Queryable,
  { path, ...record }: Omit<Attachments, 'paths'> & { path: string | null },
): Promise<MediaRef | null> {
  const [ref = null] = await setAttachments(tx, { ...record, paths: path === null ? [] : [path] });
  return ref;
}
