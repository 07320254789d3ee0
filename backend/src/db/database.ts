import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config.ts';
import { openEmbedded } from './embedded/pool.ts';
import { openPostgres } from './postgres.ts';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or an open transaction. Inside a transaction use only that: the embedded database has one connection. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export type Session = Pick<pg.Pool, 'query'>;

export interface Connection {
  pool: pg.Pool;
  /** Runs `work` while no other server is setting up: of several that start together, one migrates. */
  alone<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Runs `work`'s queries in one database session, without keeping requests waiting between them. */
  inOneSession<Result>(work: (session: Session) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export function connect(config: Config, log: Logger): Promise<Connection> {
  return config.databaseUrl ? openPostgres(config.databaseUrl, log) : openEmbedded(config.dataDir, log);
}

export function databaseOn(pool: pg.Pool): Database {
  return drizzle({ client: pool, casing: 'snake_case' });
}
