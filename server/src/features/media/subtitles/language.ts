import type { Cue } from './cue';

/** How people mark a language in a file's name or a SAMI class, besides its ISO 639-1 code. */
const LABELS: Record<string, string[]> = {
  ko: ['kr', 'kor', 'korean', '한국어', '한글'],
  en: ['eng', 'english', '영어', '영문'],
  ja: ['jp', 'jpn', 'japanese', '일본어'],
  zh: ['cn', 'chi', 'zho', 'chs', 'cht', 'chinese', '중국어'],
  es: ['spa', 'spanish'],
  fr: ['fre', 'fra', 'french'],
  de: ['ger', 'deu', 'german'],
  pt: ['por', 'portuguese'],
  ru: ['rus', 'russian'],
  th: ['tha', 'thai'],
  vi: ['vie', 'vietnamese'],
  id: ['ind', 'indonesian'],
};

export function languageOfLabel(label = ''): string | null {
  const word = label.normalize('NFC').toLowerCase();
  return Object.entries(LABELS).find(([code, others]) => code === word || others.includes(word))?.[0] ?? null;
}

/** `harbor.ko.srt`, `harbor_ENG.smi` or `harbor.en-US.vtt`. */
export const languageOfFileName = (fileName: string): string | null =>
  languageOfLabel(/[._ ([-](\p{L}+)(?:-[a-z]{2,4})?[)\]]?\.\w+$/iu.exec(fileName)?.[1]);

const TELLTALES = {
  ko: /\p{Script=Hangul}/u,
  ja: /[\p{Script=Hiragana}\p{Script=Katakana}]/u,
  en: /\b(the|you|and|that|this|what|is|it)\b/i,
};

/** The language that shows in at least a fifth of the cues. */
export function languageOfCues(cues: Cue[]): string | null {
  const shows = (telltale: RegExp): boolean =>
    cues.filter(({ text }) => telltale.test(text)).length >= cues.length / 5;
  return Object.entries(TELLTALES).find(([, telltale]) => shows(telltale))?.[0] ?? null;
}
