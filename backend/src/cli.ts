#!/usr/bin/env node
import { program } from 'commander';
import { readConfig } from './config.ts';
import { OperatorError } from './errors.ts';
import { startServer } from './server.ts';

program.name('student-social').description('Run a Student Social Marketplace server');

program
  .command('serve')
  .description('serve the API, the sockets and the web app')
  .action(async () => {
    const server = await startServer(readConfig(process.env));
    console.log(`Student Social is running at ${server.url}`);
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
  });

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  program.error(error.message);
}
