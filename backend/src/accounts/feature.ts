import type { Feature } from '../feature.ts';
import { sessionCookieOptions } from '../http/credentials.ts';
import { endSession } from '../sessions.ts';
import { findMe } from './me.ts';

export const accountsFeature: Feature = {
  routes(route, ctx) {
    route('GET /me', ({ viewer }) => findMe(ctx, viewer.id));

    route('POST /auth/sign-out', async ({ viewer, reply }) => {
      await endSession(ctx, viewer.sessionId);
      reply.clearCookie(ctx.cookieName, sessionCookieOptions(ctx));
    });
  },
};
