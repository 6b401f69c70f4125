import { z } from 'zod';
import { ApiError, isApiError } from './errors';

/** Goes with every change that could undo another editor's. */
export const was = z
  .record(z.string(), z.unknown())
  .default({})
  .describe('The fields as the editor read them. One that is left out was empty');
export type Was = z.output<typeof was>;

const same = (a: unknown, b: unknown): boolean =>
  a && b && typeof a === 'object'
    ? Object.entries(a).every(([key, value]) => value === (b as Was)[key])
    : a === b;

const conflict = (theirs: Was): ApiError => new ApiError('edit_conflict', { theirs });

/** Refuses if any of `fields` is no longer as the editor read it. The row must be locked. */
export function requireUnchanged(present: Was, was: Was, fields = Object.keys(present)): void {
  if (fields.some((field) => !same(present[field], was[field] ?? null))) throw conflict(present);
}

/**
 * Lays what an editor changed over what is stored, so that changes to different fields both stand.
 * It refuses where both changed one field, or where the two changes together would break `rules`.
 */
export function mergeEdit<Fields extends Was>(
  present: Fields,
  edit: NoInfer<Partial<Fields>> & { was: Was },
  rules?: z.ZodType,
): Fields {
  const changed = Object.keys(present).filter(
    (field) => ![undefined, edit.was[field], present[field]].some((value) => same(edit[field], value)),
  );
  requireUnchanged(present, edit.was, changed);
  const merged = { ...present, ...Object.fromEntries(changed.map((field) => [field, edit[field]])) };
  if (rules?.safeParse(merged).error) throw conflict(present);
  return merged;
}

/** What another editor saved, if that is why a change was refused. Sent back as `was`, it is replaced. */
export const theirsOf = (error: unknown): Was | undefined =>
  isApiError(error, 'edit_conflict') ? was.parse(error.details.theirs) : undefined;
