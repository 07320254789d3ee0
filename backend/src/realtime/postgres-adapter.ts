import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Context } from '../context.ts';

/** Carries socket events between servers. Resolves once this one is listening for them. */
export function shareEventsThroughPostgres({ io, db, log }: Context): Promise<void> {
  const pool = db.$client;
  return new Promise((resolve) => {
    // The adapter takes a connection only to listen: at start, and again each time it loses one.
    async function connect(): Promise<pg.PoolClient> {
      const listener = await pool.connect();
      listener.once('drain', () => {
        // Events sent meanwhile are gone, sign-outs among them. Clients that reconnect are checked again, and catch up.
        for (const socket of io.of('/').sockets.values()) socket.conn.close();
        resolve();
      });
      return listener;
    }
    const errorHandler = (error: Error): void => log.warn({ err: error }, 'A live event could not be passed on');
    io.adapter(createAdapter({ connect, query: pool.query.bind(pool) } as pg.Pool, { errorHandler }));
  });
}
