import type { Page } from '@playwright/test';
import { App } from '../support/app';
import { serveTestSite } from '../support/site';
import { buyPack, enterRecoveryCode, restorePlus } from '../support/store';
import { expect, test } from './support/fixtures';

const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

test('a cancelled or declined payment adds nothing, and a pending one adds its pack once approved', async ({
  app,
  page,
  stack,
}) => {
  await app.open('/store');
  await expect(app.text('never renews and never expires')).toBeVisible();
  await app.button('Buy for £2.99').click();
  await app.button('Close').click();
  await expect(page.getByRole('alert')).toContainText('Purchase cancelled');

  await buyPack(app, 'Always declines');
  await expect(page.getByRole('alert')).toContainText("The payment didn't go through");
  expect(await stack.quotaOf(await app.anonId())).toMatchObject({ packCredits: 0 });

  await buyPack(app, 'Approves after');
  await expect(page.getByRole('alert')).toContainText('Payment pending');
  await app.button('Done').click();
  await expect(figure(page, 'Pack: 5')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([/Pack bought.*\+5/]);
});

test('a purchase whose answer was lost is replayed at launch, and counts once', async ({
  app,
  page,
  stack,
}) => {
  await app.open('/store');
  await app.anonId();
  await page.route('**/purchase/verify', (route) => route.fetch().then(() => route.abort()));
  await buyPack(app);
  await expect(page.getByRole('alert')).toContainText('Your pack is on its way');

  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await app.open('/');
  await expect(page.getByRole('alert')).toContainText('5 generations added');
  expect(await stack.quotaOf(await app.anonId())).toMatchObject({ packCredits: 5 });
});

test('offline, and in a build with no backend, the Store says why it sells nothing', async ({
  app,
  context,
}) => {
  await app.open('/store');
  await app.anonId();
  await context.setOffline(true);
  await expect(app.text(/You.re offline/)).toBeVisible();
  await expect(app.button(/^Buy/)).toBeHidden();
  await context.setOffline(false);
  await expect(app.button(/^Buy/)).toBeVisible();

  const site = await serveTestSite();
  await app.open(`${site.url}/store`);
  await expect(app.text('Not available in this build')).toBeVisible();
  await expect(app.button(/^Buy/)).toBeHidden();
  await site.close();
});

test('Plus is restored only for a running subscription', async ({ app, page }) => {
  await app.open('/store');
  await restorePlus(app, 'New customer');
  await expect(page.getByRole('alert')).toContainText('No Plus subscription was found');
  await restorePlus(app, 'Former subscriber');
  await expect(page.getByRole('alert')).toContainText('subscription has ended');
  await expect(figure(page, 'Plus: None')).toBeVisible();

  await restorePlus(app, 'Plus subscriber');
  await expect(figure(page, 'Plus: 30 of 30')).toBeVisible();
  await expect(app.text(/Active until/)).toBeVisible();
});

test('a recovery code moves the pack to a new phone, which sent nothing until then', async ({
  app,
  page,
  browser,
  stack,
}) => {
  await app.open('/store');
  await buyPack(app);
  const code = await page.getByTestId('recovery-code').innerText();

  const newPhone = new App(await browser.newPage());
  const sent: string[] = [];
  newPhone.page.on('request', (request) => request.url().startsWith(stack.url) && sent.push(request.url()));
  await newPhone.open('/', { profile: { consentAt: null } });
  await newPhone.button('3 of 3 free left. Open the Store').click();
  await newPhone.button(/Enter a recovery code/).click();
  await enterRecoveryCode(newPhone, ' ');
  await expect(newPhone.text('Enter your recovery code.')).toBeVisible();
  expect(sent).toEqual([]);

  await enterRecoveryCode(newPhone, code.slice(1));
  await expect(newPhone.text("isn't recognised")).toBeVisible();
  await enterRecoveryCode(newPhone, ` ${code.toLowerCase().replaceAll('-', ' ')} `);
  await expect(figure(newPhone.page, 'Pack: 5')).toBeVisible();
  expect(await stack.quotaOf(await app.anonId())).toMatchObject({ packCredits: 0 });
  await newPhone.page.close();
});

test('when Auth ends a session for good, the pack follows the phone to its new id', async ({
  app,
  page,
  stack,
}) => {
  await app.open('/store');
  await buyPack(app);
  await page.getByTestId('recovery-code').waitFor();
  const lostId = await app.anonId();
  await page.evaluate(() => {
    const session = JSON.parse(localStorage['forelock.session']);
    localStorage['forelock.session'] = JSON.stringify({ ...session, expiresAt: 0, refreshToken: 'ended' });
  });

  await app.reload();
  await expect.poll(async () => (await stack.quotaOf(lostId)).packCredits).toBe(0);
  await expect(figure(page, 'Pack: 5')).toBeVisible();
  expect(await stack.quotaOf(await app.anonId())).toMatchObject({ packCredits: 5 });
});
