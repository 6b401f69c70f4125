import { episodesApi, type VideoSlot } from '@movietv/domain/catalog/episodes-api';
import { subtitlesApi } from '@movietv/domain/catalog/subtitles-api';
import { call } from '@/data/call';
import { callWithFile } from '@/panels/uploads/call-with-file';
import { findUpload, startUpload } from '@/panels/uploads/upload-queue';
import type { PickedFile } from '@/platform/picked-file';
import { replacing } from './replacing';

/** Subtitles are stored with a video, so they wait here for as long as theirs is uploading. */
const followers = new WeakMap<PickedFile, PickedFile[]>();

/** So that trying again after a failure adds nothing twice. */
const saved = new WeakSet<PickedFile>();

export function sendVideo(
  episodeId: string,
  slot: VideoSlot | undefined,
  video: PickedFile,
  subtitles: PickedFile[] = [],
): void {
  followers.set(video, subtitles);
  const attach = replacing(slot, (body) => call(episodesApi.setVideo, { params: { id: episodeId }, body }));
  startUpload(episodeId, video, async (uploadId) => {
    if (!saved.has(video)) await attach(uploadId);
    saved.add(video);
    await saveSubtitles(episodeId, subtitles);
  });
}

function waitingSubtitles(episodeId: string): PickedFile[] | undefined {
  const video = findUpload(episodeId)?.file;
  return video && !saved.has(video) ? followers.get(video) : undefined;
}

export const hasWaitingSubtitles = (episodeId: string): boolean => !!waitingSubtitles(episodeId)?.length;

export async function sendSubtitles(episodeId: string, files: PickedFile[]): Promise<void> {
  const waiting = waitingSubtitles(episodeId);
  if (waiting) waiting.push(...files);
  else await saveSubtitles(episodeId, files);
}

async function saveSubtitles(episodeId: string, files: PickedFile[]): Promise<void> {
  for (const file of files) {
    if (saved.has(file)) continue;
    await callWithFile(subtitlesApi.add, { params: { id: episodeId }, query: { fileName: file.name }, file });
    saved.add(file);
  }
}
