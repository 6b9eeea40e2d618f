import { readFile } from 'node:fs/promises';
import type { App } from './app';
import { seedHistory, type Entry } from './stored-history';

export const FIELD_NAMES = ['Desired shape', 'Avoid', 'Styling wishes'];

export const cardField = ({ page }: App, name: string) => page.getByRole('textbox', { name });
export const cardPreview = ({ page }: App) => page.getByRole('img', { name: /^Preview of your order card/ });

export async function openCard(app: App, entry: Entry = {}) {
  const [id] = await seedHistory(app, [entry]);
  await app.open(`/order-card?generation=${id}`);
  await cardPreview(app).waitFor();
}

export async function fillCard(app: App, ...texts: string[]) {
  for (const [index, name] of FIELD_NAMES.entries())
    await cardField(app, name).fill(texts[index] ?? texts[0]);
}

/** Presses Save, and gives the file that the browser downloads in place of adding it to a photo library. */
export async function saveCard(app: App) {
  const download = app.page.waitForEvent('download');
  await app.button('Save').click();
  return readFile(await (await download).path());
}
