import assert from 'node:assert/strict';
import { randomUUID as newId } from 'node:crypto';
import { test } from 'node:test';

import { PACK_CREDITS } from '@contract/limits';
import { createAppStore } from '../../../dev/apple/app-store';
import { createRoot } from '../../../dev/apple/certificates';
import { packToken } from '../../../dev/google-play/tokens';
import { appleRoot } from '../support/stack';
import { atOnce, tally } from '../support/user';
import { assertRefused, type Host } from './host';

const apple = createAppStore(appleRoot);

const refused = (answer: Promise<any>, reason: RegExp) => assertRefused(answer, 'receiptRefused', reason);

export function purchaseTests({ stack, google, users }: Host) {
  const [user] = users;

  async function packCreditsOf(holders: { anonId: string }[]) {
    const quotas = await Promise.all(holders.map(({ anonId }) => stack.quotaOf(anonId)));
    return quotas.map(({ packCredits }) => packCredits);
  }

  for (const [store, receiptFor] of Object.entries({ google: packToken, apple: apple.pack })) {
    test(`one ${store} receipt sent 50 times at once by three users gives exactly 5 credits`, async () => {
      const receipt = receiptFor(newId());
      const answers = await atOnce(50, (index) => users[index % 3].buy(receipt, store));

      assert.deepEqual(tally(answers.map((each) => each.outcome ?? each.message)), {
        granted: 1,
        alreadyGranted: 49,
      });
      assert.deepEqual((await packCreditsOf(users)).sort(), [0, 0, PACK_CREDITS]);
    });
  }

  test('forged, altered, expired, revoked, wrong-app and wrong-product Apple receipts grant nothing', async () => {
    const buy = (receipt: string) => user.buy(receipt, 'apple');
    const altered = apple.pack(newId()).replace(/\..*\./, `.${apple.pack(newId()).split('.')[1]}.`);
    const expired = createAppStore(appleRoot, { leaf: { notAfter: new Date('2021-01-01') } });

    await refused(buy(createAppStore(createRoot()).pack(newId())), /Apple's root/);
    await refused(buy(altered), /signature/);
    await refused(buy(expired.pack(newId())), /out of date/);
    await refused(buy(apple.pack(newId(), { bundleId: 'com.other' })), /another app/);
    await refused(buy(apple.pack(newId(), { productId: 'pack1' })), /another product/);
    await refused(buy(apple.plus(newId(), Date.now() + 60_000)), /another product/);
    await refused(buy(apple.pack(newId(), { environment: 'Sandbox' })), /APP_STORE_ENVIRONMENTS/);

    const revoked = newId();
    await refused(buy(apple.pack(revoked, { revocationDate: Date.now() })), /refunded/);
    await refused(buy(apple.pack(revoked)), /refunded/);
    assert.deepEqual(await packCreditsOf([user]), [0]);
  });

  test('forged, respelt, cancelled, wrong-app and wrong-product Google receipts grant nothing', async () => {
    const sound = packToken(newId());
    for (const token of [
      'forged',
      `${sound}?`,
      `${sound}#`,
      `./${sound}`,
      packToken('1', { packageName: 'a.b' }),
    ]) {
      await refused(user.buy(token), /does not know/);
    }
    await refused(user.buy(packToken(newId(), { productId: 'pack1' })), /another product/);
    await refused(user.buy(packToken(newId(), { cancelled: true })), /cancelled/);
    google.refunded.add(sound);
    await refused(user.buy(sound), /refunded/);
    assert.deepEqual(await packCreditsOf([user]), [0]);
  });

  test('a Google purchase is consumed only once granted, and outlasts an outage at either step', async () => {
    const pending = packToken(newId(), { paidAt: Date.now() + 3_600_000 });
    const receipt = packToken(newId());
    const send = async (token: string) => {
      const { outcome, code } = await user.buy(token);
      return [outcome ?? code, ...(await packCreditsOf([user])), google.consumed.has(token)];
    };

    assert.deepEqual(await send(pending), ['pending', 0, false]);
    google.outage = /purchases/;
    assert.deepEqual(await send(receipt), ['serverError', 0, false]);
    google.outage = /:consume$/;
    assert.deepEqual(await send(receipt), ['granted', 5, false]);
    google.outage = null;
    assert.deepEqual(await send(receipt), ['alreadyGranted', 5, true]);
  });

  test('a recovery code moves the pack credits, and never doubles them', async () => {
    const [buyer, second] = users;
    assert.equal((await buyer.call('purchase/recovery-code')).code, 'noCredits');
    await buyer.buy();
    const { code } = await buyer.call('purchase/recovery-code');

    await assertRefused(
      second.call('purchase/recover', { code: code.slice(1) }),
      'invalidRecoveryCode',
      /No such/,
    );
    assert.equal((await second.call('purchase/recover', { code: ` ${code.toLowerCase()}\n` })).moved, 5);
    assert.deepEqual(await packCreditsOf(users), [0, 5, 0]);

    const answers = await atOnce(21, (index) => users[index % 3].call('purchase/recover', { code }));
    assert.deepEqual(
      answers.filter((each) => each.code),
      [],
    );
    assert.deepEqual((await packCreditsOf(users)).sort(), [0, 0, 5]);
  });
}
