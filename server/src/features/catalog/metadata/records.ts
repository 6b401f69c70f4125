import { readFile } from 'node:fs/promises';
import type { MetadataMatch } from '@movietv/domain/catalog/metadata-api';
import { rating, year } from '@movietv/domain/catalog/title-fields';
import { cleanText } from '@movietv/domain/characters';
import { spell } from '@movietv/domain/search/spelling';
import { z } from 'zod';

const MAX_MATCHES = 10;

export interface MetadataRecord extends MetadataMatch {
  /** An address, or the name of a file in the `posters` folder beside the records. */
  poster: string | null;
  comparableName: string;
}

/** The format writes "N/A" for whatever it does not know. */
const known = z
  .union([z.string(), z.number()])
  .transform((value) => String(value).trim())
  .refine((text) => !/^(n\/a)?$/i.test(text));
const maybe = known.nullable().catch(null);

const entry = z.object({
  Title: known,
  imdbID: known,
  Type: maybe,
  Year: maybe,
  Plot: maybe,
  Poster: maybe,
  imdbRating: maybe,
  Response: maybe.refine((response) => response?.toLowerCase() !== 'false'),
});
type Entry = z.output<typeof entry>;

const comparable = (text: string): string => spell(text).jamo;

/** Entries that describe no title, such as a `Response` of "False", are left out. */
export async function readRecords(file: string): Promise<MetadataRecord[]> {
  return (await readEntries(file)).flatMap((each) => entry.safeParse(each).data ?? []).map(toRecord);
}

async function readEntries(file: string): Promise<unknown[]> {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file));
    return z.array(z.unknown()).parse(JSON.parse(text));
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
    throw new Error(`The metadata file ${file} must be a JSON array of records, in UTF-8. ${reason}`, {
      cause,
    });
  }
}

/** A series gives its run as its year, as in "2019–2023", which tells it where there is no `Type`. */
function kindOf({ Type, Year }: Entry): MetadataMatch['kind'] {
  const type = Type?.toLowerCase();
  if (type === 'movie' || type === 'series') return type;
  return /^\d{4}\s*[–—~-]/.test(Year ?? '') ? 'series' : null;
}

function toRecord(entry: Entry): MetadataRecord {
  const { Title, imdbID, Year, Plot, Poster, imdbRating } = entry;
  return {
    externalId: imdbID,
    name: cleanText(Title),
    comparableName: comparable(Title),
    kind: kindOf(entry),
    year: year.safeParse(parseInt(Year ?? '')).data ?? null,
    synopsis: Plot,
    rating: rating.safeParse(parseFloat(imdbRating?.replace(',', '.') ?? '')).data ?? null,
    poster: Poster,
    hasPoster: Poster !== null,
  };
}

/** An id may come inside a pasted link. Of the names that hold the text, the shortest is the closest. */
export function matchRecords(records: MetadataRecord[], typed: string): MetadataRecord[] {
  const text = comparable(typed);
  if (text === '') return [];
  const id = /tt\d+/.exec(text)?.[0] ?? text;
  return records
    .filter(
      ({ externalId, comparableName }) => externalId.toLowerCase() === id || comparableName.includes(text),
    )
    .sort((a, b) => a.comparableName.length - b.comparableName.length)
    .slice(0, MAX_MATCHES);
}
