import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,test}/**/*.test.ts'],
    globalSetup: 'test/harness/templateDatabase.ts',
    setupFiles: 'test/harness/seededProperties.ts',
    testTimeout: 180_000,
    hookTimeout: 120_000,
    // Each file's servers keep pools open, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
  },
});
