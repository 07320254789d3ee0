import { defineConfig } from 'vitest/config';

const backend = { include: ['backend/**/*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'contract', include: ['contract/**/*.test.ts'] } },
      { test: { ...backend, name: 'embedded', globalSetup: 'backend/testing/setup-embedded.ts' } },
      { test: { ...backend, name: 'postgres', globalSetup: 'backend/testing/setup-postgres.ts' } },
    ],
  },
});
