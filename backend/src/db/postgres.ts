import pg from 'pg';
import type { Logger } from 'pino';
import { OperatorError } from '../errors.ts';
import type { Connection, Session } from './database.ts';
import { PLANNER_SETTINGS } from './planning.ts';

const SETUP_LOCK = 1;

/**
 * Drizzle (when `begin` fails) and the socket adapter never give back a connection that dropped,
 * so a few database restarts would use up the pool.
 */
function reclaimDroppedConnections(pool: pg.Pool): void {
  const borrowed = new WeakSet<pg.PoolClient>();
  pool.on('acquire', (client) => borrowed.add(client));
  pool.on('release', (_error, client) => borrowed.delete(client));
  pool.on('connect', (client) => {
    // A dropped connection must fail its query, not the process.
    client.on('error', () => undefined);
    client.once('end', () => {
      if (!borrowed.has(client)) return;
      client.release(true);
      client.release = () => undefined;
    });
  });
}

export async function openPostgres(url: string, log: Logger): Promise<Connection> {
  const pool = new pg.Pool({
    connectionString: url,
    max: 12,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    onConnect: (client) => client.query(PLANNER_SETTINGS),
  });
  pool.on('error', (error) => log.warn({ err: error }, 'Lost an idle database connection'));
  reclaimDroppedConnections(pool);
  await pool.query('select 1').catch((error: Error) => {
    throw new OperatorError(`Cannot connect to DATABASE_URL: ${error.message || 'connection refused'}`);
  });

  async function inOneSession<Result>(work: (session: Session) => Promise<Result>): Promise<Result> {
    const client = await pool.connect();
    // Ending the connection frees its locks and cursors, however the work ended.
    return work(client).finally(() => client.release(true));
  }

  return {
    pool,
    inOneSession,
    alone: (work) =>
      inOneSession(async (session) => {
        await session.query('select pg_advisory_lock($1)', [SETUP_LOCK]);
        return work();
      }),
    async close() {
      // Ending the pool strands queries that still wait for a connection. This one queues behind them.
      await pool.query('select 1').catch(() => undefined);
      await pool.end();
    },
  };
}
