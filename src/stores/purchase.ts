import { create } from 'zustand';
import { loadBackend } from '@/services/backend';
import { billing } from '@/services/billing/adapter';
import type { Billing, Purchase } from '@/services/billing/types';
import { failureOf } from '@/types/failure';
import { noteAnonId, useQuota } from './quota';

export type PurchaseStep =
  | 'idle'
  /** The store's sheet is opening or open. */
  | 'paying'
  /** Paid, and the server is checking the receipt. */
  | 'confirming'
  | 'added'
  | 'pending'
  | 'cancelled'
  | 'failed'
  /** Our server did not answer, so the sheet was never opened. */
  | 'unreachable'
  /** Paid, but our server did not answer. The receipt is sent again until it does. */
  | 'unconfirmed'
  | 'refused';

interface PurchaseState {
  step: PurchaseStep;
  buy: () => Promise<void>;
  /** Delivers whatever was paid for and not finished. True if that added credits. */
  replay: () => Promise<boolean>;
  /** Clears an outcome that the user has seen. One that is still open stays. */
  dismiss: () => void;
}

const BUSY: PurchaseStep[] = ['paying', 'confirming'];
// Not `pending`: a store says nothing when such a payment is declined, and the user must be able to buy again.
const OPEN: PurchaseStep[] = [...BUSY, 'unconfirmed'];

/** Verifies, and only then finishes: until it is finished, the store keeps the receipt for another try. */
async function deliver(store: Billing, purchase: Purchase): Promise<PurchaseStep> {
  try {
    const { outcome, quota } = await (await loadBackend()).purchases.verify(purchase);
    useQuota.getState().accept(quota);
    if (outcome === 'pending') return 'pending';
  } catch (error) {
    return failureOf(error).kind === 'receiptRefused' ? 'refused' : 'unconfirmed';
  }
  // The credits are there either way, and the next replay finishes it.
  await store.finish(purchase).catch(() => undefined);
  return 'added';
}

async function deliverUnfinished(store: Billing): Promise<PurchaseStep | undefined> {
  const steps: PurchaseStep[] = [];
  for (const purchase of await store.unfinished()) steps.push(await deliver(store, purchase));
  return (['added', 'unconfirmed', 'pending', 'refused'] as const).find((step) => steps.includes(step));
}

export const usePurchase = create<PurchaseState>()((set, get) => {
  // A replay and a purchase would send the same receipt, so they take turns.
  let turn: Promise<unknown> = Promise.resolve();
  function inTurn<T>(work: () => Promise<T>, otherwise: T): Promise<T> {
    const result = turn.then(work).catch(() => otherwise);
    turn = result;
    return result;
  }

  async function sell(store: Billing): Promise<PurchaseStep> {
    try {
      // Nobody pays while the server that delivers is out of reach.
      useQuota.getState().accept(await (await loadBackend()).purchases.quota());
      await noteAnonId();
    } catch {
      return 'unreachable';
    }

    // Nor does anybody pay twice for a pack that has not arrived yet.
    const earlier = await deliverUnfinished(store);
    if (earlier && earlier !== 'refused') return earlier;

    const result = await store.buy();
    if (result.status !== 'paid') return result.status;
    set({ step: 'confirming' });
    return deliver(store, result.purchase);
  }

  return {
    step: 'idle',
    buy: async () => {
      const store = billing;
      if (!store || BUSY.includes(get().step)) return;
      set({ step: 'paying' });
      set({ step: await inTurn(() => sell(store), 'failed') });
    },
    replay: async () => {
      const store = billing;
      if (!store) return false;
      const step = await inTurn(() => deliverUnfinished(store), undefined);
      if (step && !BUSY.includes(get().step)) set({ step });
      return step === 'added';
    },
    dismiss: () => {
      if (!OPEN.includes(get().step)) set({ step: 'idle' });
    },
  };
});
