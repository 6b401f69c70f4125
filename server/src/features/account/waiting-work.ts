import type { accountApi } from '@movietv/domain/account/api';
import type { Result } from '@movietv/domain/endpoint';
import { sql } from 'kysely';
import type { Database } from '../../infra/database';
import { queueLength } from '../chat/moderation/queue';

export function countWaitingWork(db: Database): Promise<Result<typeof accountApi.waitingWork>> {
  return db
    .selectNoFrom([
      sql<number>`(select count(user_id) from deletion_requests)`.as('deletions'),
      queueLength.as('moderation'),
    ])
    .executeTakeFirstOrThrow();
}
