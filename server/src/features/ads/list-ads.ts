import type { Ad, adsApi } from '@movietv/domain/ads/api';
import type { ValidInput } from '@movietv/domain/endpoint';
import { id, timestamp, type Page } from '@movietv/domain/values';
import { z } from 'zod';
import type { Database } from '../../infra/database';
import { PAGE_LIMIT, readCursor, toPage } from '../../infra/paging';
import { looselyHolds } from '../catalog/sql-fragments';
import { toVideo } from '../media/find-videos';

export async function listAds(
  db: Database,
  { q, cursor }: ValidInput<typeof adsApi.list>['query'],
): Promise<Page<Ad>> {
  let query = db
    .selectFrom('ads')
    .innerJoin('videos', 'videos.key', 'ads.videoKey')
    .where((eb) => looselyHolds(eb.ref('name'), q))
    .selectAll('videos')
    .select(['id', 'name', 'enabled', 'plays', 'ads.createdAt as addedAt'])
    .orderBy('ads.createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_LIMIT);
  const after = readCursor(cursor, z.tuple([timestamp, id]));
  if (after) query = query.where((eb) => eb(eb.refTuple('ads.createdAt', 'id'), '<', eb.tuple(...after)));
  const ads = (await query.execute()).map((row) => ({ ...row, video: toVideo(row) }));
  return toPage(ads, (ad) => [ad.addedAt, ad.id]);
}
