import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['e2e/*.test.ts'],
    globalSetup: ['e2e/harness/real-store.ts'],
    maxWorkers: 2,
    env: { DATABASE_URL: '', DATABASE_REPLICA_URLS: '' },
    testTimeout: 240_000,
    hookTimeout: 240_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
