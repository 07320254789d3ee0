import { runTool } from '../tools.ts';

await runTool('vitest', 'vitest.mjs', ['run', '--project', 'embedded', 'backend/faults/kill.test.ts'], {
  env: { KILL_ROUNDS: process.env.KILL_ROUNDS ?? '50' },
});
