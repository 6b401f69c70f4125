import { defineConfig } from '@playwright/test';
import acceptance from '../../playwright.config';

export default defineConfig({
  ...acceptance,
  testDir: '.',
  globalSetup: '../../dev/web-build.ts',
  workers: 1,
  timeout: 600_000,
  use: { ...acceptance.use, screenshot: 'off' },
});
