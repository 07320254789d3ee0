import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config.ts';
import { OperatorError } from '../errors.ts';

const FINISH_WITHIN_MS = 20_000;
const IDLE_SWEEP_MS = 100;

/** Returns the server's address. */
export async function listen(app: FastifyInstance, { port, host }: Config): Promise<string> {
  await app.ready();
  await app.listen({ port, host }).catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set PORT`
        : `Cannot listen on ${host}:${port} (${error.code}). Check HOST and PORT`,
    );
  });
  return `http://${host.includes(':') ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`;
}

/** Takes no more connections, and lets the requests in flight finish. */
export async function finishRequests(app: FastifyInstance): Promise<void> {
  // Node closes idle connections only once, so one that answers later would be kept alive.
  const sweep = setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_MS);
  const deadline = setTimeout(() => app.server.closeAllConnections(), FINISH_WITHIN_MS);
  try {
    await app.close();
  } finally {
    clearInterval(sweep);
    clearTimeout(deadline);
  }
}
