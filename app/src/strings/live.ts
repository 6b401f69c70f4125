import type { liveErrors } from '@movietv/domain/live/errors';
import type { Phrases } from './phrases';

export const live = {} as const satisfies Phrases;

export const liveRefusals: Phrases<keyof typeof liveErrors> = {};
