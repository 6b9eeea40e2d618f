// Real photos, as people save them. The preview is the JPEG that is sent, as photo.spec.ts shows.
import { readdirSync } from 'node:fs';
import sharp from 'sharp';
import type { App } from '../support/app';
import { differenceOf, metadataIn } from '../support/drawn-photos';
import {
  choose,
  confirm,
  frameStage,
  openFrameEditor,
  PHOTO_PICK,
  preview,
  previewBytes,
} from '../support/photo-pick';
import { hasShared, sharedPath } from '../support/shared';
import { expect, test } from './support/fixtures';

const UNREADABLE = /can't read this photo.*JPEG, PNG and WebP/;
const CLEAN = sharedPath('photos/as-saved/clean.jpg');

type Check = (jpeg: Buffer, path: string, app: App) => Promise<void>;

const sameAs =
  (reference?: string, tolerance = 1.5): Check =>
  async (jpeg, path) =>
    expect(await differenceOf(jpeg, reference ?? path)).toBeLessThan(tolerance);

const sameAsClean =
  (tolerance?: number): Check =>
  async (jpeg, path, app) => {
    const { autoOrient } = await sharp(path).metadata();
    const height = Math.min(autoOrient.height, 1024);
    expect(await sharp(jpeg).metadata()).toMatchObject({ width: height * 0.75, height });
    await sameAs(CLEAN, tolerance)(jpeg, path, app);
  };

const framed =
  (widest: number): Check =>
  async (jpeg, _, app) => {
    await expect(app.text('Framed for you')).toBeVisible();
    expect((await sharp(jpeg).metadata()).width).toBeLessThanOrEqual(widest);
    await openFrameEditor(app);
    await expect(frameStage(app)).toHaveAccessibleName(/is [45]\d% across and [345]\d% down/);
    await app.page.getByRole('dialog').getByRole('button', { name: 'Back' }).click();
  };

/** The first line that matches a file gives its refusal, or what its picture must be. */
const OUTCOMES: [RegExp, RegExp | Check][] = [
  [/^(portraits|covered)\/|alpha/, sameAs()],
  [/^no-face/, /couldn't find a face/],
  [/one-near-one-far/, framed(750)],
  [/^several/, /a photo of one person/],
  [/too-small/, /too small.*512 px/],
  [/truncated/, /can't read this photo|couldn't find a face/],
  [/empty|text-named|heic/, UNREADABLE],
  [/screenshot|off-centre/, framed(768)],
  [/cmyk/, sameAsClean(30)],
  [/^as-saved/, sameAsClean()],
];

test.skip(!hasShared, 'The test photos are not beside the project');

for (const folder of ['portraits', 'covered', 'several', 'no-face', 'as-saved']) {
  test(`every photo in ${folder} gets its outcome`, async ({ app, page }) => {
    const names = readdirSync(sharedPath('photos', folder));
    expect(names).not.toEqual([]);
    await app.open(PHOTO_PICK);
    const verdict = preview(app).or(page.getByRole('alert'));
    for (const name of names) {
      await test.step(name, async () => {
        const path = sharedPath('photos', folder, name);
        const [, outcome] = OUTCOMES.find(([files]) => files.test(`${folder}/${name}`))!;
        const [previous] = await verdict.elementHandles();
        await choose(app, path);
        await previous?.waitForElementState('hidden');
        if (outcome instanceof RegExp) return expect(verdict).toContainText(outcome);

        const jpeg = await previewBytes(app);
        const { format, space, width, height } = await sharp(jpeg).metadata();
        expect({ format, space, metadata: await metadataIn(jpeg) }).toEqual({
          format: 'jpeg',
          space: 'srgb',
          metadata: [],
        });
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(512);
        expect(Math.max(width, height)).toBeLessThanOrEqual(1024);
        await outcome(jpeg, path, app);
      });
    }
  });
}

test("a photo's position and camera name are not sent", async ({ app }) => {
  await app.open(PHOTO_PICK);
  await choose(app, sharedPath('photos/as-saved/orientation-6-gps.jpg'));
  const { photo } = await confirm(app);
  expect(await metadataIn(photo)).toEqual([]);
  expect(await differenceOf(photo, CLEAN)).toBeLessThan(1.5);
});
