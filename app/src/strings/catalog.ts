import type { catalogErrors } from '@movietv/domain/catalog/errors';
import type { Phrases } from './phrases';

export const catalog = {} as const satisfies Phrases;

export const catalogRefusals: Phrases<keyof typeof catalogErrors> = {};
