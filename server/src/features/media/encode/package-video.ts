import { ApiError } from '@movietv/domain/errors';
import type { Rung } from '@movietv/domain/media/video';
import type { Core } from '../../../infra/core';
import { audioName, rungName } from '../hls/files';
import { saveRenditions } from '../hls/renditions';
import { labelTrack } from '../hls/track-label';
import { storeImage } from '../images';
import type { Source } from '../source/inspect';
import { addSubtitleTracks } from '../subtitle-tracks';
import type { StoredAudioTrack, StoredRung } from '../tables';
import type { Attempt } from './attempt';
import { readEmbeddedSubtitles } from './embedded-subtitles';
import { ladderFor } from './ladder';
import { codecOf, measure } from './measure';
import { makeSheets, takeStill } from './pictures';
import { planPasses, workOf, type Pass } from './plan';
import { runPass } from './run-pass';
import { addToPackage } from './workspace';

/** Makes and stores a video's package. What a pass made plays at once, and a later attempt keeps it. */
export async function packageVideo(core: Core, attempt: Attempt, source: Source): Promise<void> {
  const passes = planPasses(source);
  const allWork = passes.reduce((work, pass) => work + workOf(pass, source), 0);
  const kept = new Set(attempt.video.rungs.map(rungName));
  let workDone = 0;
  for (const pass of passes) {
    const work = workOf(pass, source);
    const onProgress = (share: number): void => attempt.setProgress((workDone + share * work) / allWork);
    if (!pass.rungs.every((rung) => kept.has(rungName(rung)))) {
      await packagePass(core, attempt, source, pass, pass === passes[0], onProgress);
    }
    workDone += work;
  }
}

async function packagePass(
  core: Core,
  attempt: Attempt,
  source: Source,
  pass: Pass,
  isFirst: boolean,
  onProgress: (share: number) => void,
): Promise<void> {
  const [top] = ladderFor(source.size);
  const [largest = top] = pass.rungs;
  const [rungs, audioTracks, thumbnails, subtitles, still] = await addToPackage(
    core,
    attempt.video,
    async (cwd) => {
      const workspace = { cwd, signal: attempt.signal };
      await runPass(source, pass, workspace, onProgress);
      return Promise.all([
        Promise.all(pass.rungs.map((rung) => describeRung(cwd, rung, source))),
        describeSounds(cwd, pass),
        isFirst ? makeSheets(largest, source.seconds, workspace) : undefined,
        isFirst ? readEmbeddedSubtitles(source, workspace) : [],
        largest.quality === top.quality ? takeStill(top, workspace) : undefined,
      ]);
    },
  );

  const stillKey = still && (await storeImage(core, still));
  await attempt.save({ stillKey, thumbnails: JSON.stringify(thumbnails) }, async (db, video) => {
    await saveRenditions(db, core.storage, {
      ...video,
      durationSec: Math.max(1, Math.round(source.seconds)),
      rungs: [...video.rungs, ...rungs].sort((a, b) => a.quality - b.quality),
      audioTracks: [...video.audioTracks, ...audioTracks],
    });
    await addSubtitleTracks({ ...core, db }, video.key, subtitles);
  });
}

async function describeRung(folder: string, rung: Rung, source: Source): Promise<StoredRung> {
  const { seconds, rates } = await measure(folder, rungName(rung));
  if (seconds < source.seconds * 0.99 - 2) throw new ApiError('video_damaged');
  return { ...rung, ...rates, frameRate: source.frameRate, codec: await codecOf(folder, rungName(rung)) };
}

async function describeSounds(folder: string, { sounds }: Pass): Promise<StoredAudioTrack[]> {
  const tracks: StoredAudioTrack[] = [];
  for (const [position, { tags }] of sounds.entries()) {
    const { rates } = await measure(folder, audioName(position));
    tracks.push({ ...labelTrack({ name: tags.title, language: tags.language }, 'Audio', tracks), ...rates });
  }
  return tracks;
}
