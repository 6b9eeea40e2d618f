import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { App } from '../support/app';
import { misalignment, reshape } from '../support/reshapings';
import { expect, test } from './support/fixtures';

const picture = (app: App, name: string | RegExp) => app.page.getByRole('img', { name });
const view = (app: App, name: string) => app.page.getByRole('radio', { name });

async function download(app: App, ...buttons: string[]) {
  const arrival = app.page.waitForEvent('download');
  for (const name of buttons) await app.button(name).click();
  return readFile(await (await arrival).path());
}

test('Acceptance 8: Long press', async ({ app, page }) => {
  await app.tryOn();
  const after = picture(app, 'After: French bob');
  await expect(after).toHaveJSProperty('naturalWidth', 768);
  const clip = (await after.boundingBox())!;
  const atRest = await page.screenshot({ clip });
  const change = async () => misalignment(atRest, await page.screenshot({ clip }));
  await expect(picture(app, 'Before: your photo')).toHaveCount(0);

  const { x, y } = await app.pointOf(after);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await expect(picture(app, 'Before: your photo')).toHaveCount(1);
  // A finger that drifts neither ends the hold nor turns the page.
  await page.mouse.move(x - 120, y, { steps: 6 });
  expect(await change()).toBeGreaterThan(3);

  await page.mouse.up();
  await expect(picture(app, 'Before: your photo')).toHaveCount(0);
  await expect.poll(change).toBeLessThan(0.5);
  await expect(view(app, 'After')).toBeChecked();
});

test('swiping, wiping and pinching each do their own thing', async ({ app, page }) => {
  await app.tryOn();
  const swipeLeft = () =>
    app.touch([
      { x: 330, y: 280 },
      { x: 60, y: 280 },
    ]);

  await app.touch(
    [
      { x: 170, y: 280 },
      { x: 80, y: 280 },
    ],
    [
      { x: 220, y: 280 },
      { x: 310, y: 280 },
    ],
  );
  await expect(app.button('Zoom out')).toBeVisible();
  const leftEdge = async () => (await picture(app, /^After/).boundingBox())!.x;
  const zoomedEdge = await leftEdge();
  expect(zoomedEdge).toBeLessThan(0);
  await swipeLeft();
  await expect.poll(leftEdge).toBeLessThan(zoomedEdge);
  await expect(view(app, 'After')).toBeChecked();
  await app.button('Zoom out').click();

  await swipeLeft();
  await expect(view(app, 'Side by side')).toBeChecked();
  await swipeLeft();
  await expect(view(app, 'Wipe')).toBeChecked();

  const handle = page.getByRole('slider');
  const grip = await app.pointOf(handle);
  await app.touch([grip, { x: 389, y: grip.y }]);
  await expect(handle).toHaveAttribute('aria-valuenow', '100');
  await expect(view(app, 'Wipe')).toBeChecked();
  await handle.press('ArrowLeft');
  await expect(handle).toHaveAttribute('aria-valuenow', '90');
  await expect(app.text('A reference image only').last()).toBeInViewport();

  await app.button('Back').click();
  await expect(app.button('Try this style')).toBeVisible();
});

test('a picture that the model stretched is saved aligned, alone or beside Before', async ({ app, page }) => {
  let before = Buffer.alloc(0);
  await page.route('**/functions/v1/generate', async (route) => {
    before = Buffer.from(route.request().postDataJSON().photo, 'base64');
    const response = await route.fetch();
    const image = (await reshape(before, 'fill')).toString('base64');
    await route.fulfill({ response, json: { ...(await response.json()), image } });
  });
  await app.tryOn();
  expect(await misalignment(before, await download(app, 'Save to photos', 'After only'))).toBeLessThan(3);

  const both = await download(app, 'Share', 'Before and After');
  for (const left of [40, 812]) {
    const half = await sharp(both).extract({ left, top: 40, width: 748, height: 997 }).toBuffer();
    expect(await misalignment(before, half)).toBeLessThan(4);
  }
});

test('a second style takes the same photo, and both are compared beside the original', async ({
  app,
  page,
}) => {
  await app.tryOn();
  await app.button('Try another style with this photo').click();
  await page.getByRole('searchbox').fill('pompadour');
  await page
    .getByRole('link', { name: /Pompadour/ })
    .or(app.button(/Pompadour/))
    .first()
    .click();
  await app.button('Try this style').click();
  await app.button('Use this photo').click();
  await app.result();

  await app.button('Compare looks').click();
  await app.button('Add a look').click();
  await page.getByRole('checkbox', { name: 'French bob' }).click();
  await app.button('Done').click();
  await expect(app.button('French bob')).toBeVisible();
  await expect(app.button('Pompadour')).toBeVisible();
  expect(await sharp(await download(app, 'Save to photos')).metadata()).toMatchObject({
    width: 1600,
    height: 885,
  });

  await app.button('Remove French bob').click();
  await expect(app.button('French bob')).toBeHidden();
});
