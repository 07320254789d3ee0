import type { Config } from '../config.ts';
import { connect } from '../db/database.ts';
import { FolderInUse } from '../db/embedded/folder-lock.ts';
import { createLog } from '../log.ts';
import { tasksThroughServer } from './control-socket.ts';
import { tasksOn, type RunTask } from './database-tasks.ts';
import type { Report } from './progress.ts';

/** Opens the database for `work`. An embedded one that a server holds is reached through that server. */
export async function withDatabase<Result>(
  config: Config,
  report: Report,
  work: (run: RunTask) => Promise<Result>,
): Promise<Result> {
  const connection = await connect(config, createLog(config)).catch((error: unknown) => {
    if (!(error instanceof FolderInUse)) throw error;
  });
  if (!connection) return work(tasksThroughServer(config.dataDir, report));
  return work(tasksOn(connection, report)).finally(() => connection.close());
}
