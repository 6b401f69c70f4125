interface Moment {
  episodeId: string | null;
  startSec: number;
  endSec: number;
}

interface Episode {
  id: string;
  /** 0 while it has no video. */
  durationSec: number;
}

export interface ArtistRange extends Moment {
  episodeId: string;
}

/**
 * What artist play shows: by episode, then by start time, with moments that overlap or touch joined.
 * `episodes` are all of the title's, in order. A moment with no episode belongs to the first.
 */
export function artistRanges(moments: Moment[], episodes: Episode[]): ArtistRange[] {
  const byStart = [...moments].sort((a, b) => a.startSec - b.startSec);
  return episodes.flatMap(({ id: episodeId, durationSec }) => {
    const ranges: ArtistRange[] = [];
    for (const moment of byStart) {
      if ((moment.episodeId ?? episodes[0]?.id) !== episodeId || moment.startSec >= durationSec) continue;
      const endSec = Math.min(moment.endSec, durationSec);
      const last = ranges.at(-1);
      if (last && moment.startSec <= last.endSec) last.endSec = Math.max(last.endSec, endSec);
      else ranges.push({ episodeId, startSec: moment.startSec, endSec });
    }
    return ranges;
  });
}
