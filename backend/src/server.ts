import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { pino, type Logger } from 'pino';
import { Server as SocketServer } from 'socket.io';
import { installOnce } from './campuses/install.ts';
import type { Config } from './config.ts';
import type { Clock, Context } from './context.ts';
import { connect, databaseOn, migrateAnd } from './db/database.ts';
import { embeddedUpkeep } from './db/embedded/upkeep.ts';
import { OperatorError } from './errors.ts';
import { FEATURES } from './features.ts';
import { buildApp } from './http/app.ts';
import { JobQueue } from './jobs/queue.ts';
import { RateLimiter } from './rate-limiter.ts';
import { serveSockets } from './realtime/server.ts';

export interface RunningServer {
  url: string;
  ctx: Context;
  app: FastifyInstance;
  stop(): Promise<void>;
}

export interface ServerOptions {
  clock?: Clock;
  log?: Logger;
  /** Whether scheduled jobs run by themselves. */
  schedules?: boolean;
}

async function listen(app: FastifyInstance, { port, host }: Config): Promise<string> {
  await app.listen({ port, host }).catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set PORT`
        : `Cannot listen on ${host}:${port} (${error.code}). Check HOST and PORT`,
    );
  });
  return `http://${host.includes(':') ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`;
}

export async function startServer(config: Config, options: ServerOptions = {}): Promise<RunningServer> {
  const { clock = { now: () => new Date() }, log = pino({ level: config.logLevel }), schedules = true } = options;
  const connection = await connect(config, log);
  const closers: (() => Promise<unknown>)[] = [connection.close];
  async function stop(): Promise<void> {
    for (let close = closers.pop(); close; close = closers.pop()) await close();
  }

  try {
    const { pool } = connection;
    const installationId = await migrateAnd(pool, installOnce);
    const ctx: Context = {
      config,
      clock,
      log,
      db: databaseOn(pool),
      io: new SocketServer({ serveClient: false }),
      jobs: new JobQueue(pool, log),
      limiter: new RateLimiter(pool),
      cookieName: `session_${installationId.slice(-12)}`,
    };

    closers.push(() => ctx.jobs.stop());
    await ctx.jobs.start(ctx, [embeddedUpkeep, ...FEATURES.flatMap((feature) => feature.jobs ?? [])], { schedules });

    const app = await buildApp(ctx);
    serveSockets(ctx, app.server);
    closers.push(async () => {
      // Closing the transports, not the sessions, makes clients reconnect to the next server.
      ctx.io.engine.close();
      await app.close();
      await ctx.io.of('/').adapter.close();
    });
    return { url: await listen(app, config), ctx, app, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
