import { subtitleErrors } from './subtitle-errors';

export const mediaErrors = { ...subtitleErrors } as const;
