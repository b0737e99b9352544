import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/*/src/**/*.test.ts', 'apps/{server,intake}/src/**/*.test.ts'],
    // A test must never find the database of the shell that it was started from.
    env: { DATABASE_URL: '', DATABASE_REPLICA_URLS: '' },
    // Tests on the real files and on child processes are slow on two busy cores; no test asserts a time.
    testTimeout: 240_000,
    hookTimeout: 240_000,
  },
});
