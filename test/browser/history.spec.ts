import type { App } from '../support/app';
import { EVERYDAY_CARD } from '../support/card-texts';
import { seedHistory, storedFiles, withDatabase, writeStoredFiles } from '../support/stored-history';
import { expect, test } from './support/fixtures';

const THREE = [
  { styleId: 'french-bob', card: EVERYDAY_CARD },
  { styleId: 'wolf-cut' },
  { styleId: 'mullet', hoursAgo: 9000 },
];

const rows = (app: App) => app.button(/\d:\d\d/);

async function swipeAway(app: App, name: RegExp) {
  const row = app.button(name);
  await app.touch([await app.pointOf(row, 0.9), await app.pointOf(row, 0.2)]);
}

test('deletes with a swipe, undoes it, and at last removes only that try-on’s files', async ({
  app,
  page,
}) => {
  const [bob] = await seedHistory(app, THREE);
  const files = await storedFiles(page);
  await app.open('/history');
  await expect(rows(app)).toHaveText([/French bob.*Order card/, /Wolf cut/, /Mullet/i]);

  await swipeAway(app, /^French bob/);
  await expect(rows(app)).toHaveCount(2);
  await app.button('Undo').click();
  await expect(rows(app).first()).toHaveText(/French bob.*Order card/);

  await app.button('Delete French bob').click();
  await expect.poll(() => storedFiles(page)).toEqual(files.filter((path) => !path.includes(bob)));
  expect(await withDatabase(app, (db) => db.exec('SELECT * FROM order_cards'))).toEqual([]);
});

test('compares or deletes several, and finishes a deletion that a reload cut short', async ({
  app,
  page,
}) => {
  const [bob, wolf, mullet] = await seedHistory(app, THREE);
  await app.open('/history');
  await app.button('Select').click();
  await page.getByRole('checkbox', { name: 'French bob' }).click();
  await expect(app.button('Compare')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Wolf cut' }).click();
  await app.button('Compare').click();
  await page.waitForURL(
    (url) => url.pathname === '/compare' && url.searchParams.get('ids') === `${bob},${wolf}`,
  );

  await app.button('Back').click();
  await app.button('Delete').click();
  await expect(app.text('2 try-ons deleted')).toBeVisible();
  await app.reload();
  await expect(rows(app)).toHaveCount(1);
  await expect
    .poll(() => storedFiles(page))
    .toEqual([`history/after-${mullet}.jpg`, 'history/before-selfie.jpg', `history/thumbnail-${mullet}.jpg`]);
});

test('scrolls to the end of a long History, past a damaged picture', async ({ app, page }) => {
  const [newest] = await seedHistory(app, [...Array(44).fill({}), { styleId: 'wolf-cut' }]);
  await writeStoredFiles(page, [`history/thumbnail-${newest}.jpg`], Buffer.from('not a picture'));
  await app.open('/history');
  await expect(page.getByRole('img', { name: 'This picture is no longer on this device' })).toHaveCount(1);

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.button(/^Wolf cut/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('tells a second tab why it has no History, until the first one closes', async ({
  app,
  page,
  context,
}) => {
  await seedHistory(app, [{}]);
  await app.open('/history');
  await expect(rows(app)).toHaveCount(1);

  const second = await context.newPage();
  await second.goto('/history');
  await expect(second.getByText('Forelock is open in another tab')).toBeVisible();
  await page.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  await expect(second.getByRole('button', { name: /^French bob/ })).toBeVisible();
});
