import type { deletionApi } from '@movietv/domain/account/deletion-api';
import { deletionDaysLeft } from '@movietv/domain/account/rules';
import type { Result, ValidInput } from '@movietv/domain/endpoint';
import { sql } from 'kysely';
import type { Core } from '../../infra/core';
import { byTime, mapPage, readPage } from '../../infra/paging';

export async function listDeletionRequests(
  { db, clock }: Core,
  { status, cursor }: ValidInput<typeof deletionApi.list>['query'],
): Promise<Result<typeof deletionApi.list>> {
  const requests = db
    .selectFrom('deletionRequests as request')
    .leftJoin('users', 'users.id', 'request.userId')
    .where('status', '=', status)
    .selectAll('request')
    .select(['nickname', sql<string | null>`right(phone, 4)`.as('phoneEnding')]);
  const order = byTime(status === 'requested' ? 'asc' : 'desc', 'requestedAt', 'request.id');
  const page = await readPage(requests, order, cursor);
  return mapPage(page, (row) => ({ ...row, daysLeft: deletionDaysLeft(row.requestedAt, clock.now()) }));
}
