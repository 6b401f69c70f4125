import type { TrackPreview } from '@movietv/domain/catalog/subtitles-api';
import { decodeHTML } from 'entities';
import { labelTrack } from '../../media/hls/track-label';
import type { CueTrack } from '../../media/subtitles/cue';

const CUES_SHOWN = 3;

/** Enough of a track for an editor to see that it was read rightly. */
export function previewTrack({ language, cues }: CueTrack): TrackPreview {
  return {
    ...labelTrack({ language }, '', []),
    cueCount: cues.length,
    firstCues: cues.slice(0, CUES_SHOWN).map(({ startMs, text }) => ({
      startSec: startMs / 1000,
      text: decodeHTML(text.replace(/<[^>]*>/g, '')),
    })),
  };
}
