import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { notFound } from '../errors.ts';
import { WEB_DIR } from '../paths.ts';

const HASHED_NAME = /[.-][0-9a-f]{32}\./;

const PAGE = 'index.html';

/** The app reads the DSN from its page, so a prebuilt release follows the setting with no extra request. */
async function sendPageWithDsn(reply: FastifyReply, sentryDsn: string): Promise<FastifyReply> {
  const page = await readFile(path.join(WEB_DIR, PAGE), 'utf8');
  const tag = `<meta name="sentry-dsn" content="${encodeURI(sentryDsn)}" />`;
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(page.split('</head>').join(`${tag}</head>`));
}

/** Serves the built web app, and its page for any address that is one of its screens. */
export async function serveWebApp(app: FastifyInstance, sentryDsn: string | undefined): Promise<void> {
  const sendPage = (reply: FastifyReply): FastifyReply | Promise<FastifyReply> => sentryDsn ? sendPageWithDsn(reply, sentryDsn) : reply.sendFile(PAGE);
  const built = existsSync(path.join(WEB_DIR, PAGE));
  if (built) {
    app.get('/', { schema: { hide: true } }, (_request, reply) => sendPage(reply));
    await app.register(fastifyStatic, {
      root: WEB_DIR,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, file) =>
        response.setHeader(
          'cache-control',
          HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isScreen = request.method === 'GET' && !/^\/(api|_expo|assets)\//.test(request.url);
    if (!built || !isScreen) throw notFound('address');
    return sendPage(reply);
  });
}
