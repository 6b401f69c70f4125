import type { GeneratedAlways } from 'kysely';

declare module '../../infra/database' {
  interface Tables {
    likes: {
      userId: string;
      titleId: string;
      createdAt: Date;
    };
    watchProgress: {
      userId: string;
      episodeId: string;
      titleId: GeneratedAlways<string>;
      positionSec: number;
      completed: boolean;
      updatedAt: Date;
      dismissedAt: Date | null;
    };
  }
}
