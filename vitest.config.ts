import { defineConfig } from 'vitest/config';

// A backend test runs on both databases, unless its name ends in `.embedded.test.ts` or `.postgres.test.ts`.
const backend = { include: ['backend/**/*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'contract', include: ['contract/**/*.test.ts'] } },
      {
        test: {
          ...backend,
          name: 'embedded',
          // The other project's set-up names its cluster for the whole run.
          env: { TEST_POSTGRES_URL: '' },
          exclude: ['**/*.postgres.test.ts'],
          globalSetup: 'backend/testing/setup-embedded.ts',
        },
      },
      {
        test: {
          ...backend,
          name: 'postgres',
          exclude: ['**/*.embedded.test.ts'],
          globalSetup: 'backend/testing/setup-postgres.ts',
        },
      },
    ],
  },
});
