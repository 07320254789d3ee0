import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../errors.ts';
import { WEB_DIR } from '../paths.ts';

const HASHED_NAME = /[.-][0-9a-f]{32}\./;

/** Serves the built web app, and its page for any address that is one of its screens. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  const built = existsSync(path.join(WEB_DIR, 'index.html'));
  if (built) {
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
    return reply.sendFile('index.html');
  });
}
