#!/usr/bin/env node
import { program } from 'commander';
import { backUp } from './commands/backup.ts';
import { importCampuses } from './commands/campuses.ts';
import { demo } from './commands/demo.ts';
import { restore } from './commands/restore.ts';
import { serve } from './commands/serve.ts';
import { readConfig } from './config.ts';
import { isDatabaseAway, isStorageFull } from './db/failures.ts';
import { DISK_FULL, OperatorError } from './errors.ts';

const SETTINGS_HELP = `
Settings come from the environment:
  PORT, HOST        where it listens (3000, 127.0.0.1)
  DATA_DIR          embedded database, media and outbox (./data)
  DATABASE_URL      PostgreSQL in place of the embedded database
  SMTP_URL          mail server; without one, mail goes to DATA_DIR/outbox
  MAIL_FROM         the sender of that mail
  MODERATOR_EMAILS  addresses that hold the moderator role
  TRUST_PROXY       addresses of your reverse proxies
  NODE_ENV          "production" for secure cookies and JSON logs
The rest are in docs/04-operating.md.`;

const CSV_HELP = `
The file needs the columns name, institution and town, and may have id, institutionShort and studentDomains.
Campuses are added or updated, never removed. If a row is wrong, nothing changes.`;

program
  .name('student-social')
  .description('Run a Student Social Marketplace server')
  .addHelpText('after', SETTINGS_HELP);

program
  .command('serve')
  .description('serve the API, the sockets and the web app')
  .addHelpText('after', SETTINGS_HELP)
  .action(() => serve(readConfig(process.env)));

program
  .command('demo')
  .description('serve sample content from ./data-demo, apart from any real data')
  .action(() => demo(process.env));

program
  .command('campuses')
  .description('manage the campus list')
  .command('import')
  .description('add and update campuses from a CSV file, after showing what would change')
  .argument('<file>', 'CSV as a spreadsheet saves it')
  .option('-y, --yes', 'make the changes without asking')
  .addHelpText('after', CSV_HELP)
  .action((file: string, options: { yes?: boolean }) => importCampuses(readConfig(process.env), file, options));

program
  .command('backup')
  .description('write the database and media to one file; the server may keep running')
  .argument('[file]', 'the file to write, or a folder/ for a dated one (default: this folder)')
  .action((file?: string) => backUp(readConfig(process.env), file));

program
  .command('restore')
  .description('load a backup into a new DATA_DIR, and into an empty DATABASE_URL if one is set')
  .argument('<file>', 'a file that "backup" wrote')
  .action((file: string) => restore(readConfig(process.env), file));

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof OperatorError) program.error(error.message);
  if (isStorageFull(error)) program.error(DISK_FULL);
  if (isDatabaseAway(error)) program.error('Lost the connection to the database. Try again');
  throw error;
}
