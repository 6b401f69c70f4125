import type { Phrases } from './phrases';

export const player = {} as const satisfies Phrases;
