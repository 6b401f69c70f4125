import type { playbackErrors } from '@movietv/domain/playback/errors';
import type { Phrases } from './phrases';

export const playback = {} as const satisfies Phrases;

export const playbackRefusals: Phrases<keyof typeof playbackErrors> = {};
