import type { Logger } from 'pino';
import type { Config } from './config.ts';
import type { Database } from './db/database.ts';
import type { JobQueue } from './jobs/queue.ts';
import type { RateLimiter } from './rate-limiter.ts';
import type { SocketServer } from './realtime/rooms.ts';

/** The only source of "now", so that tests can move time. */
export interface Clock {
  now(): Date;
}

/** What feature logic works with. */
export interface Context {
  config: Config;
  clock: Clock;
  db: Database;
  io: SocketServer;
  jobs: JobQueue;
  limiter: RateLimiter;
  log: Logger;
  /** Named per installation, because cookies ignore ports. */
  cookieName: string;
}
