import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config.ts';
import { OperatorError } from '../errors.ts';
import { MIGRATIONS_DIR } from '../paths.ts';
import { openEmbedded } from './embedded/pool.ts';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or an open transaction. Inside a transaction use only that: the embedded database has one connection. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export interface Connection {
  pool: pg.Pool;
  close(): Promise<void>;
}

const SETUP_LOCK = 1;
const CASING = { casing: 'snake_case' } as const;

async function openPostgres(url: string, log: Logger): Promise<Connection> {
  const pool = new pg.Pool({ connectionString: url, max: 12, connectionTimeoutMillis: 10_000 });
  // A dropped connection must fail its query, not the process.
  pool.on('error', (error) => log.warn({ err: error }, 'Lost an idle database connection'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  await pool.query('select 1').catch((error: Error) => {
    throw new OperatorError(`Cannot connect to DATABASE_URL: ${error.message || 'connection refused'}`);
  });
  return { pool, close: () => pool.end() };
}

export function connect(config: Config, log: Logger): Promise<Connection> {
  return config.databaseUrl ? openPostgres(config.databaseUrl, log) : openEmbedded(config.dataDir);
}

export function databaseOn(pool: pg.Pool): Database {
  return drizzle({ client: pool, ...CASING });
}

/** Migrates, then runs `setUp`, under a lock: of several servers that start together, one does the work. */
export async function migrateAnd<Result>(pool: pg.Pool, setUp: (db: Queryable) => Promise<Result>): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [SETUP_LOCK]);
    const db = drizzle({ client, ...CASING });
    await migrate(db, { migrationsFolder: MIGRATIONS_DIR });
    return await setUp(db);
  } finally {
    await client.query('select pg_advisory_unlock($1)', [SETUP_LOCK]).finally(() => client.release());
  }
}
