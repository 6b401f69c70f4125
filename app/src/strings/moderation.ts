import type { Phrases } from './phrases';

export const moderation = {} as const satisfies Phrases;
