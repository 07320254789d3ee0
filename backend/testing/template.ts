import { rm } from 'node:fs/promises';
import path from 'node:path';
import { readConfig } from '../src/config.ts';
import { startServer } from '../src/server.ts';

/** A data folder that has been through its first start. Copying it is far quicker than making one. */
export const TEMPLATE_DIR = path.resolve(import.meta.dirname, '../../.cache/template-data');

export default async function makeTemplate(): Promise<void> {
  await rm(TEMPLATE_DIR, { recursive: true, force: true });
  const server = await startServer(readConfig({ PORT: '0', DATA_DIR: TEMPLATE_DIR }), { schedules: false });
  await server.stop();
}
