import sharp from 'sharp';
import type { App } from '../support/app';
import { EVERYDAY_CARD, FULL_FIELDS } from '../support/card-texts';
import { cardField, cardPreview, fillCard, openCard, saveCard } from '../support/order-card';
import { storedFiles } from '../support/stored-history';
import { expect, test } from './support/fixtures';

test.use({ deviceScaleFactor: 2 });

/** Each piece of text on the preview, with its lines in pixels of the card. */
function textsOn(app: App) {
  return cardPreview(app).evaluate((preview) => {
    const card = preview.getBoundingClientRect();
    const scale = 1080 / card.width;
    const nodes = document.createTreeWalker(preview, NodeFilter.SHOW_TEXT);
    const texts = [];
    while (nodes.nextNode()) {
      const range = document.createRange();
      range.selectNode(nodes.currentNode);
      const size = parseFloat(getComputedStyle(nodes.currentNode.parentElement!).fontSize);
      const lines = [...range.getClientRects()].map(({ x, y, width, height }) => ({
        left: Math.round((x - card.x) * scale),
        top: Math.round((y + height / 2 - card.y) * scale - size / 2),
        width: Math.floor(width * scale) - 1,
        height: Math.floor(size),
      }));
      texts.push({
        text: nodes.currentNode.textContent!,
        size,
        lines: lines.filter(({ width }) => width > 0),
      });
    }
    return texts;
  });
}

const overlap = (a: sharp.Region, b: sharp.Region) =>
  a.left < b.left + b.width &&
  b.left < a.left + a.width &&
  a.top < b.top + b.height &&
  b.top < a.top + a.height;

/** The correlation of two cards' pixels in a region: 1 when they show the same, and about 0 when unrelated. */
async function likeness(cards: Buffer[], region: sharp.Region) {
  const [a, b] = await Promise.all(
    cards.map(async (card) => {
      const pixels = await sharp(card)
        .resize(1080, 1350, { fit: 'fill' })
        .extract(region)
        .greyscale()
        .blur(2)
        .raw()
        .toBuffer();
      const mean = pixels.reduce((sum, value) => sum + value, 0) / pixels.length;
      return Array.from(pixels, (value) => value - mean);
    }),
  );
  const dot = (left: number[], right: number[]) =>
    left.reduce((sum, value, index) => sum + value * right[index], 0);
  return dot(a, b) / Math.sqrt(dot(a, a) * dot(b, b)) || 0;
}

test('Acceptance 9: Order card', async ({ app, page }) => {
  const id = await app.tryOn('french-bob');
  await app.button('Make order card').click();
  await fillCard(app, ...Object.values(EVERYDAY_CARD));
  const preview = await cardPreview(app).screenshot();
  const texts = await textsOn(app);

  const png = await saveCard(app);
  await expect(app.text('Saved to your photos')).toBeVisible();
  expect(await sharp(png).metadata()).toMatchObject({ format: 'png', width: 1080, height: 1350 });
  expect(await storedFiles(page)).toContain(`history/order-card-${id}.png`);

  expect(await likeness([png, preview], { left: 40, top: 170, width: 1000, height: 600 })).toBeGreaterThan(
    0.97,
  );
  for (const wording of ['French bob', 'does not guarantee the final cut', ...Object.values(EVERYDAY_CARD)]) {
    const { lines } = texts.find(({ text }) => text.includes(wording))!;
    for (const line of lines.filter(({ width }) => width > 50)) {
      expect(await likeness([png, preview], line), wording).toBeGreaterThan(0.7);
    }
  }
});

test('clips nothing and keeps 26 px type with three full fields, in either language', async ({
  app,
  page,
}) => {
  await openCard(app, { styleId: 'curtain-bangs', colour: 'honeyBlonde' });
  const letters = (text: string) => text.replace(/[\s/\u200B]/g, '');

  for (const language of ['English', '日本語']) {
    await page.getByRole('radio', { name: language }).click();
    for (const [kind, typed] of Object.entries(FULL_FIELDS)) {
      await fillCard(app, typed);
      const texts = await textsOn(app);
      const printed = texts.filter(({ text, size }) => letters(text) === letters(typed) && size >= 26);
      expect(printed, `${kind} in ${language}`).toHaveLength(3);

      const outside = texts.filter(({ lines }) =>
        lines.some(
          ({ left, top, width, height }) =>
            left < 20 || top < 20 || left + width > 1060 || top + height > 1340,
        ),
      );
      const colliding = texts.filter((one) =>
        texts.some(
          (other) =>
            other !== one && one.lines.some((line) => other.lines.some((another) => overlap(line, another))),
        ),
      );
      expect(
        [...outside, ...colliding].map(({ text }) => text),
        `${kind} in ${language}`,
      ).toEqual([]);
    }
  }
});

test('translates labels, facts and tapped phrases, keeps typed text, and saves the draft', async ({
  app,
  page,
}) => {
  const typed = '<img src=x> $& "Yuki’s" way';
  await openCard(app, { styleId: 'cat-ears' });
  await expect(cardPreview(app)).toContainText('Just for fun');
  await expect(cardPreview(app)).not.toContainText('Avoid');

  await cardField(app, 'Avoid').fill(typed);
  await page.getByRole('checkbox', { name: 'Not too much thinning' }).click();
  await page.getByRole('radio', { name: '日本語' }).click();
  const editor = page.url();
  await app.button('Back').click();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(app.button(/^Cat ears.*Order card$/)).toBeVisible();
  await app.open(editor);

  await expect(cardField(app, 'Avoid')).toHaveValue(`${typed} Not too much thinning.`);
  await expect(app.text('50/200')).toBeVisible();
  for (const wording of [
    '避けたいこと',
    `${typed} すきすぎない。`,
    '前髪',
    'お楽しみ用',
    '参考イメージです',
  ]) {
    await expect(cardPreview(app)).toContainText(wording);
  }
});

test('fills the screen for the hairdresser, and keeps it awake until closed', async ({ app, page }) => {
  await page.addInitScript(`navigator.wakeLock.request = async () => {
    window.isAwake = true;
    return { release: () => (window.isAwake = false) };
  }`);
  await openCard(app, { card: EVERYDAY_CARD });
  await app.button('Show to hairdresser').click();

  const shown = page.getByRole('dialog');
  await expect(shown).toContainText(EVERYDAY_CARD.avoid);
  expect(await shown.boundingBox()).toEqual({ x: 0, y: 0, ...page.viewportSize() });
  await page.waitForFunction('window.isAwake === true');
  await app.button('Close').click();
  await page.waitForFunction('window.isAwake === false');
});
