import { episodesApi } from '@movietv/domain/catalog/episodes-api';
import { call } from '@/data/call';
import { queryClient } from '@/data/query-client';
import { usableFiles } from '../videos/read-subtitles';
import { sendSubtitles, sendVideo } from '../videos/send-episode-files';
import type { DropPlan } from './plan-drop';

/** The videos go on uploading after this has returned. */
export async function carryOut(titleId: string, { additions }: DropPlan): Promise<void> {
  for (const { episodeId, video, subtitles } of additions) {
    if (episodeId && !video) await sendSubtitles(episodeId, usableFiles(subtitles));
  }
  const episodes = additions.flatMap(({ episodeId, name, number }) => (episodeId ? [] : { name, number }));
  const created =
    episodes.length > 0 ? await call(episodesApi.add, { params: { id: titleId }, body: { episodes } }) : [];
  for (const { episodeId, slot, video, subtitles } of additions) {
    const id = episodeId ?? created.shift()?.id;
    if (id && video) sendVideo(id, slot, video, usableFiles(subtitles));
  }
  await queryClient.invalidateQueries();
}
