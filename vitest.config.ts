import { defineConfig } from 'vitest/config';

/** These set Expo's address, which its SDK reads once in a process, or replace a function of Node's. */
const APART = ['notifications/notifications', 'faults/services', 'faults/disk-full'].map(
  (name) => `apps/server/src/**/${name}.test.ts`,
);

const each = {
  // Optimising the embedded database's WebAssembly costs more CPU than the tests win back.
  execArgv: ['--liftoff-only'],
  setupFiles: ['scripts/seed-property-tests.ts'],
  testTimeout: 180_000,
  hookTimeout: 240_000,
  expect: { poll: { timeout: 30_000 } },
};

export default defineConfig({
  test: {
    globalSetup: ['apps/server/src/testing/template.ts'],
    projects: [
      {
        test: {
          ...each,
          name: 'together',
          include: ['{packages/*,apps/server}/src/**/*.test.ts'],
          exclude: APART,
          // A worker loads the server once for all its files, and not for each.
          isolate: false,
        },
      },
      { test: { ...each, name: 'apart', include: APART } },
    ],
  },
});
