import { titleFields, validTitleFields, type TitleFields } from '@movietv/domain/catalog/title-fields';
import type { SavedTitle } from '@movietv/domain/catalog/titles-api';
import { mergeEdit, type Was } from '@movietv/domain/edits';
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
      .returning('id')
      .executeTakeFirstOrThrow();
    return { ...created, fields };
  });
}

export function saveTitle(db: Database, id: string, edit: TitleFields & { was: Was }): Promise<TitleFields> {
  return db.transaction().execute(async (transaction) => {
    const present = titleFields.parse(await lockTitle(transaction, id));
    const fields = mergeEdit(present, edit, validTitleFields);
    await swapPoster(transaction, present.posterKey, fields.posterKey);
    await transaction.updateTable('titles').set(fields).where('id', '=', id).execute();
    return fields;
  });
}
