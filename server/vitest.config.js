import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.js'],
    globalSetup: 'test/support/globalSetup.js',
    // Each worker has its own database and pool; PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    restoreMocks: true,
    // No result may depend on the server's time zone.
    env: {TZ: 'America/Los_Angeles'},
  },
});
