import multipart from '@fastify/multipart';
import { and, eq } from 'drizzle-orm';
import { uploads } from '../db/schema/index.ts';
import { notFound, Refusal } from '../errors.ts';
import type { Feature } from '../feature.ts';
import { compressVideoJob, resumeVideosJob, stopCompressing } from './compression.ts';
import { receiveUpload } from './receive.ts';
import { sendMedia } from './serve.ts';
import { sweepMediaJob } from './sweep.ts';

export const mediaFeature: Feature = {
  jobs: [compressVideoJob, resumeVideosJob, sweepMediaJob],

  async routes(route, ctx, app) {
    await app.register(multipart);
    app.addHook('onClose', async () => stopCompressing(ctx));

    route('POST /media', async ({ viewer, query: { purpose }, request, reply }) => {
      if (viewer.campusId === null && purpose !== 'avatar')
        throw new Refusal('profile_required', 'Finish setting up your profile first');
      const upload = await receiveUpload(ctx, { ownerId: viewer.id, purpose }, request);
      if (upload.uploadId) {
        await ctx.jobs.enqueue(compressVideoJob, upload.uploadId);
        reply.code(202);
      }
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
