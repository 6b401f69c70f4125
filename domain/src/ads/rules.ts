import { characters } from '../characters';

export const MAX_AD_SEC = 30;

/** An ad is first named after its file, so any file's name fits. */
export const adName = characters(1, 255);
