import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { format } from 'prettier';
import { expect, test } from 'vitest';
import { SERVER_FOLDER } from './infra/server-folder';
import { productionSettings, readSettings } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgres:///movietv',
  MEDIA_DIR: 'media',
  PORT: '3000',
  PUBLIC_URL: 'https://tv.example.com/',
  SIGNING_SECRET: 'k3Jq8vXw1ZpT6mYb0RcN5hLd9GsA2fUe',
  PROVIDERS: 'providers.js',
};

function rowOf([name, setting]) {
  const { success, data = '' } = setting.safeParse(undefined);
  const value = String(data).replace(SERVER_FOLDER, 'server');
  return {
    success,
    text: `| \`${name}\` | ${success ? value && `\`${value}\`` : 'required'} | ${setting.description} |\n`,
  };
}

test("the operator's table is what `npm run docs:settings` writes", async () => {
  const page = resolve('docs/operations.md');
  const rows = Object.entries(productionSettings.shape)
    .map(rowOf)
    .sort((a, b) => a.success - b.success);
  const written = readFileSync(page, 'utf8').replace(/(^\| `[A-Z][A-Z_\d]+` .*\n)+/m, () =>
    rows.map(({ text }) => text).join(''),
  );
  await expect(await format(written, { filepath: page })).toMatchFileSnapshot(page);
});

test('values are read as people write them', () => {
  const written = { RUN: 'API', SIGN_IN_COUNTRIES: 'kr, jp;US', HELP_LINE: '' };
  expect(readSettings(productionSettings, { ...REQUIRED, ...written })).toMatchObject({
    RUN: 'api',
    SIGN_IN_COUNTRIES: ['KR', 'JP', 'US'],
    PUBLIC_URL: 'https://tv.example.com',
  });
});

test('every problem is named at once', () => {
  const wrong = { PORT: 'eighty', SIGNING_SECRET: 'change-me-please'.repeat(3), PROVIDERS: '' };
  expect(() => readSettings(productionSettings, { ...REQUIRED, ...wrong })).toThrow(
    /^PORT is not usable.*\nSIGNING_SECRET is not usable.*\nPROVIDERS must be set/,
  );
});
