import type { Server as HttpServer } from 'node:http';
import { REQUEST_LIMITS } from '@student-social/contract/limits';
import type { Context } from '../context.ts';
import { FEATURES } from '../features.ts';
import { authorise } from '../http/credentials.ts';
import { toRefusal } from '../http/error-replies.ts';
import type { Viewer } from '../sessions.ts';
import { shareEventsThroughPostgres } from './postgres-adapter.ts';
import { MODERATORS_ROOM, sessionRoom, userRoom } from './rooms.ts';

export async function serveSockets(ctx: Context, http: HttpServer): Promise<void> {
  const { io, log } = ctx;
  if (ctx.config.databaseUrl) await shareEventsThroughPostgres(ctx);

  io.use((socket, next) => {
    const { headers, auth } = socket.handshake;
    authorise(ctx, 'student', headers, typeof auth.token === 'string' ? auth.token : undefined).then(
      (viewer) => {
        socket.data.viewer = viewer as Viewer;
        next();
      },
      (error: unknown) => {
        const { detail } = toRefusal(error, log);
        next(Object.assign(new Error(detail.message), { data: detail }));
      },
    );
  });

  io.on('connection', (socket) => {
    const { id, sessionId, isModerator } = socket.data.viewer;
    void socket.join([userRoom(id), sessionRoom(sessionId), ...(isModerator ? [MODERATORS_ROOM] : [])]);
    for (const feature of FEATURES) feature.socket?.(socket, ctx);
  });

  io.attach(http, { maxHttpBufferSize: REQUEST_LIMITS.socketBytes });
}
