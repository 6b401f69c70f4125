/** Of a title and of an episode, in characters. */
export const NAME_LENGTH = 200;
export const SYNOPSIS_LENGTH = 4000;
export const ARTIST_NAME_LENGTH = 60;

export const YEARS = { min: 1888, max: 2100 };
export const FILM_PRICES = { min: 100, max: 1_000_000 };

export const MAX_EPISODE_NUMBER = 99_999;
export const MAX_EPISODES = 10_000;
export const MAX_EPISODES_AT_ONCE = 500;
export const MAX_STILLS = 50;
