import { buyPack, openAs } from '../support/store';
import { expect, test } from './support/fixtures';

test('Acceptance 2: Free quota', async ({ app, page }) => {
  for (let count = 0; count < 3; count++) await app.tryOn();
  await app.open('/');
  await expect(app.button('0 of 3 free left. Open the Store')).toHaveText(/0 of 3 free left$/);

  await app.open('/style/french-bob');
  await app.button('Try this style').click();
  await expect(page).toHaveURL('/store?style=french-bob');
  await expect(app.text("You're out of try-ons")).toBeVisible();
});

test('Acceptance 3: Pack purchase', async ({ app, page, stack }) => {
  const anonId = await openAs(app, stack, { freeUsed: 3 }, '/style/french-bob');
  await app.button('Try this style').click();
  await buyPack(app);
  await page.getByRole('dialog').getByRole('button', { name: 'Back to French bob' }).click();
  await expect(page).toHaveURL('/style/french-bob');
  expect(await stack.quotaOf(anonId)).toMatchObject({ packCredits: 5 });

  await app.tryOn();
  expect(await stack.quotaOf(anonId)).toMatchObject({ freeUsed: 3, packCredits: 4 });
  await app.open('/');
  await expect(app.button('0 of 3 free left · 4 pack. Open the Store')).toBeVisible();
});

test('Acceptance 5: Month rollover', async ({ app, page, stack }) => {
  const anonId = await openAs(app, stack, { freeUsed: 3, packCredits: 2 }, '/');
  await expect(app.button('0 of 3 free left · 2 pack. Open the Store')).toBeVisible();
  await page.getByRole('tab', { name: 'Finder' }).click();

  await stack.setClock(new Date(Date.parse((await stack.quotaOf(anonId)).resetsAt) + 1000));
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(app.button('3 of 3 free left · 2 pack. Open the Store')).toBeVisible();
});

test('Acceptance 6: Plus subscriber', async ({ app, stack }) => {
  const anonId = await openAs(app, stack, { plus: { used: 29 } }, '/');
  await expect(app.button('1 Plus · 3 of 3 free left. Open the Store')).toBeVisible();

  await app.tryOn();
  expect(await stack.quotaOf(anonId)).toMatchObject({ plusUsed: 30, freeUsed: 0 });
  await app.tryOn();
  expect(await stack.quotaOf(anonId)).toMatchObject({ plusUsed: 30, freeUsed: 1 });
});

test('the anonymous id and its credits outlive a 429, a 5xx and an outage of Auth', async ({
  app,
  page,
  stack,
}) => {
  const anonId = await openAs(app, stack, { packCredits: 5 });
  await page.evaluate(() => {
    localStorage['forelock.session'] = JSON.stringify({
      ...JSON.parse(localStorage['forelock.session']),
      expiresAt: 0,
    });
  });

  const stale = app.text('This is the last one we know');
  for (const status of [429, 503, null]) {
    await page.route('**/auth/v1/token*', (route) =>
      status ? route.fulfill({ status, json: {} }) : route.abort(),
    );
    await app.reload();
    await expect(stale).toBeVisible();
    await expect(page.getByRole('group', { name: 'Pack: 5' })).toBeVisible();
  }

  await page.unrouteAll();
  await stack.setIdentity(anonId, { packCredits: 4 });
  await app.button('Try again').first().click();
  await expect(page.getByRole('group', { name: 'Pack: 4' })).toBeVisible();
  await expect(stale).toBeHidden();
  expect(await app.anonId()).toBe(anonId);
});
