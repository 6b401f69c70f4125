import type { chatErrors } from '@movietv/domain/chat/errors';
import type { Phrases } from './phrases';

export const chat = {} as const satisfies Phrases;

export const chatRefusals: Phrases<keyof typeof chatErrors> = {};
