import { ApiError } from '@movietv/domain/errors';
import { Parser } from 'htmlparser2';
import { guideText } from './guide-text';

const MAX_DEPTH = 64;
const MAX_NAMES = 20;
const MAX_NAME_LENGTH = 500;

const NAMING_ELEMENTS = { channel: 'display-name', programme: 'title' };

export interface Name {
  language: string;
  text: string;
}

/** A `<channel>` with its display names, or a `<programme>` with its titles. */
export interface Entry {
  kind: keyof typeof NAMING_ELEMENTS;
  attributes: Partial<Record<string, string>>;
  names: Name[];
}

/** Reads leniently, since published guides often have a bare `&`, and expands no entity that a file defines. */
export async function forEachEntry(file: Buffer, visit: (entry: Entry) => void): Promise<void> {
  let root: 'open' | 'closed' | undefined;
  let depth = 0;
  let entry: Entry | undefined;
  let name: Name | undefined;

  const parser = new Parser(
    {
      onopentag(tag, attributes) {
        if (++depth > MAX_DEPTH || (!root && tag !== 'tv')) throw new ApiError('guide_not_xmltv');
        if (tag === 'tv') root = 'open';
        if (tag === 'channel' || tag === 'programme') entry = { kind: tag, attributes, names: [] };
        if (entry && tag === NAMING_ELEMENTS[entry.kind] && entry.names.length < MAX_NAMES) {
          name = { language: attributes.lang?.trim().toLowerCase() ?? '', text: '' };
          entry.names.push(name);
        }
      },
      ontext(text) {
        if (name) name.text = (name.text + text).slice(0, MAX_NAME_LENGTH);
      },
      onclosetag(tag) {
        depth--;
        if (tag === 'tv') root = 'closed';
        if (entry && tag === NAMING_ELEMENTS[entry.kind]) name = undefined;
        if (tag !== entry?.kind) return;
        visit(entry);
        entry = undefined;
      },
    },
    { xmlMode: true },
  );
  // The parser is never ended, as that would close whatever a broken download left open.
  for await (const piece of guideText(file)) parser.write(piece);
  if (root !== 'closed') throw new ApiError(root ? 'guide_cut_short' : 'guide_not_xmltv');
}
