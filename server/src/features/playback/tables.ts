import type { Generated, GeneratedAlways } from 'kysely';

export type Purpose = 'episode' | 'trailer' | 'ad' | 'channel' | 'preview';

declare module '../../infra/database' {
  interface Tables {
    playbacks: {
      id: string;
      encode: GeneratedAlways<string>;
      sessionId: string;
      purpose: Purpose;
      titleId: string | null;
      episodeId: string | null;
      channelId: string | null;
      adId: string | null;
      adCounted: Generated<boolean>;
      videoKey: string | null;
      leaseUntil: Date;
    };
  }
}
