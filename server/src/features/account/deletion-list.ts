import type { deletionApi } from '@movietv/domain/account/deletion-api';
import { deletionDaysLeft } from '@movietv/domain/account/rules';
import type { Result, ValidInput } from '@movietv/domain/endpoint';
import { id, timestamp } from '@movietv/domain/values';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Core } from '../../infra/core';
import { PAGE_LIMIT, readCursor, toPage } from '../../infra/paging';

export async function listDeletionRequests(
  { db, clock }: Core,
  { status, cursor }: ValidInput<typeof deletionApi.list>['query'],
): Promise<Result<typeof deletionApi.list>> {
  const [direction, beyond] = status === 'requested' ? (['asc', '>'] as const) : (['desc', '<'] as const);
  let query = db
    .selectFrom('deletionRequests as request')
    .leftJoin('users', 'users.id', 'request.userId')
    .where('status', '=', status)
    .selectAll('request')
    .select(['nickname', sql<string | null>`right(phone, 4)`.as('phoneEnding')])
    .orderBy('requestedAt', direction)
    .orderBy('request.id', direction)
    .limit(PAGE_LIMIT);
  const after = readCursor(cursor, z.tuple([timestamp, id]));
  if (after)
    query = query.where((eb) => eb(eb.refTuple('requestedAt', 'request.id'), beyond, eb.tuple(...after)));

  const rows = (await query.execute()).map((row) => ({
    ...row,
    daysLeft: deletionDaysLeft(row.requestedAt, clock.now()),
  }));
  return toPage(rows, (row) => [row.requestedAt, row.id]);
}
