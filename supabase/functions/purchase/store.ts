import type { PurchaseStatus } from '../_shared/database.ts';

export interface PackPurchase {
  /** The same for every receipt of one purchase, and of no use as a receipt. */
  id: string;
  status: PurchaseStatus;
  /** Tells the store that the credits were granted, where that is the server's job and still to do. */
  consume?(): Promise<unknown>;
}

export interface Subscription {
  /** The same across renewals. */
  id: string;
  expiresAt: Date;
  /** Orders statements about one subscription: the latest holds. */
  statedAt: Date;
  revoked: boolean;
}

/** Reads a store's receipts. Throws `receiptRefused` for a forged one, or another app's or product's. */
export interface Store {
  pack(receipt: string): PackPurchase | Promise<PackPurchase>;
  plus(receipt: string): Subscription | Promise<Subscription>;
}
