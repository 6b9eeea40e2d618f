import type { IdentityState, Stack } from '../../dev/stack';
import type { App } from './app';

/** Loads a route as a user who has agreed and whose balance is in this state. Gives their id. */
export async function openAs(app: App, stack: Stack, state: IdentityState, path = '/store') {
  await app.open(path);
  const anonId = await app.anonId();
  const quota = await stack.setIdentity(anonId, state);
  await app.reload();
  await app.page.waitForFunction((expected) => {
    const known = JSON.parse(localStorage['forelock.quota']).state.quota;
    return (['freeUsed', 'packCredits', 'plusActive'] as const).every((key) => known[key] === expected[key]);
  }, quota);
  return anonId;
}

/** In the Store, through the test store's sheet. */
export async function buyPack(app: App, card = 'Always approves') {
  await app.button(/^Buy for|^See the price and buy/).click();
  await app.page.getByRole('radio', { name: card }).click();
  await app.button('Pay').click();
}

export async function restorePlus(app: App, account: string) {
  await app.button('Restore Plus').click();
  await app.page.getByRole('radio', { name: account }).click();
  await app.button('Continue').click();
}

/** With the recovery sheet open. */
export async function enterRecoveryCode(app: App, code: string) {
  await app.page.getByRole('textbox', { name: 'Recovery code' }).fill(code);
  await app.button('Recover credits').click();
}
