import type { FastifyRequest } from 'fastify';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';
import pretty from 'pino-pretty';
import type { Config } from './config.ts';
import { withoutQuery } from './db/failures.ts';

/** Names what went wrong and where. Errors also carry query values and rows, which may be private, so nothing else is kept. */
function describeError(thrown: unknown): object {
  const error = withoutQuery(thrown);
  const { name, code, message = String(error), stack = '' } = (error ?? {}) as NodeJS.ErrnoException;
  // PostgreSQL quotes the value that it could not read.
  const quotesValue = error instanceof pg.DatabaseError && /^(22|42601)/.test(code ?? '');
  return {
    type: name,
    code,
    message: quotesValue ? message.replace(/".*"/s, '"…"') : message,
    stack: stack
      .replace(message, '')
      .match(/^ +at .*/gm)
      ?.join('\n'),
  };
}

/** Without the query, which holds what students search for. */
function describeRequest({ method, url, ip }: FastifyRequest): object {
  return { method, path: url.split('?')[0], ip };
}

/** JSON lines in production, and lines for people otherwise. */
export function createLog({ production, logLevel }: Config, destination?: DestinationStream): Logger {
  return pino(
    {
      level: logLevel,
      serializers: { err: describeError, req: describeRequest },
      timestamp: pino.stdTimeFunctions.isoTime,
    },
    destination ?? (production ? undefined : pretty({ ignore: 'pid,hostname,reqId', sync: true })),
  );
}
