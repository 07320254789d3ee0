import { randomUUID } from 'node:crypto';
import cookie from '@fastify/cookie';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { REQUEST_LIMITS } from '@student-social/contract/limits';
import { API_PREFIX } from '@student-social/contract/session';
import fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import type { Context } from '../context.ts';
import { FEATURES } from '../features.ts';
import { replyWithError } from './error-replies.ts';
import { parseJsonBodies } from './json-body.ts';
import { compressTextReplies, serializeBySchema } from './json-replies.ts';
import { createRouter } from './router.ts';
import { serveWebApp } from './web-app.ts';

const SILENT_CONNECTION_MS = 120_000;

const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  // react-native-web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  // Previews of files that the student picked.
  imgSrc: ["'self'", 'blob:', 'data:'],
  mediaSrc: ["'self'", 'blob:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

async function serveApiDocs(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      info: { title: 'Student Social API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await app.register(swaggerUi, { routePrefix: '/api/docs' });
}

export async function buildApp(ctx: Context): Promise<FastifyInstance> {
  const { trustedProxies, sentryDsn } = ctx.config;
  const app = fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    bodyLimit: REQUEST_LIMITS.bodyBytes,
    frameworkErrors: replyWithError,
    genReqId: () => randomUUID(),
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    // An upload may take long on a poor link, so only silence ends a connection.
    connectionTimeout: SILENT_CONNECTION_MS,
    return503OnClosing: false,
  });
  parseJsonBodies(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializeBySchema);
  app.setErrorHandler(replyWithError);

  const connectSrc = [...CONTENT_POLICY.connectSrc, ...(sentryDsn ? [new URL(sentryDsn).origin] : [])];
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: { ...CONTENT_POLICY, connectSrc } },
    strictTransportSecurity: ctx.config.production,
  });
  app.addHook('onRequest', (request, reply, done) => setSecurityHeaders(request.raw, reply.raw, () => done()));
  await app.register(cookie);
  await serveApiDocs(app);
  await serveWebApp(app, sentryDsn);

  await app.register(
    async (api) => {
      compressTextReplies(api);
      api.addHook('onRequest', (request, reply, done) => {
        reply.header('cache-control', 'no-store').header('x-request-id', request.id);
        done();
      });
      const route = createRouter(api, ctx);
      for (const feature of FEATURES) await feature.routes?.(route, ctx, api);
    },
    { prefix: API_PREFIX },
  );
  return app;
}
