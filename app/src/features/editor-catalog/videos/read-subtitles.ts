import { subtitlesApi, type TrackPreview } from '@movietv/domain/catalog/subtitles-api';
import { isApiError } from '@movietv/domain/errors';
import { callWithFile } from '@/panels/uploads/call-with-file';
import type { PickedFile } from '@/platform/picked-file';

/** A subtitle file that the server has read but not saved: its tracks, or why it has none. */
export interface ReadSubtitles {
  file: PickedFile;
  tracks: TrackPreview[];
  refusal?: unknown;
}

export const readSubtitles = (files: PickedFile[]): Promise<ReadSubtitles[]> =>
  Promise.all(
    files.map(async (file) => {
      try {
        return {
          file,
          tracks: await callWithFile(subtitlesApi.preview, { query: { fileName: file.name }, file }),
        };
      } catch (refusal) {
        if (!isApiError(refusal, ...subtitlesApi.preview.errors)) throw refusal;
        return { file, tracks: [], refusal };
      }
    }),
  );

export const usableFiles = (read: ReadSubtitles[]): PickedFile[] =>
  read.filter(({ refusal }) => !refusal).map(({ file }) => file);
