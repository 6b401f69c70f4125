import { createRequire } from 'node:module';

// To Node the app is CommonJS.
const load = (name) => createRequire(import.meta.url)(`../../app/src/strings/${name}`);

const DICTIONARIES = [load('dictionary').dictionary, load('editor-dictionary').editorDictionary];
const SUBJECTS = DICTIONARIES.flatMap(Object.keys);
const PHRASES = DICTIONARIES.flatMap(Object.values).flatMap(Object.values);

const patternOf = (phrase) =>
  phrase
    .split(/\{\{.*?\}\}/)
    .map((part) => part.replace(/[^\p{L}\p{N}\s]/gu, '.').replace(/\s+/g, '\\s+'))
    .join('.+');

/** Matches the Korean for some English words, which are a phrase, a part of one, or one that is filled in. */
export function inKorean(words) {
  const same = PHRASES.filter(({ en }) => en === words);
  const alike = ({ en, ko }) =>
    /[가-힣]/.test(ko) &&
    (en.toLowerCase().includes(words.toLowerCase()) || new RegExp(`^${patternOf(en)}$`).test(words));
  const phrases = same.length > 0 ? same : PHRASES.filter(alike);
  return new RegExp([words, ...phrases.map(({ ko }) => ko)].map(patternOf).join('|'));
}

const RAW = new RegExp(`\\b(${SUBJECTS.join('|')})\\.[a-z]\\w{3,}|\\{\\{|undefined|NaN`);

export const isUntranslated = (text, language) =>
  RAW.test(text) ||
  (language === 'ko' && PHRASES.some(({ en }) => en === text) && !PHRASES.some(({ ko }) => ko === text));
