import { FRONTEND, runTool } from '../tools.ts';

await runTool('vitest', 'vitest.mjs', ['run', '--project', 'contract', '--project', 'embedded']);
await runTool('jest', 'bin/jest.js', [], { cwd: FRONTEND });
