import type { TitleFields } from '@movietv/domain/catalog/title-fields';
import type { SavedTitle } from '@movietv/domain/catalog/titles-api';
import { ApiError } from '@movietv/domain/errors';
import type { Core } from '../../../infra/core';
import type { Database } from '../../../infra/database';
import { lockTitle } from '../locks';
import { swapPoster } from './posters';

export function createTitle({ db, clock }: Core, fields: TitleFields): Promise<SavedTitle> {
  return db.transaction().execute(async (transaction) => {
    await swapPoster(transaction, null, fields.posterKey);
    const created = await transaction
      .insertInto('titles')
      .values({ ...fields, createdAt: clock.now() })
      .returning(['id', 'version'])
      .executeTakeFirstOrThrow();
    return { ...created, fields };
  });
}

export function saveTitle(db: Database, { id, version: read, fields }: SavedTitle): Promise<SavedTitle> {
  return db.transaction().execute(async (transaction) => {
    const present = await lockTitle(transaction, id);
    if (present.version !== read) throw new ApiError('title_changed');
    await swapPoster(transaction, present.posterKey, fields.posterKey);
    const version = read + 1;
    await transaction
      .updateTable('titles')
      .set({ ...fields, version })
      .where('id', '=', id)
      .execute();
    return { id, version, fields };
  });
}
