import path from 'node:path';

// This module sits two folders below the package root both as source and once bundled.
const PACKAGE_ROOT = path.resolve(import.meta.dirname, '../..');

export const MIGRATIONS_DIR = path.join(PACKAGE_ROOT, 'backend/migrations');
export const WEB_DIR = path.join(PACKAGE_ROOT, 'dist/web');

/** The build of `<name>.worker.ts`. Threads and child processes always run built code. */
export function workerFile(name: string): string {
  return path.join(PACKAGE_ROOT, 'dist/server', `${name}.worker.js`);
}
