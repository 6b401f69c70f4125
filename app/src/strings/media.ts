import type { mediaErrors } from '@movietv/domain/media/errors';
import type { Phrases } from './phrases';
import { subtitleRefusals } from './subtitles';

export const media = {} as const satisfies Phrases;

export const mediaRefusals: Phrases<keyof typeof mediaErrors> = { ...subtitleRefusals };
