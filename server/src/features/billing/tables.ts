import type { Generated } from 'kysely';

declare module '../../infra/database' {
  interface Tables {
    entitlements: {
      id: Generated<string>;
      userId: string;
      type: 'pass' | 'film';
      titleId: string | null;
      status: 'pending' | 'active' | 'cancelled' | 'expired';
      periodEnd: Date | null;
      externalRef: string;
      activatedAt: Date | null;
    };
  }
}
