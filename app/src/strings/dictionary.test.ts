import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { dictionary } from './dictionary';

const phrasesIn = (language) =>
  Object.entries(dictionary(language).translation).flatMap(([subject, phrases]) =>
    Object.entries(phrases).map(([name, text]) => ({ subject, name, text })),
  );

test('both languages fill the same values into each phrase', () => {
  const placeholders = (language) =>
    phrasesIn(language)
      // English may say "a viewer" where Korean counts to one.
      .filter(({ name }) => !name.endsWith('_one'))
      .map(({ subject, name, text }) => [subject, name, ...(text.match(/{{.*?}}/g) ?? []).sort()].join(' '));

  expect(placeholders('ko')).toEqual(placeholders('en'));
});

test('Korean sentences keep to the polite informal style', () => {
  expect(phrasesIn('ko').filter(({ text }) => /니다|십시오/.test(text))).toEqual([]);
});

test('every phrase is used', () => {
  const sourceOf = (folder) =>
    readdirSync(folder, { recursive: true })
      .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
      .map((path) => readFileSync(join(folder, path), 'utf8').replaceAll('"', "'"))
      .join('\n');
  const source =
    sourceOf(join(import.meta.dirname, '..')) + sourceOf(join(import.meta.dirname, '../../../domain/src'));
  // A key such as `billing.order_${status}` ends in a value that the source spells out somewhere.
  const stems = [...source.matchAll(/t\(`([\w.]+)\$\{[\w.]+\}(\w*)`/g)];
  const isComposed = (key) =>
    stems.some(
      ([, start, end]) =>
        key.startsWith(start) &&
        key.endsWith(end) &&
        source.includes(`'${key.slice(start.length, key.length - end.length)}'`),
    );

  const keys = phrasesIn('en')
    // The compiler matches these with the error codes.
    .filter(({ subject }) => subject !== 'error')
    .map(({ subject, name }) => `${subject}.${name.replace(/_(one|other)$/, '')}`);
  expect(keys.filter((key) => !source.includes(`'${key}'`) && !isComposed(key))).toEqual([]);
});
