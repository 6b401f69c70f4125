import { sortIntoEpisodes } from '@movietv/domain/catalog/episode-files';
import { episodesApi, type EditedEpisode } from '@movietv/domain/catalog/episodes-api';
import { MAX_EPISODES_AT_ONCE } from '@movietv/domain/catalog/limits';
import type { EditedTitle } from '@movietv/domain/catalog/titles-api';
import { ApiError } from '@movietv/domain/errors';
import { call } from '@/data/call';
import { findUpload } from '@/panels/uploads/upload-queue';
import type { PickedFile } from '@/platform/picked-file';
import { sendSubtitles, sendVideo } from '../videos/send-episode-files';
import { readSubtitles, usableFiles, type ReadSubtitles } from '../videos/subtitle-preview';

/** What one episode gets from a drop. */
export interface Addition {
  name: string;
  /** Missing until the episode exists. */
  episodeId?: string;
  video?: PickedFile;
  subtitles: ReadSubtitles[];
}

export interface DropPlan {
  additions: Addition[];
  /** The names of the videos that the title has already. */
  repeats: string[];
  leftovers: string[];
}

interface Candidate {
  name: string;
  file?: PickedFile;
  episode?: EditedEpisode;
}

/**
 * Dropping the same folder again, as after an interrupted upload, sends only what is missing.
 * Subtitles also pair with the videos that came in earlier drops.
 */
export async function planDrop({ fields, episodes }: EditedTitle, files: PickedFile[]): Promise<DropPlan> {
  const held = episodes.flatMap(heldVideo);
  const heldNames = new Set(held.map(({ name }) => name));
  const dropped = files.map((file): Candidate => ({ name: file.name.normalize(), file }));
  const repeats = dropped.map(({ name }) => name).filter((name) => heldNames.has(name));
  const sorted = sortIntoEpisodes([...held, ...dropped.filter(({ name }) => !heldNames.has(name))]);
  if (sorted.episodes.length - held.length > MAX_EPISODES_AT_ONCE) {
    throw new ApiError('too_many_episodes', { limit: MAX_EPISODES_AT_ONCE });
  }

  const vacant = new Set(episodes.filter((episode) => heldVideo(episode).length === 0));
  const isWholeFilm = fields.kind === 'movie' && sorted.episodes.length === 1;
  const additions: Addition[] = [];
  for (const { video, subtitles, name: fromFile } of sorted.episodes) {
    const name = video.episode?.name ?? (isWholeFilm ? fields.name : fromFile);
    const subtitleFiles = subtitles.flatMap(({ file }) => file.file ?? []);
    const settled = subtitleFiles.length === 0 || (repeats.includes(video.name) && hasSubtitleFiles(video));
    if (video.episode && settled) continue;
    const episode = video.episode ?? [...vacant].find((each) => each.name === name);
    if (episode) vacant.delete(episode);
    additions.push({
      name,
      episodeId: episode?.id,
      video: video.file,
      subtitles: await readSubtitles(subtitleFiles),
    });
  }
  return {
    additions,
    repeats,
    leftovers: sorted.leftovers.filter(({ episode }) => !episode).map(({ name }) => name),
  };
}

function heldVideo(episode: EditedEpisode): Candidate[] {
  const video = episode.video ?? episode.pendingVideo;
  const name =
    findUpload(episode.id)?.file.name.normalize() ?? (video?.failure ? undefined : video?.fileName);
  return name ? [{ name, episode }] : [];
}

const hasSubtitleFiles = ({ episode }: Candidate): boolean =>
  !!(episode?.video ?? episode?.pendingVideo)?.subtitleTracks.some(({ embedded }) => !embedded);

/** The videos go on uploading after this has returned. */
export async function carryOut(titleId: string, { additions }: DropPlan): Promise<void> {
  for (const { episodeId, video, subtitles } of additions) {
    if (episodeId && !video) await sendSubtitles(episodeId, usableFiles(subtitles));
  }
  const names = additions.filter(({ episodeId }) => !episodeId).map(({ name }) => name);
  const created =
    names.length > 0 ? await call(episodesApi.add, { params: { id: titleId }, body: { names } }) : [];
  for (const { episodeId = created.shift()?.id, video, subtitles } of additions) {
    if (episodeId && video) sendVideo(episodeId, video, usableFiles(subtitles));
  }
}
