import { ApiError } from '@movietv/domain/errors';
import { audioName, headerFile, playlistFile, rungName } from '../hls/files';
import { saveRenditions } from '../hls/renditions';
import { labelTrack } from '../hls/track-label';
import type { StoredAudioTrack, StoredRung } from '../tables';
import { codecOf, measure, type Measured } from './measure';
import type { Packaging } from './package-video';
import type { Pass } from './plan';

/** Stores what a pass made and lists it in the master playlist, from when on it plays. */
export async function publishPass(
  { core, attempt, source, workspace }: Packaging,
  pass: Pass,
): Promise<void> {
  async function store(rendition: string): Promise<Measured> {
    const measured = await measure(workspace.cwd, rendition);
    const segments = measured.segments.map(({ file }) => file);
    await workspace.store([headerFile(rendition), ...segments, playlistFile(rendition)]);
    return measured;
  }

  const rungs: StoredRung[] = [];
  for (const rung of pass.rungs) {
    const { seconds, rates } = await store(rungName(rung));
    // ffmpeg skips what it cannot decode, and still succeeds.
    if (seconds < source.seconds * 0.99 - 2) throw new ApiError('video_damaged');
    const codec = await codecOf(workspace.cwd, rungName(rung));
    rungs.push({ ...rung, ...rates, codec, frameRate: source.frameRate });
  }

  const audioTracks: StoredAudioTrack[] = [];
  for (const [position, { tags }] of pass.sounds.entries()) {
    const label = labelTrack({ name: tags.title, language: tags.language }, 'Audio', audioTracks);
    audioTracks.push({ ...label, ...(await store(audioName(position))).rates });
  }

  await attempt.save({}, (transaction, video) => {
    const others = video.rungs.filter((other) => rungs.every(({ quality }) => quality !== other.quality));
    return saveRenditions(transaction, core.storage, {
      ...video,
      ...(audioTracks.length > 0 && { audioTracks }),
      durationSec: Math.round(source.seconds),
      rungs: [...others, ...rungs].sort((a, b) => a.quality - b.quality),
    });
  });
}
