import { DrizzleQueryError } from 'drizzle-orm';

/** PostgreSQL's connection, shutdown and start-up states, and the network's own errors. */
const AWAY_CODE = /^(08...|57P0[123]|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** node-postgres gives these no code. */
const AWAY_MESSAGE = /^Connection terminated|timeout exceeded when trying to connect|is not queryable$/;
/** 25006 is "read-only", which is how the embedded database and hosted ones meet a disk that is nearly full. */
const FULL_CODE = /^(53100|25006|ENOSPC|EDQUOT)$/;

/** The database's own error. Drizzle wraps it in one that lists the query's values. */
export function withoutQuery(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isDatabaseAway(error: unknown): boolean {
  const { code = '', message = '' } = withoutQuery(error) as NodeJS.ErrnoException;
  return AWAY_CODE.test(code) || AWAY_MESSAGE.test(message);
}

export function isStorageFull(error: unknown): boolean {
  return FULL_CODE.test((withoutQuery(error) as NodeJS.ErrnoException).code ?? '');
}
