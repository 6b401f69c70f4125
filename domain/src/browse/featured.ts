import type { TitleCard } from '../library/title-card';

const MAX_RATING = 10;

/** A poster outweighs any rating, because the featured title is mostly picture. */
const appeal = ({ posterUrl, rating }: TitleCard): number => (posterUrl ? MAX_RATING + 1 : 0) + (rating ?? 0);

/** The best rated of the titles in Home's rows. Of equals, the one that comes first. */
export const pickFeatured = (titles: TitleCard[]): TitleCard | undefined =>
  [...titles].sort((a, b) => appeal(b) - appeal(a))[0];
