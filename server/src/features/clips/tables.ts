import type { Generated } from 'kysely';

declare module '../../infra/database' {
  interface Tables {
    clips: {
      id: Generated<string>;
      userId: string;
      episodeId: string;
      name: string;
      startSec: number;
      endSec: number;
      frameKey: string | null;
      createdAt: Date;
    };
  }
}
