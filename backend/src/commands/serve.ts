import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Config } from '../config.ts';
import { embeddedFolder } from '../db/embedded/pool.ts';
import { OperatorError } from '../errors.ts';
import { createLog } from '../log.ts';
import { startServer } from '../server.ts';
import { openControlSocket } from './control-socket.ts';

/** Marks a data folder whose accounts have published passwords. */
export const SAMPLE_MARK = 'SAMPLE-CONTENT.txt';

function firstStep({ databaseUrl, dataDir }: Config): string {
  if (databaseUrl) return 'Connecting to PostgreSQL…';
  return `${existsSync(embeddedFolder(dataDir)) ? 'Opening the' : 'Creating a'} database in ${dataDir}…`;
}

/** Starts the server, and stops it cleanly on a signal. */
export async function serve(config: Config): Promise<void> {
  if (config.production && existsSync(path.join(config.dataDir, SAMPLE_MARK)))
    throw new OperatorError(
      `${config.dataDir} holds the demo, whose passwords are public. Set another DATA_DIR for production`,
    );

  const log = createLog(config);
  const say = (line: string): void => (config.production ? log.info(line) : console.log(line));
  // The job queue and socket adapter do not await all their queries. A database restart must not end the server.
  process.on('unhandledRejection', (error) => log.error({ err: error }, 'Background work failed'));

  say(firstStep(config));
  const server = await startServer(config, { log });
  const closeControlSocket = config.databaseUrl
    ? undefined
    : await openControlSocket(config.dataDir, server.connection, log);

  let stopping = false;
  async function stop(): Promise<void> {
    // Ctrl+C arrives twice under npm: from the terminal, and passed on.
    if (stopping) return;
    stopping = true;
    say('Finishing the requests in flight…');
    try {
      await closeControlSocket?.();
      await server.stop();
    } catch (error) {
      log.error({ err: error }, 'The server did not stop cleanly');
      process.exit(1);
    }
    process.exit(0);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void stop());

  if (config.production && config.mailFrom.includes('@localhost'))
    log.warn('Set MAIL_FROM: most mail servers refuse a sender at localhost');
  say(`Student Social is running at ${server.url}`);
}
