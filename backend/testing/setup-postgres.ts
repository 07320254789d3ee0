import { startPostgres } from './postgres.ts';
import setUpEmbedded from './setup-embedded.ts';

export default async function setUp(): Promise<() => Promise<void>> {
  const [cluster] = await Promise.all([startPostgres(), setUpEmbedded()]);
  process.env.TEST_POSTGRES_URL = cluster.url;
  return cluster.stop;
}
