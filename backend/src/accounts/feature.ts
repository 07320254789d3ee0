import type { Feature } from '../feature.ts';
import { assertSameOrigin, sessionCookieOptions } from '../http/credentials.ts';
import { endSession } from '../sessions.ts';
import { forgetExpiredCodes, sendCode, SIGN_IN } from './codes.ts';
import { deleteAccount } from './deletion.ts';
import { eraseDeletedAccounts } from './erasure.ts';
import { findMe } from './me.ts';
import { changePassword } from './passwords.ts';
import { isHandleFree, saveProfile } from './profile.ts';
import { grantSession, proveByCode, proveByPassword } from './sign-in.ts';
import { confirmStudentEmail, sendStudentCode } from './student-email.ts';

export const accountsFeature: Feature = {
  routes(route, ctx) {
    route('POST /auth/code/request', ({ body, request }) => {
      assertSameOrigin(request.headers);
      return sendCode(ctx, body.email, SIGN_IN);
    });

    route('POST /auth/code/verify', async ({ body, request, reply }) => {
      assertSameOrigin(request.headers);
      return grantSession(ctx, await proveByCode(ctx, body), reply);
    });

    route('POST /auth/sign-in', async ({ body, request, reply }) => {
      assertSameOrigin(request.headers);
      return grantSession(ctx, await proveByPassword(ctx, body), reply);
    });

    route('POST /auth/sign-out', async ({ viewer, reply }) => {
      await endSession(ctx, viewer.sessionId);
      reply.clearCookie(ctx.cookieName, sessionCookieOptions(ctx));
    });

    route('GET /me', ({ viewer }) => findMe(ctx, viewer.id));

    route('DELETE /me', async ({ viewer, reply }) => {
      await deleteAccount(ctx, viewer.id);
      reply.clearCookie(ctx.cookieName, sessionCookieOptions(ctx));
    });

    route('PUT /me/profile', async ({ viewer, body }) => {
      await saveProfile(ctx, viewer.id, body);
      return findMe(ctx, viewer.id);
    });

    route('GET /handles/:handle', async ({ viewer, params }) => ({
      available: await isHandleFree(ctx, viewer.id, params.handle),
    }));

    route('PUT /me/password', async ({ viewer, body }) => {
      await changePassword(ctx, viewer, body);
      return findMe(ctx, viewer.id);
    });

    route('POST /me/student-email/request', async ({ viewer, body }) => {
      // Also per account, so that one student cannot mail a whole campus.
      await ctx.limiter.consume('codeRequest', viewer.id);
      return sendStudentCode(ctx, viewer.id, body.email);
    });

    route('POST /me/student-email/verify', async ({ viewer, body }) => {
      await confirmStudentEmail(ctx, viewer.id, body.email, body.code);
      return findMe(ctx, viewer.id);
    });

    route('GET /operator', async () => ({ contact: ctx.config.operatorContact ?? null }));
  },

  jobs: [forgetExpiredCodes, eraseDeletedAccounts],
};
