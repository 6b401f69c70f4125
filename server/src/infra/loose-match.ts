import { sql, type Expression, type RawBuilder } from 'kysely';

/** SQL: a name without its letter case, spaces and hyphens. */
export const loosely = (name: Expression<string | null> | string): RawBuilder<string> =>
  sql`translate(lower(coalesce(${name}::text, '')), ' -', '')`;

export const looselyHolds = (name: Expression<string | null>, typed: string): RawBuilder<boolean> =>
  sql`strpos(${loosely(name)}, ${loosely(typed)}) > 0`;
