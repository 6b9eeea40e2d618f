import type { App } from './app';

export const PHOTO_PICK = '/photo?style=french-bob';

/** Chooses a file, or bytes as a file, from the library. */
export async function choose(app: App, photo: string | Buffer | Promise<Buffer>, mimeType = 'image/jpeg') {
  const file = typeof photo === 'string' ? photo : { name: 'photo', mimeType, buffer: await photo };
  await app.choosePhoto(file as string);
}

export const preview = (app: App) => app.page.getByRole('img', { name: 'Your photo', exact: true });

export async function previewBytes(app: App) {
  const source = await preview(app).getAttribute('src');
  return Buffer.from(source!.split(',')[1], 'base64');
}

export const frameStage = (app: App) => app.page.getByRole('img', { name: /^Your face is/ });

export async function openFrameEditor(app: App) {
  await app.button('Adjust frame').click();
  await frameStage(app).locator('img').waitFor();
}

/** Confirms the photo, and gives what the app then sends. */
export async function confirm(app: App) {
  const sending = app.page.waitForRequest(
    (request) => request.method() === 'POST' && request.url().endsWith('/generate'),
  );
  await app.button('Use this photo').click();
  const { styleId, colour, photo } = (await sending).postDataJSON();
  return { styleId, colour, photo: Buffer.from(photo, 'base64') };
}
