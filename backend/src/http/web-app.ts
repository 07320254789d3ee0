import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { notFound } from '../errors.ts';
import { WEB_DIR } from '../paths.ts';
import { PAGE_REVISION_MARK } from './page-revision.ts';

const HASHED_NAME = /[.-][0-9a-f]{32}\./;

const PAGE = 'index.html';

/** Sends a built file with one change made to it. */
async function sendChanged(
  reply: FastifyReply,
  file: string,
  type: string,
  before: string,
  added: string,
): Promise<FastifyReply> {
  const text = await readFile(path.join(WEB_DIR, file), 'utf8');
  return reply
    .type(`${type}; charset=utf-8`)
    .header('cache-control', 'no-cache')
    .send(text.split(before).join(added + before));
}

/** Serves the built web app, and its page for any address that is one of its screens. */
export async function serveWebApp(app: FastifyInstance, sentryDsn: string | undefined): Promise<void> {
  // The app reads the DSN from its page, so a prebuilt release follows the setting with no extra request.
  const dsnTag = sentryDsn ? `<meta name="sentry-dsn" content="${encodeURI(sentryDsn)}" />` : '';
  const sendPage = (reply: FastifyReply): Promise<FastifyReply> =>
    sendChanged(reply, PAGE, 'text/html', '</head>', dsnTag);
  // Browsers keep that page until the worker gives it a new revision.
  const settings = createHash('sha256').update(dsnTag).digest('hex').slice(0, 8);

  const built = existsSync(path.join(WEB_DIR, PAGE));
  if (built) {
    const hidden = { schema: { hide: true } };
    for (const url of ['/', `/${PAGE}`]) app.get(url, hidden, (_request, reply) => sendPage(reply));
    app.get('/sw.js', hidden, (_request, reply) =>
      sendChanged(reply, 'sw.js', 'text/javascript', PAGE_REVISION_MARK, settings),
    );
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
