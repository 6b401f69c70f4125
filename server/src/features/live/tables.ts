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
  }
}
