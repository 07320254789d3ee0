// npm runs this when it packs, when it installs from a git URL, and on every ordinary install, which needs no build.
import { spawnSync } from 'node:child_process';
import { existsSync, realpathSync } from 'node:fs';
import { markInstalled } from './install-stamp.mjs';

const { npm_command: command = '', npm_config_local_prefix: project = '.' } = process.env;
const isPacking = ['pack', 'publish'].includes(command);
const isAnothersDependency = realpathSync(project) !== realpathSync('.');

// npm would link its temporary clone into the global folder, then delete the clone.
const { _PACOTE_NO_PREPARE_: gitSource, npm_config_global: isGlobal } = process.env;
if (gitSource && isGlobal === 'true') {
  console.error(
    'npm cannot install this globally from a git URL. Run "npm pack <url>", then install the file that it writes',
  );
  process.exit(1);
}

if (isPacking || isAnothersDependency) {
  // Progress goes to stderr, because `npm pack` answers on stdout.
  const { status } = spawnSync(process.execPath, ['scripts/bootstrap.mjs', 'build'], { stdio: ['ignore', 2, 2] });
  process.exit(status ?? 1);
}

// An install that brought the build tools need not be repeated by the first start or build.
const hasBuildTools = ['tsx', 'expo'].every((name) => existsSync(`node_modules/${name}`));
if (['install', 'ci'].includes(command) && hasBuildTools) markInstalled();
