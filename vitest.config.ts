import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*,apps/server}/src/**/*.test.ts'],
    setupFiles: ['scripts/seed-property-tests.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
