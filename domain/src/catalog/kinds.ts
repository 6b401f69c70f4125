import { z } from 'zod';

export const titleKind = z.enum(['movie', 'series', 'entertainment', 'sports']);
export type TitleKind = z.output<typeof titleKind>;
