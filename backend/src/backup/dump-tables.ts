import { randomBytes } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import pg from 'pg';
import type { Report } from '../commands/progress.ts';
import type { Connection, Session } from '../db/database.ts';
import { currentMigration } from '../db/migrations.ts';
import { OperatorError } from '../errors.ts';
import { storedTables } from './catalogue.ts';
import { tableFile, type DumpedTable, type Manifest } from './manifest.ts';

const BATCH_ROWS = 1000;
const AS_TEXT = { getTypeParser: () => (text: string) => text } as pg.CustomTypesConfig;

async function* linesFrom(
  session: Session,
  cursor: string,
  table: DumpedTable,
  report: Report,
): AsyncGenerator<string> {
  for (;;) {
    const { rows } = await session.query({
      text: `fetch ${BATCH_ROWS} from ${cursor}`,
      rowMode: 'array',
      types: AS_TEXT,
    });
    if (rows.length === 0) return;
    table.rows += rows.length;
    report(`Reading ${table.name}: ${table.rows} rows`);
    yield rows.map((row) => `${JSON.stringify(row)}\n`).join('');
  }
}

/**
 * Writes every table as it was at one moment. Held cursors keep that moment after their transaction,
 * so requests share the embedded database's one connection while the files are written.
 */
export function dumpTables(
  connection: Connection,
  { folder }: { folder: string },
  report: Report,
): Promise<Pick<Manifest, 'migration' | 'tables'>> {
  return connection.inOneSession(async (session) => {
    const migration = await currentMigration(session);
    if (!migration) throw new OperatorError('There is nothing to back up: no server has used this database');
    const tables = (await storedTables(session)).map(({ name, columns }) => ({
      name,
      columns: columns.map((column) => column.name),
      rows: 0,
    }));

    const prefix = `backup_${randomBytes(4).toString('hex')}`;
    const declarations = tables.map(
      ({ name, columns }, index) =>
        `declare ${prefix}_${index} no scroll cursor with hold for select ${columns.map(pg.escapeIdentifier).join()} from ${pg.escapeIdentifier(name)}`,
    );
    await session.query(['begin isolation level repeatable read', ...declarations, 'commit'].join(';'));
    try {
      for (const [index, table] of tables.entries())
        await pipeline(
          linesFrom(session, `${prefix}_${index}`, table, report),
          createWriteStream(tableFile(folder, table.name)),
        );
    } finally {
      await session.query(tables.map((_, index) => `close ${prefix}_${index}`).join(';'));
    }
    return { migration, tables };
  });
}
