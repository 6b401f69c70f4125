import type { Order } from '@movietv/domain/billing/api';
import type { EntitlementStatus } from '@movietv/domain/billing/pass';
import type { Generated } from 'kysely';

declare module '../../infra/database' {
  interface Tables {
    plan: { name: string; price: number };
    entitlements: {
      id: Generated<string>;
      userId: string;
      type: 'pass' | 'film';
      titleId: string | null;
      status: EntitlementStatus;
      periodEnd: Date | null;
      externalRef: string;
      activatedAt: Date | null;
      billingDay: number | null;
      agreedPrice: number | null;
      renewalFailed: Generated<boolean>;
    };
    orders: {
      id: string;
      userId: string | null;
      kind: Order['kind'];
      titleId: string | null;
      name: string;
      amount: number;
      status: Generated<Order['status']>;
      createdAt: Date;
      triedAt: Date;
      returnUrl: string | null;
      checkAt: Date | null;
      renewsAt: Date | null;
      periodStart: Date | null;
      periodEnd: Date | null;
    };
    sealingKey: { wrapped: Buffer; secretFingerprint: Buffer };
    billingKeys: { key: string; userId: string | null };
  }
}
