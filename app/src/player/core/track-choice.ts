import type { Track, Tracks } from './engine';
import type { PlayerState } from './state';

/** What the viewer last chose. Null is the video's own audio, or no subtitles. */
export type TrackChoice = Record<keyof Tracks, Track | null>;

/** The tracks of this video that come nearest to the choice: the same name, or else the same language. */
export function selectTracks(tracks: Tracks, choice: TrackChoice): PlayerState['selected'] {
  return {
    audio: Math.max(0, nearest(tracks.audio, choice.audio)),
    subtitles: nearest(tracks.subtitles, choice.subtitles),
  };
}

function nearest(tracks: Track[], wanted: Track | null): number {
  const spoken = tracks.filter((track) => track.language === wanted?.language);
  const best = spoken.find((track) => track.name === wanted?.name) ?? spoken[0];
  return best ? tracks.indexOf(best) : -1;
}
