import type { Ad, adsApi } from '@movietv/domain/ads/api';
import type { ValidInput } from '@movietv/domain/endpoint';
import type { Page } from '@movietv/domain/values';
import type { Database } from '../../infra/database';
import { looselyHolds } from '../../infra/loose-match';
import { byTime, mapPage, readPage } from '../../infra/paging';
import { toVideo } from '../media/find-videos';

export async function listAds(
  db: Database,
  { q, cursor }: ValidInput<typeof adsApi.list>['query'],
): Promise<Page<Ad>> {
  const ads = db
    .selectFrom('ads')
    .innerJoin('videos', 'videos.key', 'ads.videoKey')
    .where((eb) => looselyHolds(eb.ref('name'), q))
    .selectAll('videos')
    .select(['id', 'name', 'enabled', 'plays']);
  const page = await readPage(ads, byTime('desc', 'ads.createdAt', 'id'), cursor);
  return mapPage(page, (row) => ({ ...row, video: toVideo(row) }));
}
