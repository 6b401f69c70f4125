import { marksProblem, MAX_CLIPS, type Marks } from '@movietv/domain/clips/rules';
import { ApiError, notFound } from '@movietv/domain/errors';
import type { Core } from '../../infra/core';
import { takeTurn } from '../../infra/database';
import { enqueue } from '../../infra/jobs';
import { accessToTitle } from '../billing/access';
import { captureClipFrame } from './capture-frame';
import { countClips } from './list-clips';

interface NewClip extends Marks {
  episodeId: string;
  name: string;
}

export async function createClip(
  { db, clock }: Core,
  userId: string,
  clip: NewClip,
): Promise<{ id: string }> {
  const { titleId, durationSec } = await db
    .selectFrom('episodes')
    .where('id', '=', clip.episodeId)
    .where('videoKey', 'is not', null)
    .select(['titleId', 'durationSec'])
    .executeTakeFirstOrThrow(notFound);
  const access = await accessToTitle(db, userId, titleId, clock.now());
  const refusal = access === 'allowed' ? marksProblem(clip, durationSec) : access;
  if (refusal) throw new ApiError(refusal);

  return db.transaction().execute(async (transaction) => {
    await takeTurn(transaction, `clips/${userId}`);
    // A save whose answer was lost is sent again, and must not make a second clip.
    const same = await transaction
      .selectFrom('clips')
      .where((eb) => eb.and({ userId, ...clip }))
      .select('id')
      .executeTakeFirst();
    if (same) return same;
    if ((await countClips(transaction, userId)) >= MAX_CLIPS) throw new ApiError('too_many_clips');

    const created = await transaction
      .insertInto('clips')
      .values({ ...clip, userId, createdAt: clock.now() })
      .returning('id')
      .executeTakeFirstOrThrow();
    await enqueue(transaction, captureClipFrame, created);
    return created;
  });
}
