import { readSpan, type Cue } from './cue';
import { cueText } from './cue-text';

/** Loose, so that a mistyped timing is refused instead of being taken for the words of the cue before it. */
const TIMING = /^[ \t]*(-?\w{1,3}:[\w:.,]{1,20})[ \t]*[-–—]{1,3} ?>[ \t]*(\S*)/m;

const VTT_ASIDE = /^(NOTE|STYLE|REGION)\b/;

export const isSrtOrVtt = (source: string): boolean => TIMING.test(source) || source.startsWith('WEBVTT');

/** A cue runs from its timing to the next, because real files leave out numbers and blank lines, or add them. */
export function readSrtOrVtt(source: string): Cue[] {
  const isVtt = source.trimStart().startsWith('WEBVTT');
  const lines = source.split('\n').map((line) => line.trim());
  const timings = lines.flatMap((line, index) => {
    const [, start, end] = TIMING.exec(line) ?? [];
    return start ? [{ index, span: readSpan(start, end, index + 1) }] : [];
  });

  return timings.map(({ index, span }, order) => {
    const next = timings[order + 1];
    const body = lines.slice(index + 1, next?.index);
    const endsInLabel = /^\d+$/.test(body.at(-1) ?? '') || (isVtt && body.at(-2) === '');
    if (next && body.length > 1 && endsInLabel) body.pop();
    const [first, ...later] = body.join('\n').split(/\n{2,}/);
    return {
      ...span,
      text: cueText([first, ...later.filter((block) => !(isVtt && VTT_ASIDE.test(block)))].join('\n')),
    };
  });
}
