import type { clipsErrors } from '@movietv/domain/clips/errors';
import type { Phrases } from './phrases';

export const clips = {} as const satisfies Phrases;

export const clipsRefusals: Phrases<keyof typeof clipsErrors> = {};
