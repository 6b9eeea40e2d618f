import type { Billing, Purchase } from '@/services/billing/types';
import { packToken, plusToken } from '../google-play/tokens';

export const CARDS = ['approves', 'slow', 'declines'] as const;
export const ACCOUNTS = ['subscriber', 'lapsed', 'none'] as const;
export type Card = (typeof CARDS)[number];
export type Account = (typeof ACCOUNTS)[number];

export const SLOW_CARD_SECONDS = 10;

const STORAGE_KEY = 'test-store';
const MONTH_MS = 30 * 24 * 60 * 60 * 1000;
const POLL_MS = 1000;

/** The person at the store's sheets. Null closes a sheet without choosing. */
export interface Shopper {
  chooseCard: () => Promise<Card | null>;
  chooseAccount: () => Promise<Account | null>;
}

interface TestStoreParts {
  shopper: Shopper;
  storage: {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
  };
  price: () => string;
  newId: () => string;
}

/** What a real store would remember of its customer. */
interface Ledger {
  packs: { receipt: string; paidAt: number }[];
  plus?: { receipt: string; expiresAt: number };
}

const pack = (receipt: string): Purchase => ({ store: 'google', productId: 'pack5', receipt });
const plus = (receipt: string): Purchase => ({ store: 'google', productId: 'plus', receipt });

/** A store that takes no money. Its receipts go through the server's real Google Play verifier. */
export function createTestStore({ shopper, storage, price, newId }: TestStoreParts): Billing {
  async function read(): Promise<Ledger> {
    return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{"packs":[]}') as Ledger;
  }

  async function update(change: (ledger: Ledger) => Partial<Ledger>): Promise<void> {
    const ledger = await read();
    await storage.setItem(STORAGE_KEY, JSON.stringify({ ...ledger, ...change(ledger) }));
  }

  async function subscriptions(): Promise<Purchase[]> {
    const held = (await read()).plus;
    return held && held.expiresAt > Date.now() ? [plus(held.receipt)] : [];
  }

  return {
    getPack: async () => ({ price: price() }),

    async buy() {
      const card = await shopper.chooseCard();
      if (!card) return { status: 'cancelled' };
      if (card === 'declines') throw new Error('The test card was declined.');

      const paidAt = card === 'slow' ? Date.now() + SLOW_CARD_SECONDS * 1000 : 0;
      const receipt = packToken(newId(), { paidAt });
      await update(({ packs }) => ({ packs: [...packs, { receipt, paidAt }] }));
      return card === 'slow' ? { status: 'pending' } : { status: 'paid', purchase: pack(receipt) };
    },

    async restore() {
      const account = await shopper.chooseAccount();
      if (account === 'none') return [];
      if (account === 'lapsed') return [plus(plusToken(newId(), Date.now() - MONTH_MS))];
      if (account === 'subscriber' && (await subscriptions()).length === 0) {
        const expiresAt = Date.now() + MONTH_MS;
        await update(() => ({ plus: { receipt: plusToken(newId(), expiresAt), expiresAt } }));
      }
      return subscriptions();
    },

    subscriptions,
    unfinished: async () => (await read()).packs.map(({ receipt }) => pack(receipt)),
    finish: ({ receipt }) =>
      update(({ packs }) => ({ packs: packs.filter((held) => held.receipt !== receipt) })),

    onUpdate(listener) {
      let checkedAt = Date.now();
      const timer = setInterval(async () => {
        const since = checkedAt;
        const until = (checkedAt = Date.now());
        if ((await read()).packs.some(({ paidAt }) => paidAt > since && paidAt <= until)) listener();
      }, POLL_MS);
      return () => clearInterval(timer);
    },
  };
}
