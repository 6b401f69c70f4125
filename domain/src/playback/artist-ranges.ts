export interface Moment {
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
  const places = new Map(episodes.map(({ id }, place) => [id, place]));
  const ordered = moments
    .map(({ episodeId, startSec, endSec }) => ({
      place: episodeId ? (places.get(episodeId) ?? -1) : 0,
      startSec,
      endSec,
    }))
    .sort((a, b) => a.place - b.place || a.startSec - b.startSec);

  const ranges: ArtistRange[] = [];
  for (const moment of ordered) {
    const episode = episodes[moment.place];
    if (!episode || moment.startSec >= episode.durationSec) continue;
    const endSec = Math.min(moment.endSec, episode.durationSec);
    const last = ranges.at(-1);
    if (last?.episodeId === episode.id && moment.startSec <= last.endSec)
      last.endSec = Math.max(last.endSec, endSec);
    else ranges.push({ episodeId: episode.id, startSec: moment.startSec, endSec });
  }
  return ranges;
}
