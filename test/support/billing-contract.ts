import assert from 'node:assert/strict';
import { parse } from 'valibot';
import { VerifyRequestSchema } from '@contract/purchase';
import type { Billing } from '@/services/billing/types';

/** An adapter with a new customer, and the means to play the store behind it. */
export interface BillingRig {
  /** The adapter as a launch of the app makes it. The store's own records outlive it. */
  launch(): Billing;
  nextPayment(outcome: 'approved' | 'declined' | 'cancelled' | 'pending'): void;
  approvePending(): void | Promise<void>;
  /** Gives the customer a running Plus subscription. */
  subscribe(): void;
}

async function pay(rig: BillingRig, billing = rig.launch()) {
  rig.nextPayment('approved');
  const result = await billing.buy();
  assert.ok(result.status === 'paid');
  return parse(VerifyRequestSchema, result.purchase);
}

/** What every store adapter must pass, under Jest or node:test. Give each rule a rig of its own. */
export const BILLING_CONTRACT: Record<string, (rig: BillingRig) => Promise<void>> = {
  async 'the pack has a price to show'(rig) {
    const { getPack } = rig.launch();
    assert.match((await getPack()).price, /\p{Number}/u);
  },

  async 'each payment gives a pack receipt of its own'(rig) {
    const billing = rig.launch();
    const first = await pay(rig, billing);
    await billing.finish(first);
    assert.equal(first.productId, 'pack5');
    assert.notEqual((await pay(rig, billing)).receipt, first.receipt);
  },

  async 'a paid pack is listed at every launch until it is finished, which may happen twice'(rig) {
    const purchase = await pay(rig);
    const billing = rig.launch();
    assert.deepEqual(await billing.unfinished(), [purchase]);
    await billing.finish(purchase);
    await billing.finish(purchase);
    assert.deepEqual(await rig.launch().unfinished(), []);
  },

  async 'closing the sheet is not a failure, and leaves nothing behind'(rig) {
    rig.nextPayment('cancelled');
    assert.deepEqual(await rig.launch().buy(), { status: 'cancelled' });
    assert.deepEqual(await rig.launch().unfinished(), []);
  },

  async 'a declined payment rejects, and leaves nothing behind'(rig) {
    rig.nextPayment('declined');
    await assert.rejects(rig.launch().buy());
    assert.deepEqual(await rig.launch().unfinished(), []);
  },

  async 'a pending payment is announced once it is approved'(rig) {
    const billing = rig.launch();
    rig.nextPayment('pending');
    assert.deepEqual(await billing.buy(), { status: 'pending' });

    let stop = () => {};
    const announced = new Promise<void>((resolve) => (stop = billing.onUpdate(resolve)));
    await rig.approvePending();
    await announced;
    stop();
    assert.equal((await billing.unfinished()).length, 1);
  },

  async 'restoring finds Plus and never a pack'(rig) {
    await pay(rig);
    assert.deepEqual(await rig.launch().restore(), []);

    rig.subscribe();
    const restored = await rig.launch().restore();
    assert.deepEqual(
      restored.map((purchase) => parse(VerifyRequestSchema, purchase).productId),
      ['plus'],
    );
    assert.deepEqual(await rig.launch().subscriptions(), restored);
  },
};
