import { randomUUID } from 'node:crypto';
import { notFound } from '@movietv/domain/errors';
import type { SubtitleTrack } from '@movietv/domain/media/video';
import type { Core } from '../../infra/core';
import { inTransaction } from '../../infra/database';
import { enqueue } from '../../infra/jobs';
import { removeFiles } from '../../infra/storage/remove-files';
import { lockVideo } from './find-videos';
import { cuesFile, playlistFile, subtitleName, videoFile } from './hls/files';
import { saveRenditions } from './hls/renditions';
import { labelTrack, type TrackHints } from './hls/track-label';
import type { Cue } from './subtitles/cue';
import { toWebVtt } from './subtitles/write-web-vtt';

/** `db` may be a transaction, which the change then joins. */
type Needs = Pick<Core, 'db' | 'storage'>;

export interface NewSubtitleTrack extends TrackHints {
  cues: Cue[];
  embedded?: boolean;
}

type TrackFile = TrackHints & Pick<SubtitleTrack, 'cueCount' | 'embedded'> & { webVtt: Buffer };

/** Adds what `readSubtitles` gave to a video, whether or not it has been encoded yet. */
export function addSubtitleTracks(needs: Needs, key: string, tracks: NewSubtitleTrack[]): Promise<void> {
  const files = tracks.map(({ cues, embedded = false, ...hints }) => ({
    ...hints,
    embedded,
    cueCount: cues.length,
    webVtt: Buffer.from(toWebVtt(cues)),
  }));
  return addFiles(needs, key, files);
}

function addFiles({ db, storage }: Needs, key: string, files: TrackFile[]): Promise<void> {
  return inTransaction(db, async (transaction) => {
    const video = await lockVideo(transaction, key);
    for (const { webVtt, cueCount, embedded, ...hints } of files) {
      const label = labelTrack(hints, 'Subtitles', video.subtitleTracks);
      const track = { id: randomUUID(), ...label, cueCount, embedded };
      await storage.put(videoFile(key, cuesFile(subtitleName(track))), webVtt);
      video.subtitleTracks.push(track);
    }
    await saveRenditions(transaction, storage, video);
  });
}

export function removeSubtitleTrack({ db, storage }: Needs, key: string, id: string): Promise<void> {
  return inTransaction(db, async (transaction) => {
    const video = await lockVideo(transaction, key);
    const subtitleTracks = video.subtitleTracks.filter((track) => track.id !== id);
    if (subtitleTracks.length === video.subtitleTracks.length) throw notFound();
    await saveRenditions(transaction, storage, { ...video, subtitleTracks });
    const keys = [cuesFile, playlistFile].map((file) => videoFile(key, file(subtitleName({ id }))));
    await enqueue(transaction, removeFiles, { keys });
  });
}

/** Gives a video the uploaded tracks of the one that it replaces, but for languages uploaded to it anew. */
export function carrySubtitlesOver({ db, storage }: Needs, oldKey: string, newKey: string): Promise<void> {
  return inTransaction(db, async (transaction) => {
    const uploadedTo = async (key: string): Promise<SubtitleTrack[]> =>
      (await lockVideo(transaction, key)).subtitleTracks.filter(({ embedded }) => !embedded);
    const renewed = new Set((await uploadedTo(newKey)).map(({ language }) => language));
    const files: TrackFile[] = [];
    for (const track of await uploadedTo(oldKey)) {
      if (renewed.has(track.language)) continue;
      const webVtt = await storage.read(videoFile(oldKey, cuesFile(subtitleName(track))));
      if (webVtt) files.push({ ...track, webVtt });
    }
    await addFiles({ db: transaction, storage }, newKey, files);
  });
}
