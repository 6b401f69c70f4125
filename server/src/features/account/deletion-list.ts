import type { deletionApi } from '@movietv/domain/account/deletion-api';
import { deletionDaysLeft } from '@movietv/domain/account/rules';
import type { Result, ValidInput } from '@movietv/domain/endpoint';
import { sql } from 'kysely';
import type { Core } from '../../infra/core';
import { looselyHolds } from '../../infra/loose-match';
import { byTime, mapPage, readPage } from '../../infra/paging';

const phoneEnding = sql<string | null>`right(phone, 4)`;

export async function listDeletionRequests(
  { db, clock }: Core,
  { status, q, cursor }: ValidInput<typeof deletionApi.list>['query'],
): Promise<Result<typeof deletionApi.list>> {
  // Editors see only the last four digits, so a search may not tell them more.
  const ending = q.normalize('NFKC').replace(/\D/g, '').slice(-4);
  const requests = db
    .selectFrom('deletionRequests as request')
    .leftJoin('users', 'users.id', 'request.userId')
    .where('status', '=', status)
    .$if(q !== '', (all) =>
      all.where((eb) => eb.or([looselyHolds(eb.ref('nickname'), q), eb(phoneEnding, '=', ending)])),
    )
    .selectAll('request')
    .select(['nickname', phoneEnding.as('phoneEnding')]);
  const order = byTime(status === 'requested' ? 'asc' : 'desc', 'requestedAt', 'request.id');
  const page = await readPage(requests, order, cursor);
  return mapPage(page, (row) => ({ ...row, daysLeft: deletionDaysLeft(row.requestedAt, clock.now()) }));
}
