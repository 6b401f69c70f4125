import type { Generated } from 'kysely';

declare module '../../infra/database' {
  interface Tables {
    channels: {
      id: Generated<string>;
      name: string;
      streamUrl: string;
      chatRoom: string;
      isLive: boolean;
      imageKey: string | null;
      createdAt: Date;
    };
    programmes: {
      channelId: string;
      startsAt: Date;
      endsAt: Date;
      title: { ko: string; en: string };
    };
  }
}
