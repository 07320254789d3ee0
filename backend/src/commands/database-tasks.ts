import { dumpTables } from '../backup/dump-tables.ts';
import { applyCampusRows } from '../campuses/import.ts';
import type { Connection } from '../db/database.ts';
import type { Report } from './progress.ts';

/** What commands ask of the database. Input and result are JSON, since a running server may do it for them. */
const TASKS = { dumpTables, applyCampusRows };

export type TaskName = keyof typeof TASKS;
export type TaskInput<Name extends TaskName> = Parameters<(typeof TASKS)[Name]>[1];
export type TaskResult<Name extends TaskName> = Awaited<ReturnType<(typeof TASKS)[Name]>>;
export type RunTask = <Name extends TaskName>(name: Name, input: TaskInput<Name>) => Promise<TaskResult<Name>>;

export function tasksOn(connection: Connection, report: Report): RunTask {
  return (name, input) => TASKS[name](connection, input as never, report) as Promise<never>;
}
