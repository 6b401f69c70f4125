import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { cleanText } from '../characters';
import { MAX_EPISODE_NUMBER, NAME_LENGTH } from './limits';

/** `S01E02`, `Ep 2`, `제2화`, `2회`, or a number that the name starts with. */
const NUMBERINGS = [
  /(?:^|[\s-])(?:s\d+ ?)?e(?:p|pisode)? ?(\d+)(?![\da-z])/i,
  /(\d+) ?[화회](?![가-힣])/,
  /^(0\d+|\d{1,3}(?= ?-|$))(?![\da-z])/i,
];

/** Where the words end and the encoder's notes begin: a broadcast date, a resolution, a source, a codec. */
const TECHNICAL_TAIL =
  /(?:^|[\s-])(?:\d{6}|\d{3,4}[pi]|[48]k|web-?(?:dl|rip)|blu-?ray|hdtv|[xh] ?26[45]|hevc)\b.*$/i;

const trimDashes = (text: string): string => text.replace(/^[\s–:-]+|[\s–:-]+$/g, '');

/** As much of a file's name as a title's or an episode's name can hold. */
export const nameFromFile = (stem: string): string =>
  [...splitGraphemes(cleanText(stem))].slice(0, NAME_LENGTH).join('');

/** `Harbor.Lights.S01E02.Slack.Water.1080p` is number 2, `Slack Water`, and `항구의 불빛 E03` is number 3, `3화`. */
export function episodeFromFile(stem: string): { name: string; number?: number } {
  const whole = nameFromFile(stem);
  const words = whole
    .replace(/\[[^\]]*\]/g, ' ')
    .replace(/^(\d{1,3})\. /, '$1 - ')
    .replace(/[\s._]+/g, ' ')
    .trim();
  const numbering = NUMBERINGS.map((pattern) => pattern.exec(words)).find(Boolean);
  const afterNumber = numbering ? words.slice(numbering.index + numbering[0].length) : words;
  const name = trimDashes(afterNumber.replace(TECHNICAL_TAIL, ''));
  if (!numbering) return { name: name || whole };
  const number = Number(numbering[1]);
  return {
    name: name || (/[가-힣]/.test(words) ? `${number}화` : `Episode ${number}`),
    number: number >= 1 && number <= MAX_EPISODE_NUMBER ? number : undefined,
  };
}
