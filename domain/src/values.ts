import { z } from 'zod';
import { characters } from './characters';

export const id = z.uuid().toLowerCase();

/** A `Date` on the server, and ISO 8601 text in JSON and in the app. */
export const timestamp = z.codec(z.iso.datetime(), z.date(), {
  decode: (text) => new Date(text),
  encode: (date) => date.toISOString(),
});

export const PAGE_SIZE = 30;

/** The `next` of the page before, or nothing for the first page. */
export const cursor = z.base64url().max(2000).optional();

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), next: z.string().nullable() });

/** `q` is what an editor types to narrow the list. */
export const listQuery = z.object({ q: characters(0, 200).default(''), cursor });
export type ListQuery = z.output<typeof listQuery>;

export interface Page<Item> {
  items: Item[];
  next: string | null;
}
