import type { TitleDetail } from '@movietv/domain/browse/api';
import { notFound } from '@movietv/domain/errors';
import { imageUrl } from '@movietv/domain/media/image-address';
import type { Database } from '../../infra/database';
import type { Viewer } from '../../infra/http/viewer';
import { selectEpisodeCards, toEpisodeCard } from '../library/episode-cards';
import { listArtists } from './artists';
import { listSimilar } from './similar-titles';
import { findTitleSummary } from './title-summary';

export async function readTitle(
  db: Database,
  viewer: Viewer,
  titleId: string,
  now: Date,
): Promise<TitleDetail> {
  const title = await findTitleSummary(db, viewer, titleId, now);
  if (!title) throw notFound();
  const [episodes, stills, artists, similar] = await Promise.all([
    selectEpisodeCards(db, viewer.id).where('episodes.titleId', '=', titleId).orderBy('number').execute(),
    db.selectFrom('stills').where('titleId', '=', titleId).select('imageKey').orderBy('position').execute(),
    listArtists(db, titleId),
    listSimilar(db, viewer, title),
  ]);
  const stillUrls = stills.map(({ imageKey }) => imageUrl(imageKey));
  return { ...title, episodes: episodes.map(toEpisodeCard), stillUrls, artists, similar };
}
