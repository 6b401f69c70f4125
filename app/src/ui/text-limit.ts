import { createContext, use } from 'react';
import { useFontScale } from './font-scale';

export const FULL_SCALE = 2;

/** For what cannot scroll and must leave room for something else, as controls must for their picture. */
export const TIGHT_SCALE = 1.35;

/** How many times its size large text may grow here. */
export const TextLimit = createContext(FULL_SCALE);

/** How much text has grown here. */
export const useTextScale = (): number => Math.min(useFontScale(), use(TextLimit));
