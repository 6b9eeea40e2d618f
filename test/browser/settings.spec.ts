import { fillCard, saveCard } from '../support/order-card';
import { seedHistory, storedFiles } from '../support/stored-history';
import { expect, test } from './support/fixtures';

test('Acceptance 11: Delete all', async ({ app, page }) => {
  await seedHistory(app, [{}, {}, {}]);
  await app.tryOn();
  await app.button('Make order card').click();
  await fillCard(app, 'Not too short');
  await saveCard(app);
  const anonId = await app.anonId();
  const files = await storedFiles(page);
  expect(files.filter((path) => path.includes('/after-'))).toHaveLength(4);
  expect(files).toEqual(
    expect.arrayContaining(['remembered/photo.jpg', expect.stringMatching(/order-card/)]),
  );

  await app.open('/settings');
  await expect(app.text('4 try-ons on this device')).toBeVisible();
  await app.button('Delete all history and photos').click();
  await app.button('Cancel').click();
  expect(await storedFiles(page)).toEqual(files);

  await app.button('Delete all history and photos').click();
  await app.button('Delete everything').click();
  await expect(app.text(/^0 KB$/)).toBeVisible();
  expect(await storedFiles(page)).toEqual([]);
  await expect(app.text(`•••• ${anonId.slice(-4)}`)).toBeVisible();

  await app.open('/history');
  await expect(app.text('No tries yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(app.text('2 of 3 free left').first()).toBeVisible();
  expect(await app.anonId()).toBe(anonId);
});

test('sends nothing more once consent is revoked', async ({ app, page, stack, context }) => {
  await app.open('/settings');
  await app.anonId();
  await page.waitForLoadState('networkidle');
  await app.button('Revoke consent').click();
  await expect(app.text('Consent not given')).toBeVisible();

  const sent: string[] = [];
  page.on('request', (request) => request.url().startsWith(stack.url) && sent.push(request.url()));
  await context.setOffline(true);
  await context.setOffline(false);
  for (const route of ['/', '/store', '/style/french-bob']) {
    await app.open(route);
    await page.waitForLoadState('networkidle');
  }
  await app.button('Try this style').click();
  await expect(app.button('Agree')).toBeVisible();
  expect(sent).toEqual([]);
});

test('remembers the language and the appearance, and shows no id before there is one', async ({
  app,
  page,
}) => {
  await app.open('/settings', { profile: { consentAt: null } });
  await expect(app.text('Anonymous ID')).toHaveCount(0);
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: '日本語' }).click();

  await app.reload();
  await expect(page.locator('html')).toHaveClass(/dark/);
  await app.button('プライバシー').click();
  await expect(page.getByRole('heading', { name: 'サーバーに残るもの' })).toBeVisible();
});
