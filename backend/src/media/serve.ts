import { send } from '@fastify/send';
import { uploadIdIn } from '@student-social/contract/media-rules';
import { and, eq, sql } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import type { Context } from '../context.ts';
import { preparedOnce } from '../db/prepared.ts';
import { uploads } from '../db/schema/index.ts';
import { notFound } from '../errors.ts';
import type { Account } from '../sessions.ts';
import { uploadReadable } from '../visibility.ts';
import { mediaDir } from './files.ts';

const readableUpload = (name: string, role: Pick<Account, 'isModerator' | 'campusId'>) =>
  preparedOnce((db) =>
    db
      .select({ ref: uploads.ref, status: uploads.status })
      .from(uploads)
      .where(
        and(
          eq(uploads.id, sql.placeholder('uploadId')),
          uploadReadable({ ...role, id: sql.placeholder('viewerId') }, sql.placeholder('now')),
        ),
      )
      .prepare(`upload_for_${name}`),
  );

/** The condition has a different shape for each kind of viewer. */
const QUERIES = {
  newcomer: readableUpload('newcomer', { isModerator: false, campusId: null }),
  student: readableUpload('student', { isModerator: false, campusId: 'any' }),
  moderator: readableUpload('moderator', { isModerator: true, campusId: 'any' }),
};

async function mayRead({ db, clock }: Context, viewer: Account, mediaPath: string): Promise<boolean> {
  const uploadId = uploadIdIn(mediaPath);
  if (!uploadId) return false;
  const query = QUERIES[viewer.campusId === null ? 'newcomer' : viewer.isModerator ? 'moderator' : 'student'];
  const [upload] = await query(db).execute({ uploadId, viewerId: viewer.id, now: clock.now() });
  return upload?.status === 'ready' && [upload.ref.path, upload.ref.thumbPath].includes(mediaPath);
}

/** `no-cache` lets a browser keep the file, but makes it ask again, and access is checked before the 304. */
export async function sendMedia(ctx: Context, viewer: Account, mediaPath: string, reply: FastifyReply): Promise<void> {
  if (!(await mayRead(ctx, viewer, mediaPath))) throw notFound('file');
  const options = { root: mediaDir(ctx.config.dataDir), cacheControl: false };
  const { statusCode, headers, stream } = await send(reply.request.raw, mediaPath, options);
  if (statusCode === 404) throw notFound('file');
  await reply.code(statusCode).headers(headers).header('cache-control', 'private, no-cache').send(stream);
}
