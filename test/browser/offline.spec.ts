import sharp from 'sharp';
import { cardField, fillCard, saveCard } from '../support/order-card';
import { seedHistory } from '../support/stored-history';
import { expect, test } from './support/fixtures';

test('browses, opens History and edits a card with the network off, and says so for the rest', async ({
  app,
  page,
  context,
}) => {
  const tab = (name: string) => page.getByRole('tab', { name });
  await seedHistory(app, [{ styleId: 'wolf-cut' }]);
  // After Home, a browser fetches the chunks that a phone has in its bundle. The exporter's is the last.
  const exporterLoaded = page.waitForEvent('requestfinished', (request) =>
    request.url().includes('html2canvas'),
  );
  await app.open('/');
  await app.anonId();
  await exporterLoaded;
  await context.setOffline(true);

  await tab('History').click();
  await app.button(/^Wolf cut.*\d:\d\d/).click();
  await app.button('Make order card').click();
  await fillCard(app, 'Written on the underground');
  expect(await sharp(await saveCard(app)).metadata()).toMatchObject({ width: 1080, height: 1350 });
  await page.goBack();
  await app.button('Make order card').click();
  await expect(cardField(app, 'Avoid')).toHaveValue('Written on the underground');
  await page.goBack();
  await page.goBack();

  await tab('Home').click();
  await app
    .button(/free left/)
    .first()
    .click();
  await expect(app.text("You're offline").first()).toBeVisible();
  await page.goBack();

  await tab('Styles').click();
  await page.getByRole('searchbox').fill('french bob');
  await page
    .getByRole('link', { name: /^French bob/ })
    .or(app.button(/^French bob/))
    .first()
    .click();
  await app.button('Try this style').click();
  await expect(app.text("You're offline").first()).toBeVisible();
});
