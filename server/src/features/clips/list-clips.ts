import { titleAccess } from '@movietv/domain/billing/access';
import type { clipsApi } from '@movietv/domain/clips/api';
import { fitMarks } from '@movietv/domain/clips/rules';
import type { Result } from '@movietv/domain/endpoint';
import { imageUrl } from '@movietv/domain/media/image-address';
import { id, timestamp } from '@movietv/domain/values';
import { z } from 'zod';
import type { Core } from '../../infra/core';
import type { Database } from '../../infra/database';
import { PAGE_LIMIT, readCursor, toPage } from '../../infra/paging';
import { holdsPass, ownsTitle } from '../billing/access';

const position = z.tuple([timestamp, id]);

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
  let query = db
    .selectFrom('clips')
    .innerJoin('episodes', 'episodes.id', 'clips.episodeId')
    .innerJoin('titles', 'titles.id', 'episodes.titleId')
    .leftJoin('videos', 'videos.key', 'episodes.videoKey')
    .where('userId', '=', userId)
    .selectAll('clips')
    .select(['titleId', 'titles.name as titleName', 'kind', 'visible', 'isNewRelease'])
    .select(['number as episodeNumber', 'episodes.durationSec', 'stillKey'])
    .select((eb) => [
      ownsTitle(userId, eb.ref('titles.id')).as('owned'),
      holdsPass(userId, clock.now()).as('hasPass'),
    ])
    .orderBy('clips.createdAt', 'desc')
    .orderBy('clips.id', 'desc')
    .limit(PAGE_LIMIT);
  const after = readCursor(cursor, position);
  if (after)
    query = query.where((eb) => eb(eb.refTuple('clips.createdAt', 'clips.id'), '<', eb.tuple(...after)));

  const [rows, total] = await Promise.all([query.execute(), countClips(db, userId)]);
  const clips = rows.map((row) => ({
    ...row,
    ...fitMarks(row, row.durationSec),
    frameUrl: imageUrl(row.frameKey ?? row.stillKey),
    access: titleAccess(row),
  }));
  return { ...toPage(clips, (clip) => [clip.createdAt, clip.id]), total };
}
