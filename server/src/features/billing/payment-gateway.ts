/** An order, as the provider sees it. It says nothing about the viewer. */
export interface Charge {
  /** 20 random letters and digits. The provider must take at most one payment for it. */
  orderId: string;
  name: string;
  /** In whole won. */
  amount: number;
  /** True for the first payment of a pass, which must also yield a billing key. */
  wantsBillingKey: boolean;
  /** Where the provider posts its notifications. */
  notificationUrl: string;
}

export type Payment =
  /** `unpaid`: the provider knows of no attempt. `pending`: one is under way. Any of these may yet be paid. */
  | { status: 'unpaid' | 'pending' | 'declined' }
  /** `amount` is what the provider really took, in won. `refunded` means all of it. */
  | { status: 'paid' | 'refunded'; amount: number; billingKey?: string };

/** A request to the payment endpoint, with its body exactly as it came. */
export interface Notification {
  headers: Record<string, string>;
  body: string;
}

/** The query with which the provider's page sent the viewer back. Anyone can forge it. */
export type ReturnQuery = Record<string, string>;

/** Any method may be called again with the same arguments, and rejects when it cannot tell what happened. */
export interface PaymentGateway {
  /** Gives the page to pay on. Paid or not, that page ends by sending the viewer to `returnUrl`. */
  startCheckout(charge: Charge, returnUrl: string): Promise<{ url: string }>;
  /** Names the order that a notification is about, or null if it is about none. Rejects a forged one. */
  readNotification(notification: Notification): Promise<{ orderId: string | null }>;
  /** Asks the provider for the truth, first confirming the payment if the provider needs that. */
  resolve(charge: Charge, returned?: ReturnQuery): Promise<Payment>;
  /** Charges a billing key. A refused card is a `declined` payment, not a rejection. */
  renew(charge: Charge, billingKey: string): Promise<Payment>;
  /** Gives a billing key up for good. */
  stopRenewal(billingKey: string): Promise<void>;
  /** Returns all that was paid for an order. */
  refund(orderId: string): Promise<void>;
}
