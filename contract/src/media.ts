import { z } from 'zod';
import { id, mediaRef } from './common.ts';
import { MEDIA_PURPOSES, UPLOAD_STATUSES } from './enums.ts';
import type { RouteTable } from './route.ts';

export const upload = mediaRef.extend({
  /** Only for a video, which can be attached once `GET /uploads/:uploadId` says that it is ready. */
  uploadId: z.string().optional(),
});
export type Upload = z.infer<typeof upload>;

export const uploadState = z.object({ status: z.enum(UPLOAD_STATUSES), message: z.string().optional() });
export type UploadState = z.infer<typeof uploadState>;

export const mediaRoutes = {
  'POST /media': {
    summary: 'Upload a photo (201) or a video (202) as the multipart field "file"',
    // An avatar is uploaded before there is a profile. Every other purpose needs one.
    access: 'account',
    query: z.object({ purpose: z.enum(MEDIA_PURPOSES, `The purpose must be one of: ${MEDIA_PURPOSES.join(', ')}`) }),
    response: upload,
    status: 201,
    rate: 'upload',
  },
  'GET /uploads/:uploadId': {
    summary: 'Whether an upload of your own is ready to attach',
    access: 'account',
    params: z.object({ uploadId: id }),
    response: uploadState,
  },
  'GET /media/:folder/:name': {
    summary: "The file at a MediaRef's path or thumbPath, with range requests",
    access: 'account',
    params: z.object({ folder: z.string(), name: z.string() }),
  },
} as const satisfies RouteTable;
