import { z } from 'zod';
import { characters } from '../characters';
import { titleKind } from './kinds';
import { FILM_PRICES, NAME_LENGTH, SYNOPSIS_LENGTH, YEARS } from './limits';

export const year = z.int().min(YEARS.min).max(YEARS.max);
export const rating = z.number().min(0).max(10);

/** What an editor sets on a title, as it is stored. */
export const titleFields = z.object({
  kind: titleKind,
  name: z.string(),
  synopsis: z.string(),
  year: z.int(),
  rating: z.number().nullable(),
  posterKey: z.string().nullable(),
  externalId: z.string().nullable(),
  isNewRelease: z.boolean(),
  price: z.int().nullable(),
  discountEligible: z.boolean(),
  published: z.boolean(),
});
export type TitleFields = z.output<typeof titleFields>;
export type TitleField = keyof TitleFields;

/** zod would otherwise skip a rule that spans fields while any field is wrong. */
const when = ({ value }: { value: unknown }): boolean => typeof value === 'object' && value !== null;

/** The same fields, with the rules for saving them. */
export const validTitleFields = z
  .object({
    kind: titleKind,
    name: characters(1, NAME_LENGTH),
    synopsis: characters(0, SYNOPSIS_LENGTH, { multiline: true }).default(''),
    // A form holds null while the field is empty.
    year: year.nullable().pipe(year),
    rating: rating.nullable().default(null),
    posterKey: z.string().max(200).nullable().default(null).describe('Its present poster, or a new draft'),
    externalId: characters(1, 40).nullable().default(null),
    isNewRelease: z.boolean().default(false),
    price: z.int().min(FILM_PRICES.min).max(FILM_PRICES.max).nullable().default(null).describe('In won'),
    discountEligible: z.boolean().default(false),
    published: z.boolean().default(false),
  } satisfies Record<TitleField, z.ZodType>)
  .refine(({ isNewRelease, kind }) => !isNewRelease || kind === 'movie', {
    when,
    path: ['isNewRelease'],
    params: { code: 'new_release_not_movie' },
  })
  .refine(({ isNewRelease, price }) => !isNewRelease || price !== null, {
    when,
    path: ['price'],
    params: { code: 'price_required' },
  });

export type TypedTitleFields = z.input<typeof validTitleFields>;
