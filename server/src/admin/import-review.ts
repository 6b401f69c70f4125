import { cleanText } from '@movietv/domain/characters';
import { previewTrack } from '../features/catalog/episodes/preview-track';
import type { FoundTitle, FoundTrack } from './import-files';

/** What an operator should know before anything is saved, as lines. */
export function reviewOf({ leftovers, episodes }: FoundTitle): string[] {
  return [
    ...leftovers.map((name) => `Left out ${name}: it is neither a video nor the subtitles of one.`),
    ...episodes.flatMap(({ subtitles }) => subtitles).flatMap(describeTrack),
  ];
}

function describeTrack(track: FoundTrack): string[] {
  const { name, cueCount, firstCues } = previewTrack(track);
  return [
    `${track.fileName}: ${name || 'unknown language'}, ${cueCount} ${cueCount === 1 ? 'cue' : 'cues'}`,
    ...firstCues.map(({ text }) => `  ${cleanText(text)}`),
  ];
}
