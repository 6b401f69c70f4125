import type { Generated } from 'kysely';

declare module '../../infra/database' {
  interface Tables {
    videos: {
      key: string;
      fileName: string;
      status: Generated<'queued' | 'encoding' | 'ready' | 'failed'>;
      durationSec: number | null;
      stillKey: string | null;
      createdAt: Date;
    };
  }
}
