import multipart from '@fastify/multipart';
import { and, eq } from 'drizzle-orm';
import { uploads } from '../db/schema/index.ts';
import { notFound, Refusal } from '../errors.ts';
import type { Feature } from '../feature.ts';
import { receiveUpload } from './receive.ts';
import { sendMedia } from './serve.ts';

export const mediaFeature: Feature = {
  async routes(route, ctx, app) {
    await app.register(multipart);

    route('POST /media', async ({ viewer, query: { purpose }, request, reply }) => {
      if (viewer.campusId === null && purpose !== 'avatar')
        throw new Refusal('profile_required', 'Finish setting up your profile first');
      const upload = await receiveUpload(ctx, { ownerId: viewer.id, purpose }, request);
      if (upload.uploadId) reply.code(202);
      return upload;
    });

    route('GET /uploads/:uploadId', async ({ viewer, params }) => {
      const [upload] = await ctx.db
        .select({ status: uploads.status, failure: uploads.failure })
        .from(uploads)
        .where(and(eq(uploads.id, params.uploadId), eq(uploads.ownerId, viewer.id)));
      if (!upload) throw notFound('upload');
      return { status: upload.status, message: upload.failure ?? undefined };
    });

    route('GET /media/:folder/:name', ({ viewer, params, reply }) =>
      sendMedia(ctx, viewer, `${params.folder}/${params.name}`, reply),
    );
  },
};
