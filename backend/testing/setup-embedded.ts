import { buildServer } from '../../scripts/build-server.ts';
import makeTemplate from './template.ts';

export default async function setUp(): Promise<void> {
  await buildServer();
  await makeTemplate();
}
