import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { OperatorError } from '../errors.ts';
import { MIGRATIONS_DIR } from '../paths.ts';
import type { Database, Session } from './database.ts';

const JOURNAL = 'meta/_journal.json';

async function readJournal(): Promise<{ tag: string; when: number }[]> {
  return JSON.parse(await readFile(path.join(MIGRATIONS_DIR, JOURNAL), 'utf8')).entries;
}

/** The name of the last migration that the database has had, if any. Refuses one that this release does not know. */
export async function currentMigration(session: Session): Promise<string | undefined> {
  const table = 'drizzle.__drizzle_migrations';
  if (!(await session.query('select to_regclass($1) as found', [table])).rows[0].found) return undefined;
  const { latest } = (await session.query(`select max(created_at) as latest from ${table}`)).rows[0];
  if (!latest) return undefined;
  const entry = (await readJournal()).find(({ when }) => when === Number(latest));
  if (!entry) throw new OperatorError('The database was last used by a newer release. Install that release');
  return entry.tag;
}

export async function migrateToLatest(db: Database): Promise<void> {
  await currentMigration(db.$client);
  await migrate(db, { migrationsFolder: MIGRATIONS_DIR });
}

export async function isKnownMigration(name: string): Promise<boolean> {
  return (await readJournal()).some(({ tag }) => tag === name);
}

/** Gives the database the shape that it had at an earlier release, to take that release's backup. */
export async function migrateUpTo(db: Database, name: string): Promise<void> {
  const journal = await readJournal();
  const entries = journal.slice(0, journal.findIndex(({ tag }) => tag === name) + 1);
  const migrationsFolder = await mkdtemp(path.join(os.tmpdir(), 'student-social-migrations-'));
  try {
    await cp(MIGRATIONS_DIR, migrationsFolder, { recursive: true });
    await writeFile(path.join(migrationsFolder, JOURNAL), JSON.stringify({ entries }));
    await migrate(db, { migrationsFolder });
  } finally {
    await rm(migrationsFolder, { recursive: true });
  }
}
