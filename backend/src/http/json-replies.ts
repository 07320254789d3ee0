import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyInstance, FastifySerializerCompiler } from 'fastify';
import { Piscina } from 'piscina';
import { z } from 'zod';
import { workerFile } from '../paths.ts';

const SMALLEST_WORTH_COMPRESSING = 1024;

/** A reply is checked against its schema, and loses every field that the schema does not name. */
export const serializeBySchema: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiled = z.compile(schema);
  return (reply) => JSON.stringify(compiled.parse(reply));
};

/** On a thread of its own: @fastify/compress, and zlib's own async call, build a stream for each reply, which costs more. */
export function compressTextReplies(app: FastifyInstance): void {
  const gzip = new Piscina<string, Uint8Array>({
    filename: workerFile('gzip'),
    minThreads: 1,
    maxThreads: 1,
    concurrentTasksPerWorker: 64,
    recordTiming: false,
    execArgv: [],
  });
  app.addHook('onClose', () => gzip.destroy());
  app.addHook('onSend', (request, reply, payload, done) => {
    if (typeof payload !== 'string' || payload.length < SMALLEST_WORTH_COMPRESSING) return done();
    reply.header('vary', 'accept-encoding');
    if (!negotiate(request.headers['accept-encoding'] ?? '', ['gzip'])) return done();
    gzip.run(payload).then(({ buffer }) => {
      reply.header('content-encoding', 'gzip');
      done(null, Buffer.from(buffer));
    }, done);
  });
}
