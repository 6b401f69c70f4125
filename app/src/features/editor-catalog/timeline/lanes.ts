import type { MarkedEpisode } from '@movietv/domain/catalog/episodes-api';
import type { Moment } from '@movietv/domain/catalog/moments-api';
import { overlap, type Span } from '@movietv/domain/catalog/spans';
import { t } from 'i18next';
import { colorOfName, colors } from '@/ui/tokens';

export interface Lane {
  label: string;
  color: string;
  bars: (Span & { doubled?: boolean })[];
}

/** Two artists often share a scene, but an artist who overlaps themselves is probably a slip. */
export function overlapsOf(moment: Moment, moments: Moment[]): { own?: Moment; others: string[] } {
  const overlapping = moments.filter((other) => other.id !== moment.id && overlap(moment, other));
  const names = new Set(overlapping.map(({ artistName }) => artistName));
  names.delete(moment.artistName);
  return { own: overlapping.find(({ artistName }) => artistName === moment.artistName), others: [...names] };
}

/** One lane for the intro and the credits, and one for each artist. */
export function lanesOf({ intro, creditsStartSec, moments }: MarkedEpisode, durationSec: number): Lane[] {
  const credits = creditsStartSec === null ? null : { startSec: creditsStartSec, endSec: durationSec };
  const artists = [...new Set(moments.map(({ artistName }) => artistName))];
  return [
    {
      label: t('timeline.introAndCredits'),
      color: colors.muted,
      bars: [intro, credits].filter((bar) => bar !== null),
    },
    ...artists.map((name) => ({
      label: name,
      color: colorOfName(name),
      bars: moments
        .filter(({ artistName }) => artistName === name)
        .map((moment, _, theirs) => ({ ...moment, doubled: !!overlapsOf(moment, theirs).own })),
    })),
  ];
}
