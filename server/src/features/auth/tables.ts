import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../infra/database' {
  interface Tables {
    users: {
      id: Generated<string>;
      phone: string;
      nickname: string | null;
      photoKey: string | null;
      membershipNo: string | null;
      role: Generated<'viewer' | 'editor'>;
      createdAt: Date;
    };
    sessions: {
      id: Generated<string>;
      userId: string;
      tokenHash: Buffer;
      device: string | null;
      createdAt: Date;
      lastSeenAt: Date;
    };
    signInAttempts: {
      phone: string;
      wrongCodes: Generated<number>;
      lockedUntil: Date | null;
      lastSentAt: Date;
    };
    signInCodes: {
      id: GeneratedAlways<number>;
      phone: string;
      codeHash: Buffer;
      clientAddress: string;
      sentAt: Date;
      verified: Generated<boolean>;
    };
  }
}
