import type { Result } from '@movietv/domain/endpoint';
import type { libraryApi } from '@movietv/domain/library/api';
import type { TitleCard } from '@movietv/domain/library/title-card';
import type { Page } from '@movietv/domain/values';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../infra/database';
import type { Viewer } from '../../infra/http/viewer';
import { byTime, mapPage, readPage } from '../../infra/paging';
import { selectEpisodeCards, toEpisodeCard } from './episode-cards';
import { selectTitleCards, toTitleCard } from './title-cards';
import { selectWatchedTitles } from './watched-titles';

export async function listLiked(db: Database, viewer: Viewer, cursor?: string): Promise<Page<TitleCard>> {
  const liked = selectTitleCards(db, viewer)
    .innerJoin('likes', 'likes.titleId', 'titles.id')
    .where('likes.userId', '=', viewer.id);
  const page = await readPage(liked, byTime('desc', 'likes.createdAt', 'likes.titleId'), cursor);
  return mapPage(page, (row) => toTitleCard(row, viewer));
}

export async function listPurchased(
  db: Database,
  viewer: Viewer,
  cursor?: string,
): Promise<Result<typeof libraryApi.purchased>> {
  const owned = selectTitleCards(db, viewer)
    .innerJoin('entitlements as purchase', 'purchase.titleId', 'titles.id')
    .where('purchase.userId', '=', viewer.id)
    .where('purchase.status', '=', 'active')
    .select((eb) => eb.ref('purchase.activatedAt').$notNull().as('purchasedAt'));
  const page = await readPage(owned, byTime('desc', 'purchase.activatedAt', 'purchase.titleId'), cursor);
  return mapPage(page, (row) => toTitleCard(row, viewer));
}

export async function listWatched(
  db: Database,
  viewer: Viewer,
  cursor?: string,
): Promise<Result<typeof libraryApi.watched>> {
  const episode = selectEpisodeCards(db, viewer.id).where(
    sql<boolean>`episodes.id = watch_progress.episode_id`,
  );
  const watched = selectWatchedTitles(db, viewer).select([
    'watchProgress.updatedAt as watchedAt',
    jsonObjectFrom(episode).$notNull().as('episode'),
  ]);
  const order = byTime('desc', 'watchProgress.updatedAt', 'watchProgress.episodeId');
  const page = await readPage(watched, order, cursor);
  return mapPage(page, (row) => ({ ...toTitleCard(row, viewer), episode: toEpisodeCard(row.episode) }));
}
