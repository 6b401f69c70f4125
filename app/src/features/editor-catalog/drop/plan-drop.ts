import { numberEpisodes } from '@movietv/domain/catalog/episode-numbers';
import type { EditedEpisode, VideoSlot } from '@movietv/domain/catalog/episodes-api';
import type { TitleKind } from '@movietv/domain/catalog/kinds';
import { MAX_EPISODES_AT_ONCE } from '@movietv/domain/catalog/limits';
import { matchDrop, type Drop, type HeldEpisode } from '@movietv/domain/catalog/match-drop';
import type { EditedTitle } from '@movietv/domain/catalog/titles-api';
import { ApiError } from '@movietv/domain/errors';
import { findUpload } from '@/panels/uploads/upload-queue';
import type { PickedFile } from '@/platform/picked-file';
import { readSubtitles, type ReadSubtitles } from '../videos/read-subtitles';
import { hasWaitingSubtitles } from '../videos/send-episode-files';

type Matched = Drop<PickedFile, ReadSubtitles>;

export interface DropPlan extends Matched {
  kind?: TitleKind;
  /** `slot` is that of an episode that the title has already. */
  additions: (Matched['additions'][number] & { slot?: VideoSlot })[];
}

/** What the files would become, with their subtitles read by the server. Nothing is saved yet. */
export async function planDrop({ fields, episodes }: EditedTitle, files: PickedFile[]): Promise<DropPlan> {
  const drop = matchDrop({ ...fields, episodes: episodes.map(toHeld) }, files);
  if (drop.additions.length > MAX_EPISODES_AT_ONCE)
    throw new ApiError('too_many_episodes', { limit: MAX_EPISODES_AT_ONCE });
  const additions: DropPlan['additions'] = [];
  const created = numberEpisodes(
    drop.additions.filter(({ episodeId }) => !episodeId),
    episodes.map(({ number }) => number),
  );
  for (const addition of drop.additions) {
    const slot = episodes.find(({ id }) => id === addition.episodeId);
    const subtitles = await readSubtitles(addition.subtitles);
    additions.push({ ...addition, number: (slot ?? created.shift())?.number, slot, subtitles });
  }
  return { ...drop, kind: fields.kind, additions };
}

function toHeld({ id, name, video, pendingVideo }: EditedEpisode): HeldEpisode {
  const sound = [video, pendingVideo].find((each) => each && !each.failure);
  return {
    id,
    name,
    videoName: findUpload(id)?.file.name ?? sound?.fileName,
    hasSubtitleFiles: sound?.subtitleTracks.some(({ embedded }) => !embedded) ?? hasWaitingSubtitles(id),
  };
}
