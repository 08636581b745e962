import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*,apps/server}/src/**/*.test.ts'],
    globalSetup: ['apps/server/src/testing/template.ts'],
    // Optimising the embedded database's WebAssembly costs more CPU than a test file wins back.
    execArgv: ['--liftoff-only'],
    setupFiles: ['scripts/seed-property-tests.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
