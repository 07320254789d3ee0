import { afterAll } from 'vitest';
import { startTestServer, type TestServer } from './server.ts';

/** One server for all the tests in a file: `const server = await serverForFile()`. */
export async function serverForFile(env?: NodeJS.ProcessEnv): Promise<TestServer> {
  const server = await startTestServer(env);
  afterAll(() => server.stop());
  return server;
}
