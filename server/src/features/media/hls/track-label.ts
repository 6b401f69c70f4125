import type { Track } from '@movietv/domain/media/video';

const MAX_NAME_LENGTH = 60;

/** What a file or an editor says of a track. Either may be anything at all. */
export interface TrackHints {
  name?: string | null;
  language?: string | null;
}

/** A name and language that are safe inside a playlist, the name differing from those of `others`. */
export function labelTrack(hints: TrackHints, fallbackName: string, others: Track[]): Track {
  const language = canonicalLanguage(hints.language);
  const wanted = quotable(hints.name ?? '') || (language && ownName(language)) || fallbackName;
  const taken = new Set(others.map((other) => other.name));
  let name = wanted;
  for (let copy = 2; taken.has(name); copy++) name = `${wanted} ${copy}`;
  return { name, language };
}

/** Containers say `kor` or `ger`, where players expect `ko` and `de`. */
function canonicalLanguage(tag: string | null | undefined): string | null {
  try {
    const [language = 'und'] = Intl.getCanonicalLocales(tag ?? []);
    return language === 'und' ? null : language;
  } catch {
    return null;
  }
}

function ownName(language: string): string | undefined {
  const name = new Intl.DisplayNames([language, 'en'], { type: 'language', fallback: 'none' }).of(language);
  return name?.replace(/^./u, (first) => first.toLocaleUpperCase(language));
}

/** A playlist's quoted strings have no escapes, and `{$name}` in one would be read as a variable. */
function quotable(text: string): string {
  const plain = text
    .normalize()
    .replaceAll('"', "'")
    .replaceAll('{$', '{ $')
    .replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ');
  return [...plain.trim()].slice(0, MAX_NAME_LENGTH).join('').trim();
}
