import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['tests/**/*.test.ts'],
    globalSetup: 'tests/support/globalSetup.ts',
    // Each file has its own database and server, so a worker can reuse its loaded modules.
    isolate: false,
    maxWorkers: 3,
    // Test data need not survive a crash of PostgreSQL, so commits do not wait for the disk.
    env: { PGOPTIONS: '-c synchronous_commit=off' },
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
