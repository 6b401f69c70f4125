import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { dictionary } from './dictionary';
import { editorDictionary } from './editor-dictionary';
import { inLanguage } from './phrases';

const APP = join(import.meta.dirname, '..');

const phrasesIn = (language) =>
  [dictionary, editorDictionary]
    .flatMap((subjects) => Object.entries(inLanguage(subjects, language)))
    .flatMap(([subject, phrases]) =>
      Object.entries(phrases).map(([name, text]) => ({ subject, name, text })),
    );

const sourceOf = (folder, wanted = () => true) =>
  readdirSync(folder, { recursive: true })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path) && wanted(path))
    .map((path) => readFileSync(join(folder, path), 'utf8').replaceAll('"', "'"))
    .join('\n');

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

test("only the editor's screens use the editor's phrases", () => {
  const source = sourceOf(APP, (path) => !/editor|uploads/.test(path));

  const borrowed = Object.keys(editorDictionary).filter(
    (subject) => !(subject in dictionary) && new RegExp(`['\`]${subject}\\.`).test(source),
  );
  expect(borrowed).toEqual([]);
});

test('every phrase is used', () => {
  const source = sourceOf(APP) + sourceOf(join(APP, '../../domain/src'));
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
