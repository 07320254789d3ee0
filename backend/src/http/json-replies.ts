import { gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifySerializerCompiler, onSendHookHandler } from 'fastify';
import { z } from 'zod';

const SMALLEST_WORTH_COMPRESSING = 1024;
/** On a feed page, a third of the default level's work for 6% more bytes. */
const GZIP_LEVEL = 3;

/** A reply is checked against its schema, and loses every field that the schema does not name. */
export const serializeBySchema: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiled = z.compile(schema);
  return (reply) => JSON.stringify(compiled.parse(reply));
};

/** In one call off the request thread: @fastify/compress builds a stream for each reply, which costs more than the page. */
export const compressText: onSendHookHandler = (request, reply, payload, done) => {
  if (typeof payload !== 'string' || payload.length < SMALLEST_WORTH_COMPRESSING) return done();
  reply.header('vary', 'accept-encoding');
  if (!negotiate(request.headers['accept-encoding'] ?? '', ['gzip'])) return done();
  gzip(payload, { level: GZIP_LEVEL }, (error, compressed) => {
    if (error) return done(error);
    reply.header('content-encoding', 'gzip');
    done(null, compressed);
  });
};
