// Remembers which lockfile the installed packages came from. Like its users, it needs only Node's built-ins.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const STAMP = new URL('../node_modules/.installed-lockfile', import.meta.url);
const LOCKFILE = new URL('../package-lock.json', import.meta.url);

const lockfileHash = () => createHash('sha256').update(readFileSync(LOCKFILE)).digest('hex');

export const isInstalled = () => existsSync(STAMP) && readFileSync(STAMP, 'utf8') === lockfileHash();

export const markInstalled = () => writeFileSync(STAMP, lockfileHash());
