import { appendFileSync, existsSync, mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import type { Charge } from '@movietv/server/features/billing/payment-gateway';

export interface LedgerEntry extends Charge {
  status: 'pending' | 'declined' | 'paid' | 'refunded';
  /** The billing key that this payment yielded has been given up. */
  keyGivenUp?: boolean;
}

export interface PaymentLedger {
  get(orderId: string): LedgerEntry | undefined;
  /** Newest first. */
  list(): LedgerEntry[];
  write(entry: LedgerEntry): void;
}

/** What the provider remembers. With a file, it outlasts the process, as a real provider's books do. */
export function paymentLedger(file?: string): PaymentLedger {
  const lines = file && existsSync(file) ? readFileSync(file, 'utf8').split('\n').filter(Boolean) : [];
  const entries = new Map(
    lines.map((line) => JSON.parse(line) as LedgerEntry).map((each) => [each.orderId, each]),
  );
  return {
    get: (orderId) => entries.get(orderId),
    list: () => [...entries.values()].reverse(),
    write(entry) {
      entries.set(entry.orderId, entry);
      if (!file) return;
      mkdirSync(dirname(file), { recursive: true });
      appendFileSync(file, `${JSON.stringify(entry)}\n`);
    },
  };
}
