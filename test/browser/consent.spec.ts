import { serveTestSite } from '../support/site';
import { expect, test } from './support/fixtures';

test('Acceptance 1: Fresh install', async ({ app, page, siteUrl }) => {
  const outside: string[] = [];
  page.context().on('request', (request) => {
    if (request.url().startsWith('http') && !request.url().startsWith(siteUrl)) outside.push(request.url());
  });
  await app.open('/', { profile: null });
  await app.button('Decline and just browse').click();
  await expect(app.text('3 of 3 free left')).toBeVisible();

  await app.open('/style/french-bob', { profile: null });
  const sheet = page.getByRole('dialog', { name: 'Before you try a style' });
  for (const refusal of ['Decline and just browse', 'Close']) {
    await app.button('Try this style').click();
    await expect(sheet).toContainText('No photo is kept on the server');
    await app.button(refusal).click();
    await expect(sheet).toBeHidden();
  }
  await page.waitForLoadState('networkidle');
  expect(outside).toEqual([]);

  await app.button('Try this style').click();
  await app.button('Agree').click();
  await expect(app.button('Choose from library')).toBeVisible();
  await expect.poll(() => outside.length).toBeGreaterThan(0);
});

test('Agree leads Home, makes the session and is remembered', async ({ app, stack }) => {
  await app.open('/', { profile: null });
  await app.button('Agree').click();
  await expect(app.text('3 of 3 free left')).toBeVisible();
  expect(await stack.quotaOf(await app.anonId())).toMatchObject({ freeUsed: 0 });
  await app.reload();
  await expect(app.text('3 of 3 free left')).toBeVisible();
  await expect(app.button('Agree')).toBeHidden();
});

test('with no backend the app browses, and says that try-ons are unavailable', async ({ app, page }) => {
  const site = await serveTestSite();
  await app.open(site.url, { profile: null });
  await app.button('Agree').click();
  await page.getByRole('tab', { name: 'Styles' }).click();
  await page.getByRole('searchbox').fill('french bob');
  await page
    .getByRole('link', { name: /French bob/ })
    .or(app.button(/French bob/))
    .first()
    .click();
  await expect(app.button('Try-ons are unavailable')).toBeDisabled();
  await site.close();
});
