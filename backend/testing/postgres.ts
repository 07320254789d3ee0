import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import getPort from 'get-port';
import pg from 'pg';

const run = promisify(execFile);

export interface PostgresCluster {
  url: string;
  restart(): Promise<void>;
  stop(): Promise<void>;
}

/** Starts a throwaway PostgreSQL on loopback, from the programs that `pg_config` points to. */
export async function startPostgres({ durable = false } = {}): Promise<PostgresCluster> {
  const programs = (await run('pg_config', ['--bindir'])).stdout.trim();
  const folder = await mkdtemp(path.join(os.tmpdir(), 'student-social-postgres-'));
  await chmod(folder, 0o777);
  const data = path.join(folder, 'data');
  const port = await getPort();

  function postgresTool(name: string, ...args: string[]): Promise<unknown> {
    const program = path.join(programs, name);
    // PostgreSQL refuses to run as root.
    return process.getuid?.() === 0
      ? run('runuser', ['-u', 'postgres', '--', program, ...args], { cwd: folder })
      : run(program, args);
  }
  const settings = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1 -c max_connections=300 -c fsync=${durable}`;
  const control = (action: string): Promise<unknown> =>
    postgresTool('pg_ctl', '-D', data, '-l', path.join(folder, 'log'), '-o', settings, '-m', 'fast', '-w', action);

  await postgresTool(
    'initdb',
    '-D',
    data,
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  );
  await control('start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    restart: async () => void (await control('restart')),
    async stop() {
      await control('stop');
      await rm(folder, { recursive: true });
    },
  };
}

/** Makes an empty database in the cluster, and returns its address. */
export async function createDatabase(clusterUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(name, clusterUrl).href;
}
