import { characters } from '../characters';

export const MAX_AD_SEC = 30;

/** An ad is first named after its file, so any file's name fits. */
const AD_NAME_LENGTH = 255;

export const adName = characters(1, AD_NAME_LENGTH);
