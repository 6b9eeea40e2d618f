import { DRAWN, SELFIE } from '../support/drawn-photos';
import { choose, openFrameEditor, PHOTO_PICK, preview } from '../support/photo-pick';
import type { App } from '../support/app';
import type { Scenes } from './scene';

async function ready(app: App, photo: Parameters<typeof choose>[1] = SELFIE) {
  await app.open(PHOTO_PICK);
  await choose(app, photo);
  await preview(app).waitFor();
}

function refusalOf(draw: () => Buffer | Promise<Buffer>): Scenes[string] {
  return async (app) => {
    await app.open(PHOTO_PICK);
    await choose(app, draw());
    await app.text('Nothing was sent').waitFor();
  };
}

export default {
  async empty(app) {
    await app.open(PHOTO_PICK);
    await app.button('Take a photo').waitFor();
  },
  ready: (app) => ready(app),
  async framed(app) {
    await ready(app, DRAWN.offCentre());
    await app.page.getByRole('radio', { name: 'Copper' }).click();
  },
  async 'frame-editor'(app) {
    await ready(app, DRAWN.offCentre());
    await openFrameEditor(app);
    await app.button('Zoom in').click();
  },
  async checking(app) {
    // The check never loads, so the screen stays as it is.
    await app.page.context().route('**/web-worker*', () => undefined);
    await app.open(PHOTO_PICK);
    await choose(app, SELFIE);
    await app.text('Checking your photo').waitFor();
  },
  async 'last-photo'(app, { stack }) {
    await stack.model.setBehaviour('instant');
    await app.tryOn();
    await app.open('/photo?style=wolf-cut');
    await preview(app).waitFor();
  },
  'no-face': refusalOf(DRAWN.noFace),
  async 'several-faces'(app) {
    await ready(app);
    await choose(app, DRAWN.pair());
    await app.text('Nothing was sent').waitFor();
  },
  'face-too-small': refusalOf(DRAWN.distant),
  'too-small': refusalOf(DRAWN.tiny),
  'too-large': refusalOf(DRAWN.enormous),
  unreadable: refusalOf(() => Buffer.from('a line of text')),
} satisfies Scenes;
