import type { Phrases } from './phrases';

export const search = {} as const satisfies Phrases;
