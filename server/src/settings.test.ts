import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { productionSettings, readSettings } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgres:///movietv',
  MEDIA_DIR: 'media',
  PORT: '3000',
  PUBLIC_URL: 'https://tv.example.com/',
  SIGNING_SECRET: 'k3Jq8vXw1ZpT6mYb0RcN5hLd9GsA2fUe',
  PROVIDERS: 'providers.js',
};

test("the operator's page lists every setting", () => {
  const listed = [...readFileSync('docs/operations.md', 'utf8').matchAll(/^\| `([A-Z][A-Z_\d]+)` /gm)].map(
    ([, name]) => name,
  );
  expect(listed.sort()).toEqual(Object.keys(productionSettings.shape).sort());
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
