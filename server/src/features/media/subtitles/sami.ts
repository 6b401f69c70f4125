import { BadTimeError, type Cue, type CueTrack } from './cue';
import { cueText } from './cue-text';
import { languageOfLabel } from './language';

/** SAMI ends a cue with the next one, so the last has no end of its own. */
const LAST_CUE_MS = 5000;

const SYNC = /^<sync\s+start\s*=\s*["']?(\d{1,9})[^<>\n]*>?/i;
// The closing bracket is often missing. The class then ends where its Latin letters do.
const PARAGRAPH = /<p(?:\s[^<>]*?\bclass|\sclass)\s*=\s*["']?([\w-]*)(?:[^<>\n]*>)?|<p(?:\s[^<>]*)?>/gi;

export const isSami = (source: string): boolean => /<(sami>|sync\s+start)/i.test(source);

/** One track for each class of paragraph, which is how SAMI holds several languages. */
export function readSami(source: string): CueTrack[] {
  const classes = new Map<string, Map<number, string[]>>();
  let name = '';
  let line = 1;

  for (const block of withoutComments(source).split(/(?=<sync\b)/i)) {
    const sync = SYNC.exec(block);
    if (!sync && /^<sync\b/i.test(block)) throw new BadTimeError(line);
    line += block.split('\n').length - 1;
    if (!sync) continue;

    // Split on a pattern with one group, the parts alternate: markup, class, markup…
    const parts = block.slice(sync[0].length).split(PARAGRAPH);
    for (let index = 0; index < parts.length; index += 2) {
      const text = cueText(parts[index]?.replaceAll('\n', ' ') ?? '');
      if (index === 0 && parts.length > 1 && !text) continue;
      name = parts[index - 1]?.toLowerCase() || name;
      const moments = classes.get(name) ?? new Map<number, string[]>();
      const texts = moments.get(Number(sync[1])) ?? [];
      texts.push(text);
      classes.set(name, moments.set(Number(sync[1]), texts));
    }
  }

  const declared = new Map(
    [...source.toLowerCase().matchAll(/\.([\w-]+)\s*\{[^{}]*?\blang\s*:\s*(\w+)/g)].map(([, name, code]) => [
      name,
      code,
    ]),
  );
  return [...classes].map(([name, moments]) => ({
    // Authoring tools declare every class as Korean, so a telling name such as ENCC comes first.
    language: languageOfLabel(name.slice(0, 2)) ?? languageOfLabel(declared.get(name)),
    cues: toCues(moments),
  }));
}

/** Keeps their line breaks, so that lines are still counted rightly. An unclosed one ends at the next cue. */
const withoutComments = (source: string): string =>
  source.replace(/<!--(?:(?:(?!<!--)[^])*?-->|[^]*?(?=<sync\b|$))/gi, (comment) =>
    comment.replace(/[^\n]/g, ''),
  );

function toCues(moments: Map<number, string[]>): Cue[] {
  return [...moments]
    .sort(([a], [b]) => a - b)
    .map(([startMs, texts], index, all) => ({
      startMs,
      endMs: all[index + 1]?.[0] ?? startMs + LAST_CUE_MS,
      text: texts.filter(Boolean).join('\n'),
    }));
}
