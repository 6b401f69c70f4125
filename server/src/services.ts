import type { SmsSender } from './features/auth/sms-sender';
import type { MembershipDirectory } from './features/billing/membership-directory';
import type { PaymentGateway } from './features/billing/payment-gateway';
import type { Bus } from './infra/bus';
import type { Core } from './infra/core';
import type { Http } from './infra/http/http';
import type { Job } from './infra/jobs';
import type { Settings } from './settings';

/** The outside services, which the operator supplies. */
export interface Providers {
  sms: SmsSender;
  payments: PaymentGateway;
  memberships: MembershipDirectory;
}

/** What a running server hands to its features. */
export interface Services extends Core, Providers {
  settings: Settings;
  bus: Bus;
}

export interface Feature {
  routes(http: Http, services: Services): void | Promise<void>;
  jobs?: Job<unknown, Services>[];
}
