import type { ReportReason } from '@movietv/domain/chat/api';
import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../infra/database' {
  interface Tables {
    chatMessages: {
      id: GeneratedAlways<number>;
      room: string;
      userId: string;
      key: string | null;
      nickname: string;
      text: string;
      sentAt: Date;
      hidden: Generated<boolean>;
    };
    reports: {
      id: Generated<string>;
      messageId: number;
      reporterId: string;
      reason: ReportReason;
      status: Generated<'open' | 'resolved'>;
      createdAt: Date;
    };
    chatTurns: { userId: string; takenAt: Date };
    chatMutes: { userId: string; mutedAt: Date; until: Date | null };
    chatBlocks: { userId: string; blockedId: string };
    blockedWords: { id: Generated<string>; word: string; key: string; position: GeneratedAlways<number> };
    chatAudiences: { processId: string; viewers: string; countedAt: Date };
  }
}
