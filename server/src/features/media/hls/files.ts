import type { Rung, SubtitleTrack } from '@movietv/domain/media/video';

/**
 * A video's package is one flat folder. A rendition named `720p` is the playlist `720p.m3u8`,
 * the header `720p-init.mp4` and the segments `720p-0.m4s`, `720p-1.m4s` and so on.
 */
export const videoFolder = (key: string): string => `videos/${key}`;
export const videoFile = (key: string, file: string): string => `${videoFolder(key)}/${file}`;

/** Once a video is ready, this is the only one of its files whose content changes. */
export const MASTER_FILE = 'master.m3u8';

export const rungName = ({ quality }: Rung): string => `${quality}p`;
export const audioName = (position: number): string => `audio${position}`;
export const subtitleName = ({ id }: Pick<SubtitleTrack, 'id'>): string => `subtitles-${id}`;

export const playlistFile = (rendition: string): string => `${rendition}.m3u8`;
export const headerFile = (rendition: string): string => `${rendition}-init.mp4`;
export const cuesFile = (rendition: string): string => `${rendition}.vtt`;

/** What a player reads to show the opening frame: it starts on the first rung, with the first audio. */
export function openingFiles(rungs: Rung[], hasAudio: boolean): string[] {
  const renditions = [...rungs.slice(0, 1).map(rungName), ...(hasAudio ? [audioName(0)] : [])];
  const firstSegments = renditions.map((rendition) => `${rendition}-0.m4s`);
  return [MASTER_FILE, ...renditions.map(playlistFile), ...firstSegments, ...renditions.map(headerFile)];
}
