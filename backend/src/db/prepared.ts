import type { Database } from './database.ts';

/** Builds a hot query once per database, so that requests skip both building and planning it. */
export function preparedOnce<Query>(prepare: (db: Database) => Query): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (db) => {
    const query = queries.get(db) ?? prepare(db);
    queries.set(db, query);
    return query;
  };
}
