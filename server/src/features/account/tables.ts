import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../infra/database' {
  interface Tables {
    deletionRequests: {
      id: Generated<string>;
      userId: string | null;
      requestedAt: Date;
      status: GeneratedAlways<'requested' | 'done'>;
    };
  }
}
