import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createNodeBackend, memoryKeychain } from '../../dev/commands/node-backend';
import type { App } from '../support/app';
import { SELFIE } from '../support/drawn-photos';
import { serveTestSite } from '../support/site';
import { buyPack, enterRecoveryCode, openAs, restorePlus } from '../support/store';
import type { Scenes } from './scene';

function bringToMiddle(app: App, text: string) {
  return app
    .text(text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function afterBuying(app: App, card: string | undefined, outcome: string) {
  await app.open('/store');
  await buyPack(app, card);
  await bringToMiddle(app, outcome);
}

export default {
  balance: (app, { stack }) => openAs(app, stack, { freeUsed: 1, packCredits: 5 }),
  'out-of-credits': (app, { stack }) => openAs(app, stack, { freeUsed: 3 }, '/store?style=french-bob'),
  async 'test-store'(app) {
    await app.open('/store');
    await app.button(/^Buy for/).click();
    await app.button('Pay').waitFor();
  },
  async bought(app, { stack }) {
    await openAs(app, stack, { freeUsed: 3 }, '/store?style=french-bob');
    await buyPack(app);
    await app.page.getByTestId('recovery-code').waitFor();
  },
  pending: (app) =>
    afterBuying(app, 'Approves after', 'Payment pending').then(() =>
      app.page.route('**/purchase/verify', () => {}),
    ),
  failed: (app) => afterBuying(app, 'Always declines', "didn't go through"),
  async cancelled(app) {
    await app.open('/store');
    await app.button(/^Buy for/).click();
    await app.button('Close').click();
    await bringToMiddle(app, 'Purchase cancelled');
  },
  async unconfirmed(app) {
    await app.page.route('**/purchase/verify', (route) => route.abort());
    await afterBuying(app, undefined, 'on its way');
  },
  async offline(app, { stack }) {
    await openAs(app, stack, { freeUsed: 2 });
    await app.page.context().setOffline(true);
    await bringToMiddle(app, 'offline');
  },
  async 'server-down'(app, { stack }) {
    await openAs(app, stack, { freeUsed: 2 });
    await app.page.route('**/functions/**', (route) => route.abort());
    await app.reload();
    await app.text('last one we know').waitFor();
  },
  async unavailable(app) {
    const site = await serveTestSite();
    app.page.once('close', site.close);
    await app.open(`${site.url}/store`);
    await bringToMiddle(app, 'Not available');
  },
  async 'without-consent'(app) {
    await app.open('/store', { profile: { consentAt: null } });
    await bringToMiddle(app, 'Recent activity');
  },
  async activity(app, { stack }) {
    await openAs(app, stack, { freeUsed: 2 });
    await buyPack(app);
    await app.button('Done').click();
    const session = await app.page.evaluate(() => localStorage['forelock.session']);
    const backend = createNodeBackend(stack, { keychain: memoryKeychain(new Map([['session', session]])) });
    const request = {
      styleId: 'afro',
      promptHints: '',
      colour: 'keep',
      photoBase64: await readFile(SELFIE, 'base64'),
    } as const;
    for (const behaviour of ['instant', 'fail', 'instant'] as const) {
      await stack.model.setBehaviour(behaviour);
      await backend.generate({ ...request, requestId: randomUUID() }).catch(() => {});
    }
    await app.reload();
    await bringToMiddle(app, 'Credit refunded');
  },
  async plus(app) {
    await app.open('/store');
    await restorePlus(app, 'Plus subscriber');
    await bringToMiddle(app, 'Plus is restored');
  },
  async recover(app) {
    await app.open('/store');
    await app.button(/Enter a recovery code/).click();
    await enterRecoveryCode(app, '7GQ2M-0XKD4-TR9WB');
    await app.text("isn't recognised").waitFor();
  },
  async paused(app, { stack }) {
    await stack.setGenerationEnabled(false);
    await openAs(app, stack, { plus: { used: 12 } });
  },
  chip: (app, { stack }) => openAs(app, stack, { freeUsed: 1, packCredits: 5 }, '/'),
  'chip-plus': (app, { stack }) => openAs(app, stack, { packCredits: 15, plus: { used: 1 } }, '/'),
} satisfies Scenes;
