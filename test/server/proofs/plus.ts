import assert from 'node:assert/strict';
import { randomUUID as newId } from 'node:crypto';
import { test } from 'node:test';

import { createAppStore } from '../../../dev/apple/app-store';
import { plusToken } from '../../../dev/google-play/tokens';
import { appleRoot } from '../support/stack';
import { atOnce, tally } from '../support/user';
import { assertRefused, type Host } from './host';

const apple = createAppStore(appleRoot);
const now = Date.now();
const inDays = (days: number) => now + days * 86_400_000;

export function plusTests({ google, users }: Host) {
  const [user] = users;

  test('ids on one subscription share its 30', async () => {
    const receipt = plusToken(newId(), inDays(10));
    for (const each of users) assert.equal((await each.restore(receipt)).outcome, 'plusActive');

    const answers = await atOnce(32, (index) => users[index % 3].tryOn());
    assert.deepEqual(tally(answers.map((each) => each.creditSource ?? each.message)), { plus: 30, free: 2 });
    assert.equal((await user.restore(receipt)).quota.plusUsed, 30);
  });

  test("Plus follows Google's word", async () => {
    const outcomeOf = async (receipt: string) => (await user.restore(receipt)).outcome;
    await assertRefused(
      user.restore(plusToken(newId(), inDays(9), { productId: 'gold' })),
      'receiptRefused',
      /product/,
    );
    assert.equal(await outcomeOf(plusToken(newId(), inDays(-1))), 'plusExpired');
    assert.equal(await outcomeOf(plusToken(newId(), inDays(9), { state: 'ON_HOLD' })), 'plusExpired');

    const notRenewing = plusToken(newId(), inDays(9), { state: 'CANCELED' });
    assert.equal(await outcomeOf(notRenewing), 'plusActive');
    google.refunded.add(notRenewing);
    assert.equal(await outcomeOf(notRenewing), 'plusExpired');
  });

  test("Plus follows Apple's latest period, and an older receipt undoes nothing", async () => {
    const id = newId();
    const restore = (days: number, changes = {}) =>
      user.restore(apple.plus(id, inDays(days), changes), 'apple');

    assert.equal((await restore(-20)).outcome, 'plusExpired');
    assert.equal((await restore(10)).outcome, 'plusActive');
    assert.equal((await restore(-20)).quota.plusExpiresAt, new Date(inDays(10)).toISOString());

    await assertRefused(restore(-20, { revocationDate: inDays(-1) }), 'receiptRefused', /refunded/);
    assert.equal((await user.call('quota')).plusActive, true);
    await assertRefused(restore(10, { revocationDate: inDays(-1) }), 'receiptRefused', /refunded/);
    assert.equal((await restore(10)).outcome, 'plusExpired');
    assert.equal((await restore(40)).outcome, 'plusActive');
  });
}
