import { HOUR_SEC } from '../time';

/** For a last programme that states no end. */
const ASSUMED_LENGTH_MS = HOUR_SEC * 1000;

interface Listing {
  startsAt: Date;
  endsAt?: Date;
}

/**
 * Puts listings in order, each with an end and none overlapping. A programme ends when the next one
 * starts, at the latest, and of two that start together the one listed later is the correction.
 */
export function toSchedule<Item extends Listing>(listings: Item[]): (Item & Required<Listing>)[] {
  const byStart = new Map(listings.map((listing) => [+listing.startsAt, listing]));
  const ordered = [...byStart.values()].sort((a, b) => +a.startsAt - +b.startsAt);
  return ordered.map((listing, index) => {
    const { startsAt, endsAt } = listing;
    const stated = endsAt && endsAt > startsAt ? +endsAt : Infinity;
    const end = Math.min(stated, ordered[index + 1]?.startsAt.getTime() ?? Infinity);
    return { ...listing, endsAt: new Date(end === Infinity ? +startsAt + ASSUMED_LENGTH_MS : end) };
  });
}
