import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { BILLING_CONTRACT } from '../../test/support/billing-contract';
import { createTestStore, SLOW_CARD_SECONDS, type Account, type Card } from './test-store';

const CARD_FOR = { approved: 'approves', declined: 'declines', pending: 'slow', cancelled: null } as const;

for (const [rule, check] of Object.entries(BILLING_CONTRACT)) {
  test(`the test store: ${rule}`, (t) => {
    t.mock.timers.enable({ apis: ['setInterval', 'Date'], now: Date.now() });
    const items = new Map<string, string>();
    let card: Card | null = null;
    let account: Account = 'none';

    return check({
      launch: () =>
        createTestStore({
          shopper: { chooseCard: async () => card, chooseAccount: async () => account },
          storage: {
            getItem: async (key) => items.get(key) ?? null,
            setItem: async (key, value) => void items.set(key, value),
          },
          price: () => '£2.99',
          newId: randomUUID,
        }),
      nextPayment: (outcome) => (card = CARD_FOR[outcome]),
      approvePending: () => t.mock.timers.tick(SLOW_CARD_SECONDS * 1000),
      subscribe: () => (account = 'subscriber'),
    });
  });
}
