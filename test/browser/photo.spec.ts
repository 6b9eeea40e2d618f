import sharp from 'sharp';
import type { App } from '../support/app';
import { differenceOf, DRAWN, metadataIn, SELFIE } from '../support/drawn-photos';
import {
  choose,
  confirm,
  frameStage,
  openFrameEditor,
  PHOTO_PICK,
  preview,
  previewBytes,
} from '../support/photo-pick';
import { expect, test } from './support/fixtures';

async function facePosition(app: App) {
  const label = await frameStage(app).getAttribute('aria-label');
  const [across, down, width] = label!.match(/\d+/g)!.map(Number);
  return { across, down, width };
}

test.beforeEach(({ app }) => app.open(PHOTO_PICK));

test('what is previewed is what is sent: upright, bare of metadata, in the chosen colour', async ({
  app,
  page,
}) => {
  await choose(app, DRAWN.tagged());
  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName('Keep mine');
  await page.getByRole('radio', { name: 'Copper' }).click();
  const shown = await previewBytes(app);
  const sent = await confirm(app);

  expect(sent).toMatchObject({ styleId: 'french-bob', colour: 'copper' });
  expect(sent.photo.equals(shown)).toBe(true);
  expect(await differenceOf(sent.photo, SELFIE)).toBeLessThan(2);
  expect(await metadataIn(sent.photo)).toEqual([]);
});

test('a second style takes two taps, until the photo is forgotten', async ({ app }) => {
  await app.button('Sample: bob').click();
  const first = await confirm(app);
  await app.result();

  await app.open('/style/wolf-cut');
  await app.button('Try this style').click();
  const second = await confirm(app);
  expect(second).toMatchObject({ styleId: 'wolf-cut', colour: 'keep' });
  expect(second.photo.equals(first.photo)).toBe(true);
  await app.result();

  await app.open(PHOTO_PICK);
  await app.button('Forget this photo').click();
  await expect(app.text('See it on you')).toBeVisible();
  await app.reload();
  await expect(app.text('See it on you')).toBeVisible();
});

test('each refusal has its own message, sends nothing and keeps the previous photo', async ({
  app,
  page,
}) => {
  await choose(app, SELFIE);
  const previous = await previewBytes(app);
  const refusals = [
    [DRAWN.noFace(), "couldn't find a face"],
    [DRAWN.pair(), 'a photo of one person'],
    [DRAWN.distant(), 'Your face is too small'],
    [DRAWN.tiny(), 'at least 512 px'],
    [DRAWN.enormous(), '250 megapixels and 150 MB'],
    [Buffer.from('a line of text'), 'JPEG, PNG and WebP', 'text/plain'],
  ] as const;
  for (const [photo, message, mimeType] of refusals) {
    await choose(app, photo, mimeType);
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(app.button('Use this photo')).toBeHidden();
  }
  await app.button('Back to my previous photo').click();

  expect((await previewBytes(app)).equals(previous)).toBe(true);
  expect((await page.requests()).filter((request) => request.url().endsWith('/generate'))).toEqual([]);
});

test('an off-centre face is framed, and the frame follows fingers and buttons', async ({ app }) => {
  await choose(app, DRAWN.offCentre());
  await expect(app.text('Framed for you')).toBeVisible();
  const suggested = await previewBytes(app);
  await openFrameEditor(app);
  const start = await facePosition(app);
  expect(start.across).toBe(50);

  const at = (across: number) => app.pointOf(frameStage(app), across);
  await app.touch([await at(0.45), await at(0.05)], [await at(0.55), await at(0.95)]);
  await expect(app.button('Zoom in')).toBeDisabled();
  expect((await facePosition(app)).width).toBeGreaterThan(start.width * 1.5);
  await app.touch([await at(0.8), await at(0.2)]);
  await expect(app.button('Move photo left')).toBeDisabled();
  const dragged = await facePosition(app);
  expect(Math.abs(dragged.across - dragged.width / 2), 'the face stops at the edge').toBeLessThanOrEqual(1);
  await app.button('Move photo right').click();
  expect((await facePosition(app)).across).toBeGreaterThan(dragged.across);
  await app.button('Done').click();
  await expect(frameStage(app)).toBeHidden();
  expect(await sharp(await previewBytes(app)).metadata()).toMatchObject({ width: 512, height: 683 });

  await openFrameEditor(app);
  await app.button('Reset').click();
  await app.button('Done').click();
  expect((await confirm(app)).photo.equals(suggested)).toBe(true);
});

test('a face check that could not be fetched says so, and is fetched again', async ({
  app,
  page,
  context,
}) => {
  await context.route('**/web-worker*', (route) => route.abort());
  await app.reload();
  await choose(app, SELFIE);
  await expect(page.getByRole('alert')).toContainText("couldn't check this photo");
  await context.unrouteAll();
  await choose(app, SELFIE);
  await expect(preview(app)).toBeVisible();
});
