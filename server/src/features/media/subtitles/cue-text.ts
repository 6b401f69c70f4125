import { decodeHTML } from 'entities';

/** Only these are markup. Other angle brackets are text: Korean puts the names of works in them. */
const TAG =
  /<(\/?)(b|i|u|s|c|v|p|br|em|strong|font|span|div|ruby|rt|rp|sub|sup|lang|sync|body|sami|\d+:[\d:.]+)(?:[ ./][^<>]*)?>/gi;

/** ASS overrides, which SRT files borrow for placing a line. */
const OVERRIDE = /\{\\[^{}]*\}/g;

const KEPT = ['b', 'i', 'u'];

const escaped = (text: string): string =>
  decodeHTML(text).replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

/** Turns the loose HTML of subtitle files into WebVTT cue text, which is empty if nothing would be shown. */
export function cueText(source: string): string {
  const markup = source.replace(OVERRIDE, '').replace(/(?![\n\t])\p{Cc}/gu, '');
  const styles = new Set<string>();
  let text = '';
  let position = 0;

  // Styles are opened and closed around each run of words, so they nest however the source left them.
  function takeUpTo(end: number): void {
    text += escaped(markup.slice(position, end)).replace(/\S(?:[^\n]*\S)?/g, (words) =>
      [...styles].reduce((inner, style) => `<${style}>${inner}</${style}>`, words),
    );
  }

  for (const { 0: tag, 1: closing, 2: anyCase = '', index } of markup.matchAll(TAG)) {
    takeUpTo(index);
    position = index + tag.length;
    const name = anyCase.toLowerCase();
    if (name === 'br') text += '\n';
    else if (closing) styles.delete(name);
    else if (KEPT.includes(name)) styles.add(name);
  }
  takeUpTo(markup.length);

  const lines = text.split('\n').map((line) => line.replace(/\s+/g, ' ').trim());
  return lines.filter(Boolean).join('\n').normalize('NFC');
}
