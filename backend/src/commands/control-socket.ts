/** Only one process can open the embedded database, so commands ask the running server, through a socket in the data folder. */
import { once } from 'node:events';
import { chmod, rm } from 'node:fs/promises';
import net from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Logger } from 'pino';
import type { Connection } from '../db/database.ts';
import { isStorageFull } from '../db/failures.ts';
import { DISK_FULL, OperatorError } from '../errors.ts';
import { tasksOn, type RunTask } from './database-tasks.ts';
import type { Report } from './progress.ts';

/** One JSON line each. */
type Reply = { progress: string } | { error: string } | { result: unknown };

/** Longer socket paths are cut short without an error. */
const MAX_PATH_BYTES = 103;

function socketPath(dataDir: string): string {
  const file = path.join(dataDir, 'control.sock');
  if (process.platform === 'win32') return path.join('\\\\?\\pipe', file);
  const usable = [file, path.relative('.', file)].find((form) => Buffer.byteLength(form) <= MAX_PATH_BYTES);
  if (!usable) throw new Error('its path is too long for a socket');
  return usable;
}

const linesOf = (socket: net.Socket): ReturnType<typeof createInterface> => createInterface({ input: socket });

function explain(error: unknown, log: Logger): string {
  if (error instanceof OperatorError) return error.message;
  log.error({ err: error }, 'A command failed');
  return isStorageFull(error) ? DISK_FULL : "The server could not do this. See the server's log";
}

/** Call it while holding the folder's lock. Returns how to close it. */
export async function openControlSocket(
  dataDir: string,
  connection: Connection,
  log: Logger,
): Promise<() => Promise<void>> {
  const server = net.createServer((socket) => {
    const send = (reply: Reply): void => void socket.write(`${JSON.stringify(reply)}\n`);
    async function answer(line: string): Promise<void> {
      try {
        const { name, input } = JSON.parse(line);
        send({ result: await tasksOn(connection, (progress) => send({ progress }))(name, input) });
      } catch (error) {
        send({ error: explain(error, log) });
      }
      socket.end();
    }
    // The command may be interrupted at any time.
    socket.on('error', () => socket.destroy());
    linesOf(socket)
      .once('line', (line) => void answer(line))
      .on('error', () => socket.destroy());
  });

  try {
    const file = socketPath(dataDir);
    const isFile = process.platform !== 'win32';
    if (isFile) await rm(file, { force: true });
    await once(server.listen(file), 'listening');
    if (isFile) await chmod(file, 0o600);
  } catch (error) {
    log.warn(
      `Backups and campus imports will need the server stopped. No control socket in ${dataDir}: ${(error as Error).message}`,
    );
  }
  return () => new Promise((resolve) => server.close(() => resolve()));
}

export function tasksThroughServer(dataDir: string, report: Report): RunTask {
  return async (name, input) => {
    let cause = 'it stopped';
    try {
      const socket = net.connect(socketPath(dataDir));
      await once(socket, 'connect');
      socket.write(`${JSON.stringify({ name, input })}\n`);
      for await (const line of linesOf(socket)) {
        const reply: Reply = JSON.parse(line);
        if ('result' in reply) return reply.result as never;
        if ('error' in reply) throw new OperatorError(reply.error);
        report(reply.progress);
      }
    } catch (error) {
      if (error instanceof OperatorError) throw error;
      cause = (error as NodeJS.ErrnoException).code ?? (error as Error).message;
    }
    throw new OperatorError(
      `The server that holds ${dataDir} did not answer (${cause}). Run this as the server's user, or stop the server first`,
    );
  };
}
