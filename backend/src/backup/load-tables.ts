import { open } from 'node:fs/promises';
import pg from 'pg';
import type { Report } from '../commands/progress.ts';
import type { Session } from '../db/database.ts';
import { OperatorError } from '../errors.ts';
import { storedTables, type StoredTable } from './catalogue.ts';
import { tableFile, type DumpedTable } from './manifest.ts';

const BATCH_CHARACTERS = 1_000_000;
const quote = pg.escapeIdentifier;

export async function holdsData(session: Session): Promise<boolean> {
  for (const { name } of await storedTables(session)) {
    if ((await session.query(`select 1 from ${quote(name)} limit 1`)).rowCount) return true;
  }
  return false;
}

/** The file's rows, as JSON arrays of a bounded size. */
async function* batchesIn(file: string): AsyncGenerator<string> {
  let batch = '';
  for await (const line of (await open(file)).readLines()) {
    batch += batch ? `,${line}` : line;
    if (batch.length < BATCH_CHARACTERS) continue;
    yield `[${batch}]`;
    batch = '';
  }
  yield `[${batch}]`;
}

async function loadTable(
  session: Session,
  folder: string,
  dumped: DumpedTable,
  stored: StoredTable | undefined,
  report: Report,
): Promise<void> {
  const columns = dumped.columns.map((name) => {
    const column = stored?.columns.find((candidate) => candidate.name === name);
    if (!column)
      throw new OperatorError(
        `The backup has a column that the database lacks: ${dumped.name}.${name}. Restore into a new database`,
      );
    return column;
  });
  const table = quote(dumped.name);
  const insert = `insert into ${table} (${dumped.columns.map(quote).join()}) overriding system value
    select ${columns.map(({ type }, index) => `(cells ->> ${index})::${type}`).join()} from jsonb_array_elements($1) cells`;

  let loaded = 0;
  for await (const batch of batchesIn(tableFile(folder, dumped.name))) {
    loaded += (await session.query(insert, [batch])).rowCount ?? 0;
    report(`Loading ${dumped.name}: ${loaded} of ${dumped.rows} rows`);
  }
  if (loaded !== dumped.rows)
    throw new OperatorError(`The backup is damaged: ${dumped.name} has ${loaded} of its ${dumped.rows} rows`);
  for (const { name, sequence } of columns) {
    if (sequence) await session.query(`select setval($1, max(${quote(name)})) from ${table}`, [sequence]);
  }
}

/** Call it in a transaction. Foreign keys come off meanwhile, so that order does not matter, and are checked as they go back on. */
export async function loadTables(
  session: Session,
  folder: string,
  tables: DumpedTable[],
  report: Report,
): Promise<void> {
  const stored = await storedTables(session);
  const { rows: keys } = await session.query<{ owner: string; name: string; definition: string }>(`
    select conrelid::regclass::text as owner, quote_ident(conname) as name, pg_get_constraintdef(oid) as definition
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);

  for (const { owner, name } of keys) await session.query(`alter table ${owner} drop constraint ${name}`);
  for (const table of tables)
    await loadTable(
      session,
      folder,
      table,
      stored.find(({ name }) => name === table.name),
      report,
    );
  for (const { owner, name, definition } of keys) {
    report(`Checking the references of ${owner}`);
    await session.query(`alter table ${owner} add constraint ${name} ${definition}`);
  }
}
