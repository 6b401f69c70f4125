import type { Result } from '@movietv/domain/endpoint';
import type { libraryApi } from '@movietv/domain/library/api';
import type { TitleCard } from '@movietv/domain/library/title-card';
import { id, timestamp, type Page } from '@movietv/domain/values';
import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { z } from 'zod';
import type { Database } from '../../infra/database';
import type { Viewer } from '../../infra/http/viewer';
import { PAGE_LIMIT, readCursor, toPage } from '../../infra/paging';
import { selectEpisodeCards, toEpisodeCard } from './episode-cards';
import { selectTitleCards, toTitleCard } from './title-cards';
import { selectWatchedTitles } from './watched-titles';

const position = z.tuple([timestamp, id]);

/** One page, latest first, by a time column and an id column that breaks ties. */
function latestFirst(timeColumn: string, idColumn: string, cursor: string | undefined) {
  const after = readCursor(cursor, position);
  const [time, tie] = [sql.ref(timeColumn), sql.ref(idColumn)];
  return <Db, From extends keyof Db, Row>(
    query: SelectQueryBuilder<Db, From, Row>,
  ): SelectQueryBuilder<Db, From, Row> =>
    (after ? query.where(sql<boolean>`(${time}, ${tie}) < (${sql.join(after)})`) : query)
      .orderBy(time, 'desc')
      .orderBy(tie, 'desc')
      .limit(PAGE_LIMIT);
}

export async function listLiked(db: Database, viewer: Viewer, cursor?: string): Promise<Page<TitleCard>> {
  const rows = await selectTitleCards(db, viewer)
    .innerJoin('likes', 'likes.titleId', 'titles.id')
    .where('likes.userId', '=', viewer.id)
    .select('likes.createdAt as likedAt')
    .$call(latestFirst('likes.createdAt', 'likes.titleId', cursor))
    .execute();
  const cards = rows.map((row) => toTitleCard(row, viewer));
  return toPage(cards, (card) => [card.likedAt, card.id]);
}

export async function listPurchased(
  db: Database,
  viewer: Viewer,
  cursor?: string,
): Promise<Result<typeof libraryApi.purchased>> {
  const rows = await selectTitleCards(db, viewer)
    .innerJoin('entitlements as purchase', 'purchase.titleId', 'titles.id')
    .where('purchase.userId', '=', viewer.id)
    .where('purchase.status', '=', 'active')
    .select((eb) => eb.ref('purchase.activatedAt').$notNull().as('purchasedAt'))
    .$call(latestFirst('purchase.activatedAt', 'purchase.titleId', cursor))
    .execute();
  const cards = rows.map((row) => toTitleCard(row, viewer));
  return toPage(cards, (card) => [card.purchasedAt, card.id]);
}

export async function listWatched(
  db: Database,
  viewer: Viewer,
  cursor?: string,
): Promise<Result<typeof libraryApi.watched>> {
  const episode = selectEpisodeCards(db, viewer.id).where(
    sql<boolean>`episodes.id = watch_progress.episode_id`,
  );
  const rows = await selectWatchedTitles(db, viewer)
    .select(['watchProgress.updatedAt as watchedAt', jsonObjectFrom(episode).$notNull().as('episode')])
    .$call(latestFirst('watchProgress.updatedAt', 'watchProgress.episodeId', cursor))
    .execute();
  const cards = rows.map((row) => ({ ...toTitleCard(row, viewer), episode: toEpisodeCard(row.episode) }));
  return toPage(cards, (card) => [card.watchedAt, card.episode.id]);
}
