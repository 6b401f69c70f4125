import { join } from 'node:path';
import { build } from 'esbuild';

/** To Node the app is CommonJS, which cannot load the domain's modules. */
async function load(name) {
  const entryPoints = [join(import.meta.dirname, `../../app/src/strings/${name}.ts`)];
  const { outputFiles } = await build({ entryPoints, bundle: true, format: 'esm', write: false });
  return import(`data:text/javascript,${encodeURIComponent(outputFiles[0].text)}`);
}

const DICTIONARIES = [
  (await load('dictionary')).dictionary,
  (await load('editor-dictionary')).editorDictionary,
];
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
