import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import { chromiumOptions } from '../../dev/chromium';
import { freePort } from '../support/free-port';
import { createTestDatabase } from '../support/test-database';

const BUNDLING_MS = 400_000;

test("a newcomer opens the demo through Expo's development server, signs in and watches", async () => {
  const database = await createTestDatabase();
  const PORT = String(await freePort());
  const MEDIA_DIR = await mkdtemp(join(tmpdir(), 'movietv-demo-'));
  // With CI set, Expo leaves out the live reloading that a developer gets.
  const env = { PORT, MEDIA_DIR, DATABASE_URL: database.url, CI: 'false', NODE_ENV: 'development' };
  const dev = execa(process.execPath, ['--import', 'tsx', 'dev/main.ts'], { env, reject: false });
  let printed = '';
  dev.stdout.on('data', (text) => (printed += text));
  const browser = await chromium.launch(chromiumOptions());
  onTestFinished(async () => {
    dev.kill('SIGINT');
    await Promise.all([dev, browser.close()]);
    await Promise.all([database.drop(), rm(MEDIA_DIR, { recursive: true })]);
  }, 60_000);
  await expect
    .poll(() => printed, { timeout: BUNDLING_MS })
    .toMatch(/(?=.*Waiting on)(?=.*Demo title 1 of)/s);

  const page = await browser.newPage({ locale: 'en-GB' });
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.setDefaultTimeout(BUNDLING_MS);
  await page.goto(/App +(\S+)/.exec(printed)[1]);
  await page.getByLabel('Mobile number').fill('010-0000-0003');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Six-digit code').waitFor();
  await page.getByLabel('Six-digit code').fill(/code is (\d{6})/.exec(printed)[1]);
  await page.getByRole('button', { name: 'Harbor Lights' }).last().click();
  await page.waitForURL('**/title/*');
  await page.getByRole('button', { name: 'Departure' }).click();
  await page.waitForFunction(() =>
    [...document.querySelectorAll('video')].some((video) => video.currentTime > 1),
  );
  expect(errors).toEqual([]);
}, 900_000);
