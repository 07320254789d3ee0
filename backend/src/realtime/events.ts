import type { ClientEvents } from '@student-social/contract/socket';
import type { z } from 'zod';
import type { Context } from '../context.ts';
import { refusalForFields, toRefusal } from '../http/error-replies.ts';
import type { StudentSocket } from './rooms.ts';

/** Handles a client's event whatever it sent: the payload is validated, and the result or error goes in the ack. */
export function onEvent<Schema extends z.ZodType>(
  ctx: Context,
  socket: StudentSocket,
  event: keyof ClientEvents,
  schema: Schema,
  handle: (payload: z.output<Schema>) => Promise<object | void>,
): void {
  async function answer(payload: unknown): Promise<object> {
    try {
      await ctx.limiter.consume('read', socket.data.viewer.id);
      const { data, error } = schema.safeParse(payload);
      if (error)
        throw refusalForFields(error.issues.map(({ path, message }) => ({ field: String(path[0] ?? ''), message })));
      return (await handle(data)) ?? {};
    } catch (error) {
      return { error: toRefusal(error, ctx.log).detail };
    }
  }

  socket.on(event, (...args: unknown[]) => {
    const ack = args.at(-1);
    void answer(args[0]).then((reply) => typeof ack === 'function' && ack(reply));
  });
}
