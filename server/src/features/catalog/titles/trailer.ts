import { requireUnchanged, type Was } from '@movietv/domain/edits';
import type { Core } from '../../../infra/core';
import type { Job } from '../../../infra/jobs';
import { requireVideo } from '../../media/find-videos';
import { queueVideo } from '../../media/videos';
import { lockTitle } from '../locks';
import { releaseVideos } from '../release-videos';

/** Queues a title's next trailer. The present one plays until that is ready. */
export function replaceTrailer(
  core: Core,
  titleId: string,
  { was, ...source }: { uploadId: string; was: Was },
): Promise<void> {
  return core.db.transaction().execute(async (db) => {
    const { trailerKey, pendingTrailerKey } = await lockTitle(db, titleId);
    const key = await queueVideo(
      { ...core, db },
      { source, whenReady: { job: swapTrailer, payload: { titleId } } },
    );
    requireUnchanged({ key: pendingTrailerKey ?? trailerKey }, was);
    await db.updateTable('titles').set({ pendingTrailerKey: key }).where('id', '=', titleId).execute();
    await releaseVideos({ ...core, db }, [pendingTrailerKey]);
  });
}

export const swapTrailer: Job<{ titleId: string }> = {
  name: 'swap-trailer',
  run: (core, { titleId }) =>
    core.db.transaction().execute(async (db) => {
      const title = await db
        .selectFrom('titles')
        .selectAll()
        .where('id', '=', titleId)
        .forNoKeyUpdate()
        .executeTakeFirst();
      if (!title?.pendingTrailerKey) return;
      const { key, status } = await requireVideo(db, title.pendingTrailerKey);
      if (status !== 'ready') return;
      await db
        .updateTable('titles')
        .set({ trailerKey: key, pendingTrailerKey: null })
        .where('id', '=', titleId)
        .execute();
      await releaseVideos({ ...core, db }, [title.trailerKey]);
    }),
};

export function removeTrailer(core: Core, titleId: string, key: string): Promise<void> {
  return core.db.transaction().execute(async (db) => {
    const title = await lockTitle(db, titleId);
    const column = (['trailerKey', 'pendingTrailerKey'] as const).find((each) => title[each] === key);
    if (!column) return;
    await db.updateTable('titles').set(column, null).where('id', '=', titleId).execute();
    await releaseVideos({ ...core, db }, [key]);
  });
}
