import { cleanText } from '@movietv/domain/characters';
import { ApiError } from '@movietv/domain/errors';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** `20270107210000 +0900`. The end may be left off, and some tools add ISO 8601's separators. */
const TIME =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:[T ]?(\d\d)(?::?(\d\d)(?::?(\d\d)(?:\.\d+)?)?)?)?\s*(?:(?:UTC|GMT)?([+-]\d\d(?::?\d\d)?)|(Z|UTC|GMT|BST|KST|JST))?$/;

const NAMED_OFFSETS: Record<string, string> = { BST: '+01', KST: '+09', JST: '+09' };

/** A time that names no zone is in UTC, as XMLTV defines it. */
export function readTime(written: string): { time: Date; zoned: boolean } {
  const [, year, month, day, hour = '00', minute = '00', second = '00', offset, zone = ''] =
    TIME.exec(written.trim().toUpperCase()) ?? [];
  const time = parseISO(
    `${year}-${month}-${day}T${hour}:${minute}:${second}${offset ?? NAMED_OFFSETS[zone] ?? 'Z'}`,
  );
  if (!isValid(time)) throw new ApiError('guide_bad_time', { value: cleanText(written.slice(0, 40)) });
  return { time, zoned: Boolean(offset ?? zone) };
}
