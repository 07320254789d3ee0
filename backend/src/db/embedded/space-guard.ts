import { statfs } from 'node:fs/promises';
import type pg from 'pg';
import type { Logger } from 'pino';

/** Room for a few write-ahead log files of 16 MB. */
const RESERVE_BYTES = 64 * 1024 * 1024;
const CHECK_EVERY_MS = 1000;

/**
 * PostgreSQL dies when it cannot write its log, and here the server would die with it.
 * So the database turns read-only shortly before the disk is full, until there is room again. Returns how to stop.
 */
export function guardFreeSpace(folder: string, pool: pg.Pool, log: Logger): () => Promise<void> {
  let readOnly = false;
  let checking: Promise<void> | undefined;

  async function check(): Promise<void> {
    const { bavail, bsize } = await statfs(folder);
    const nearlyFull = bavail * bsize < RESERVE_BYTES;
    if (nearlyFull === readOnly) return;
    await pool.query(`set default_transaction_read_only = ${nearlyFull}`);
    readOnly = nearlyFull;
    log.warn(
      nearlyFull
        ? `The disk of ${folder} is nearly full. Nothing is saved until you free some space`
        : 'The disk has room again',
    );
  }

  const timer = setInterval(() => {
    checking ??= check()
      .catch((error: unknown) => log.error({ err: error }, 'Could not check the free disk space'))
      .finally(() => (checking = undefined));
  }, CHECK_EVERY_MS);

  return async () => {
    clearInterval(timer);
    await checking;
  };
}
