import { titleAccess } from '@movietv/domain/billing/access';
import type { clipsApi } from '@movietv/domain/clips/api';
import { fitMarks } from '@movietv/domain/clips/rules';
import type { Result } from '@movietv/domain/endpoint';
import { imageUrl } from '@movietv/domain/media/image-address';
import type { Core } from '../../infra/core';
import type { Database } from '../../infra/database';
import { byTime, mapPage, readPage } from '../../infra/paging';
import { holdsPass, ownsTitle } from '../billing/access';

export async function countClips(db: Database, userId: string): Promise<number> {
  const { count } = await db
    .selectFrom('clips')
    .where('userId', '=', userId)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function listClips(
  { db, clock }: Core,
  userId: string,
  cursor?: string,
): Promise<Result<typeof clipsApi.list>> {
  const own = db
    .selectFrom('clips')
    .innerJoin('episodes', 'episodes.id', 'clips.episodeId')
    .innerJoin('titles', 'titles.id', 'episodes.titleId')
    .leftJoin('videos', 'videos.key', 'episodes.videoKey')
    .where('userId', '=', userId)
    .selectAll('clips')
    .select([
      'titleId',
      'titles.name as titleName',
      'kind',
      'readyEpisodes as episodeCount',
      'visible',
      'isNewRelease',
    ])
    .select(['number as episodeNumber', 'episodes.durationSec', 'stillKey'])
    .select((eb) => [
      ownsTitle(userId, eb.ref('titles.id')).as('owned'),
      holdsPass(userId, clock.now()).as('hasPass'),
    ]);
  const order = byTime('desc', 'clips.createdAt', 'clips.id');
  const [page, total] = await Promise.all([readPage(own, order, cursor), countClips(db, userId)]);
  const clips = mapPage(page, (row) => ({
    ...row,
    ...fitMarks(row, row.durationSec),
    frameUrl: imageUrl(row.frameKey ?? row.stillKey),
    access: titleAccess(row),
  }));
  return { ...clips, total };
}
