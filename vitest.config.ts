import { configDefaults, defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': `${import.meta.dirname}/app/src` } },
  test: {
    include: ['{domain,server,app}/src/**/*.test.ts', '{dev,test}/**/*.test.ts'],
    exclude: [...configDefaults.exclude, 'test/deployment/**'],
    setupFiles: ['test/support/seeded-properties.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 50_000 } },
    // Neither Seoul nor UTC, and every day there has 24 hours, as the tests that move the clock assume.
    env: { TZ: 'Pacific/Honolulu' },
    // Each file runs servers of its own, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
  },
});
