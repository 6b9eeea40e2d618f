import type { ComponentType } from 'react';
import type { VerifyRequest } from '@contract/purchase';

/** A store's proof of payment, as the server takes it. */
export type Purchase = VerifyRequest;

export interface Pack {
  /** As the store writes it for this user, currency and all. */
  price: string;
}

export type BuyResult = { status: 'paid'; purchase: Purchase } | { status: 'pending' | 'cancelled' };

/** What the app needs of the App Store or Google Play. docs/billing.md gives the full contract. */
export interface Billing {
  getPack: () => Promise<Pack>;
  /** Shows the store's sheet. Rejects when the payment fails. */
  buy: () => Promise<BuyResult>;
  /** The Plus subscriptions of the store account. It may ask the user to sign in. Packs are never restored. */
  restore: () => Promise<Purchase[]>;
  /** The running Plus subscriptions that the device already knows of. It shows nothing. */
  subscriptions: () => Promise<Purchase[]>;
  /** Packs that have not been finished, whichever launch began them. */
  unfinished: () => Promise<Purchase[]>;
  /** Tells the store that the credits have been delivered. */
  finish: (purchase: Purchase) => Promise<void>;
  /** Calls back when a pending payment is settled while the app is open. Returns the way to stop. */
  onUpdate: (listener: () => void) => () => void;
  /** Mounted once at the root, for an adapter that draws something or needs React's lifecycle. */
  Host?: ComponentType;
}
