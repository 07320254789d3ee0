import { setImmediate as endOfTurn } from 'node:timers/promises';
import type { Database } from './database.ts';

/** node-postgres reads a parameter like this one only as it sends the statement. */
interface LateParameter {
  toPostgres(): string[];
}

/**
 * Lets lookups that wait for a connection at the same time share one statement, which a busy server needs most.
 * Nothing is cached, and nobody joins a statement that has been sent: each answer is read after it was asked for.
 */
export function batched<Row extends { key: string }>(
  read: (db: Database, keys: LateParameter) => Promise<Row[]>,
): (db: Database, key: string) => Promise<Row | undefined> {
  const waiting = new WeakMap<Database, { keys: Set<string>; rows: Promise<Row[]> }>();

  function openBatch(db: Database): { keys: Set<string>; rows: Promise<Row[]> } {
    const keys = new Set<string>();
    function close(): string[] {
      if (waiting.get(db)?.keys === keys) waiting.delete(db);
      return [...keys];
    }
    const batch = { keys, rows: endOfTurn().then(() => read(db, { toPostgres: close }).finally(close)) };
    waiting.set(db, batch);
    return batch;
  }

  return async (db, key) => {
    const { keys, rows } = waiting.get(db) ?? openBatch(db);
    keys.add(key);
    return (await rows).find((row) => row.key === key);
  };
}
