import { readSpan, type Cue } from './cue';
import { cueText } from './cue-text';

const USUAL_FIELDS = 'layer,start,end,style,name,marginl,marginr,marginv,effect,text'.split(',');

export const isAss = (source: string): boolean => /^[ \t]*\[(script info|events)\]/im.test(source);

export function readAss(source: string): Cue[] {
  let fields = USUAL_FIELDS;
  return source.split('\n').flatMap((line, index) => {
    const [, kind = '', rest = ''] = /^\s*(format|dialogue):(.*)/i.exec(line) ?? [];
    const values = rest.split(',');
    if (kind.toLowerCase() !== 'dialogue') {
      const names = values.map((name) => name.trim().toLowerCase());
      if (names.includes('text')) fields = names;
      return [];
    }
    const span = readSpan(values[fields.indexOf('start')], values[fields.indexOf('end')], index + 1);
    return [{ ...span, text: cueText(toMarkup(values.slice(fields.indexOf('text')).join(','))) }];
  });
}

function toMarkup(text: string): string {
  let drawing = false;
  const parts = text.split(/(\{[^{}]*\})/).map((part, index) => {
    // After \p1 and until \p0, what looks like text is the outline of a shape.
    if (index % 2 === 0) return drawing ? '' : part.replaceAll('\\N', '\n').replace(/\\[nh]/g, ' ');
    const scale = /\\p(\d)/.exec(part)?.[1];
    if (scale) drawing = scale !== '0';
    return [...part.matchAll(/\\([biu])([01])(?!\d)/g)]
      .map(([, style, on]) => `<${on === '1' ? '' : '/'}${style}>`)
      .join('');
  });
  return parts.join('');
}
