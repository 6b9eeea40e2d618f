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
  /** Asks again about a purchase that is `unconfirmed`. */
  confirm: () => Promise<void>;
  /** Delivers whatever was paid for and not finished. True if that added credits. */
  replay: () => Promise<boolean>;
  /** Clears an outcome that the user has seen. One that is still open stays. */
  dismiss: () => void;
}

const BUSY: PurchaseStep[] = ['paying', 'confirming'];
// Not `pending`: a store says nothing when such a payment is declined, and the user must be able to buy again.
const OPEN: PurchaseStep[] = [...BUSY, 'unconfirmed'];

/** Sent without an answer. Play stops listing a pack once the server has consumed it, so it is held here too. */
const unanswered = new Map<string, Purchase>();

/** Verifies, and only then finishes: until it is finished, the store keeps the receipt for another try. */
async function deliver(store: Billing, purchase: Purchase): Promise<PurchaseStep> {
  unanswered.delete(purchase.receipt);
  try {
    const { outcome, quota } = await (await loadBackend()).purchases.verify(purchase);
    useQuota.getState().accept(quota);
    if (outcome === 'pending') return 'pending';
  } catch (error) {
    if (failureOf(error).kind === 'receiptRefused') return 'refused';
    unanswered.set(purchase.receipt, purchase);
    return 'unconfirmed';
  }
  // The credits are there either way, and the next replay finishes it.
  await store.finish(purchase).catch(() => undefined);
  return 'added';
}

/** Gives the outcome that matters most to the user, if there was anything to deliver. */
async function deliverUnfinished(store: Billing): Promise<PurchaseStep | undefined> {
  const listed = (await store.unfinished()).filter(({ receipt }) => !unanswered.has(receipt));
  const steps: PurchaseStep[] = [];
  for (const purchase of [...unanswered.values(), ...listed]) steps.push(await deliver(store, purchase));
  return (['added', 'unconfirmed', 'pending', 'refused'] as const).find((step) => steps.includes(step));
}

async function sell(store: Billing): Promise<PurchaseStep> {
  // Nobody pays again for a pack that has not arrived yet.
  const earlier = await deliverUnfinished(store);
  if (earlier && earlier !== 'refused') return earlier;

  try {
    // Nor does anybody pay while the server that delivers is out of reach.
    useQuota.getState().accept(await (await loadBackend()).purchases.quota());
    await noteAnonId();
  } catch {
    return 'unreachable';
  }

  const result = await store.buy();
  if (result.status !== 'paid') return result.status;
  usePurchase.setState({ step: 'confirming' });
  return deliver(store, result.purchase);
}

export const usePurchase = create<PurchaseState>()((set, get) => {
  // A replay and a purchase would send the same receipt, so they take turns.
  let turn: Promise<PurchaseStep | undefined> = Promise.resolve(undefined);
  function inTurn(work: typeof deliverUnfinished, ifStoreFails?: PurchaseStep): typeof turn {
    return (turn = turn.then(() => (billing ? work(billing) : undefined)).catch(() => ifStoreFails));
  }

  async function attend(meanwhile: PurchaseStep, ...work: Parameters<typeof inTurn>): Promise<void> {
    if (BUSY.includes(get().step)) return;
    set({ step: meanwhile });
    set({ step: (await inTurn(...work)) ?? 'idle' });
  }

  return {
    step: 'idle',
    buy: () => attend('paying', sell, 'failed'),
    confirm: () => attend('confirming', deliverUnfinished, 'unconfirmed'),
    replay: async () => {
      const step = await inTurn(deliverUnfinished);
      if (step && !BUSY.includes(get().step)) set({ step });
      return step === 'added';
    },
    dismiss: () => {
      if (!OPEN.includes(get().step)) set({ step: 'idle' });
    },
  };
});
