import type { Access } from '@movietv/domain/billing/access';
import { episodeOfRoom } from '@movietv/domain/chat/rooms';
import { ApiError } from '@movietv/domain/errors';
import type { Core } from '../../infra/core';
import type { Database } from '../../infra/database';
import type { Viewer } from '../../infra/http/viewer';
import { accessToTitle, hasPass } from '../billing/access';

/** What a room is about. A channel has no `titleId`. */
interface Subject {
  name: string;
  visible: boolean;
  titleId?: string;
}

export function findSubject(db: Database, room: string): Promise<Subject | undefined> {
  const episodeId = episodeOfRoom(room);
  if (!episodeId) {
    return db
      .selectFrom('channels')
      .where('chatRoom', '=', room)
      .select(['name', 'isLive as visible'])
      .orderBy('isLive', 'desc')
      .executeTakeFirst();
  }
  return db
    .selectFrom('episodes')
    .innerJoin('titles', 'titles.id', 'episodes.titleId')
    .where('episodes.id', '=', episodeId)
    .where('videoKey', 'is not', null)
    .where('kind', '=', 'entertainment')
    .select(['titles.name', 'visible', 'titleId'])
    .executeTakeFirst();
}

async function accessToRoom({ db, clock }: Core, userId: string, room: string): Promise<Access> {
  const subject = await findSubject(db, room);
  if (subject?.titleId) return accessToTitle(db, userId, subject.titleId, clock.now());
  if (!subject?.visible) return 'not_found';
  return (await hasPass(db, userId, clock.now())) ? 'allowed' : 'pass_required';
}

/** Whoever may watch may read and write. An editor may read without that, so the access is given back. */
export async function requireReader(core: Core, viewer: Viewer, room: string): Promise<Access> {
  const access = await accessToRoom(core, viewer.id, room);
  if (access !== 'allowed' && viewer.role !== 'editor') throw new ApiError(access);
  return access;
}
