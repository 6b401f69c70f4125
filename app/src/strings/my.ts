import type { Phrases } from './phrases';

export const my = {} as const satisfies Phrases;
