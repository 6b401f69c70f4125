/** Of a title and of an episode, in characters. */
export const NAME_LENGTH = 200;
