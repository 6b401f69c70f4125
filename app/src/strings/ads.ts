import type { adsErrors } from '@movietv/domain/ads/errors';
import type { Phrases } from './phrases';

export const ads = {} as const satisfies Phrases;

export const adsRefusals: Phrases<keyof typeof adsErrors> = {};
