import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    // Test files share a worker's loaded modules. Each still has its own database and application.
    isolate: false,
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // A zone west of UTC exposes any calendar date that passes through a Date.
    env: { TZ: 'America/Los_Angeles' },
  },
});
