import { readFile } from 'node:fs/promises';
import { createInterface } from 'node:readline/promises';
import type { Campus } from '@student-social/contract/campuses';
import { readCampusCsv } from '../campuses/csv.ts';
import type { CampusChange } from '../campuses/import.ts';
import type { Config } from '../config.ts';
import { OperatorError } from '../errors.ts';
import { progressPrinter } from './progress.ts';
import { withDatabase } from './reach-database.ts';

function describe({ before, after }: CampusChange): string {
  const label = `${after.institutionShort} · ${after.name}`;
  if (!before)
    return `Add     ${label} (${[after.id, after.institution, after.town, ...after.studentDomains].join(', ')})`;
  const edits = (Object.keys(after) as (keyof Campus)[])
    .filter((field) => String(before[field]) !== String(after[field]))
    .map((field) => `${field} "${before[field]}" → "${after[field]}"`);
  return `Update  ${label}: ${edits.join('; ')}`;
}

async function operatorAgrees(): Promise<boolean> {
  if (!process.stdin.isTTY) return false;
  const terminal = createInterface({ input: process.stdin, output: process.stdout });
  const answer = await terminal.question('Make these changes? [y/N] ').catch(() => '');
  terminal.close();
  return /^y(es)?$/i.test(answer.trim());
}

export async function importCampuses(config: Config, file: string, { yes }: { yes?: boolean }): Promise<void> {
  const bytes = await readFile(file).catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot read ${file} (${code})`);
  });
  const { rows, ignoredColumns } = readCampusCsv(bytes);
  if (ignoredColumns.length > 0) console.log(`Ignoring the columns: ${ignoredColumns.join(', ')}`);

  console.log(`Comparing with the campuses in ${config.databaseUrl ? 'PostgreSQL' : config.dataDir}…`);
  await withDatabase(config, progressPrinter(), async (run) => {
    const changes = await run('applyCampusRows', { rows, preview: true });
    for (const change of changes) console.log(describe(change));
    const added = changes.filter(({ before }) => !before).length;
    console.log(`${added} to add, ${changes.length - added} to update, ${rows.length - changes.length} unchanged.`);
    if (changes.length === 0) return;
    if (!yes && !(await operatorAgrees())) return console.log('Nothing was changed. To make these changes, add --yes.');
    await run('applyCampusRows', { rows, preview: false });
    console.log('Saved.');
  });
}
