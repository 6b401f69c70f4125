import type { Phrases } from './phrases';

export const browse = {} as const satisfies Phrases;
