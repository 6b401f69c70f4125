import { ApiError, notFound } from '@movietv/domain/errors';
import type { Core } from '../../infra/core';
import type { Viewer } from '../../infra/http/viewer';
import { accessToTitle, hasPass } from '../billing/access';
import type { Purpose } from './tables';

/** What a playback was opened for. */
export interface Subject {
  purpose: Purpose;
  titleId?: string | null;
  channelId?: string | null;
}

/** The one rule behind starting a playback, renewing it and honouring its addresses. It throws the refusal. */
export async function checkAccess(
  core: Core,
  viewer: Pick<Viewer, 'id' | 'role'>,
  { purpose, titleId, channelId }: Subject,
): Promise<void> {
  if (purpose === 'preview') {
    if (viewer.role !== 'editor') throw new ApiError('forbidden');
  } else if (titleId) {
    const access = await accessToTitle(core.db, viewer.id, titleId, core.clock.now());
    // Trailers and ads are free to whoever can see the title.
    if (access === 'not_found' || (access !== 'allowed' && purpose === 'episode'))
      throw new ApiError(access, { titleId });
  } else {
    await checkChannel(core, viewer.id, channelId ?? null);
  }
}

async function checkChannel({ db, clock }: Core, userId: string, channelId: string | null): Promise<void> {
  const { isLive } = await db
    .selectFrom('channels')
    .where('id', '=', channelId)
    .select('isLive')
    .executeTakeFirstOrThrow(notFound);
  if (!isLive) throw new ApiError('channel_off_air');
  if (!(await hasPass(db, userId, clock.now()))) throw new ApiError('pass_required');
}
