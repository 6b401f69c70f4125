import type { ApiError } from '@movietv/domain/errors';
import type { Generated } from 'kysely';

declare module '../../infra/database' {
  interface Tables {
    channels: {
      id: Generated<string>;
      name: string;
      streamUrl: string;
      chatRoom: string;
      isLive: boolean;
      offAir: Generated<boolean>;
      imageKey: string | null;
      createdAt: Date;
    };
    guides: {
      channelId: string;
      source: string;
      linked: boolean;
      pick: string;
      pickName: string;
      assumedUtc: boolean;
      loadedAt: Date;
      endsAt: Date;
      problem: Pick<ApiError, 'code' | 'details'> | null;
    };
    programmes: {
      channelId: string;
      startsAt: Date;
      endsAt: Date;
      title: { ko: string; en: string };
    };
  }
}
