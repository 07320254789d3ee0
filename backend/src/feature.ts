import type { FastifyInstance } from 'fastify';
import type { Context } from './context.ts';
import type { Router } from './http/router.ts';
import type { Job } from './jobs/queue.ts';
import type { StudentSocket } from './realtime/rooms.ts';

export interface Feature {
  /** `app` is for the rare route that is not JSON in and out. */
  routes?(route: Router, ctx: Context, app: FastifyInstance): void | Promise<void>;
  socket?(socket: StudentSocket, ctx: Context): void;
  jobs?: Job[];
}
