import { configDefaults, defineConfig } from 'vitest/config';
import base from '../../vitest.config.ts';

/** These tests need programs that `npm test` does not, which .ci/run installs. */
export default defineConfig({
  test: { ...base.test, include: ['test/deployment/*.test.ts'], exclude: configDefaults.exclude },
});
