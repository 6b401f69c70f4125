import type { mediaErrors } from '@movietv/domain/media/errors';
import type { Phrases } from './phrases';

export const media = {} as const satisfies Phrases;

export const mediaRefusals: Phrases<keyof typeof mediaErrors> = {};
