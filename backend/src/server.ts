import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { Server as SocketServer } from 'socket.io';
import { installOnce } from './campuses/install.ts';
import type { Config } from './config.ts';
import type { Clock, Context } from './context.ts';
import { connect, databaseOn, type Connection } from './db/database.ts';
import { embeddedUpkeep } from './db/embedded/upkeep.ts';
import { migrateToLatest } from './db/migrations.ts';
import { prepareDataFolder } from './disk.ts';
import { FEATURES } from './features.ts';
import { buildApp } from './http/app.ts';
import { cookieNameOf } from './http/credentials.ts';
import { finishRequests, listen } from './http/listening.ts';
import { honourForwardedHost } from './http/proxy.ts';
import { JobQueue } from './jobs/queue.ts';
import { createLog } from './log.ts';
import { RateLimiter } from './rate-limiter.ts';
import { serveSockets } from './realtime/server.ts';

export interface RunningServer {
  url: string;
  ctx: Context;
  app: FastifyInstance;
  connection: Connection;
  /** Finishes the requests and jobs in flight, then closes the database. */
  stop(): Promise<void>;
}

interface ServerOptions {
  clock?: Clock;
  log?: Logger;
  /** Whether scheduled jobs run by themselves. */
  schedules?: boolean;
}

export async function startServer(config: Config, options: ServerOptions = {}): Promise<RunningServer> {
  const { clock = { now: () => new Date() }, log = createLog(config), schedules = true } = options;
  await prepareDataFolder(config.dataDir);
  const connection = await connect(config, log);
  const closers: (() => Promise<unknown>)[] = [connection.close];
  async function stop(): Promise<void> {
    for (let close = closers.pop(); close; close = closers.pop()) await close();
  }

  async function setUp(): Promise<Context> {
    const { pool } = connection;
    const db = databaseOn(pool);
    await migrateToLatest(db);
    const installationId = await installOnce(db);
    const ctx: Context = {
      config,
      clock,
      log,
      db,
      io: new SocketServer({ serveClient: false }),
      jobs: new JobQueue(pool, log),
      limiter: new RateLimiter(pool),
      cookieName: cookieNameOf(installationId),
    };
    closers.push(async () => {
      await ctx.jobs.stop();
      await ctx.io.of('/').adapter.close();
    });
    await ctx.jobs.start(ctx, [embeddedUpkeep, ...FEATURES.flatMap((feature) => feature.jobs ?? [])], { schedules });
    return ctx;
  }

  try {
    const ctx = await connection.alone(setUp);
    const app = await buildApp(ctx);
    await serveSockets(ctx, app.server);
    honourForwardedHost(app.server, ctx);
    closers.push(() => {
      // Closing the transports, not the sessions, makes clients reconnect to the next server.
      ctx.io.engine.close();
      return finishRequests(app);
    });
    return { url: await listen(app, config), ctx, app, connection, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
