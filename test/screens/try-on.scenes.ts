import type { Behaviour } from '../../dev/image-model/control';
import { openAs } from '../support/store';
import type { Scenes } from './scene';

function whenTheModel(behaviour: Behaviour, wording: string): Scenes[string] {
  return async (app, { stack }) => {
    await stack.model.setBehaviour(behaviour);
    await app.startTryOn();
    await app.text(wording).waitFor();
  };
}

function resultAs(view: string): Scenes[string] {
  return async (app) => {
    await app.tryOn();
    await app.page.getByRole('radio', { name: view }).click();
  };
}

const styling = whenTheModel('hold', 'Styling your hair');

export default {
  generating: styling,
  result: resultAs('After'),
  'side-by-side': resultAs('Side by side'),
  wipe: resultAs('Wipe'),
  async 'save-sheet'(app) {
    await app.tryOn();
    await app.button('Save to photos').click();
  },
  async 'compare-one'(app) {
    await app.tryOn();
    await app.button('Compare looks').click();
    await app.button('Add a look').waitFor();
  },
  async 'compare-picker'(app) {
    await app.tryOn('wolf-cut');
    await app.tryOn();
    await app.button('Compare looks').click();
    await app.button('Add a look').click();
    await app.page.getByRole('checkbox').click();
  },
  async compare(app, { stack }) {
    await openAs(app, stack, { packCredits: 5 });
    const ids = [];
    for (const style of ['french-bob', 'wolf-cut', 'side-swept-pixie', 'digital-perm'])
      ids.push(await app.tryOn(style));
    await app.open(`/compare?ids=${ids}`);
    await app.button('Share').waitFor();
  },
  'model-error': whenTheModel('fail', 'No credit was used'),
  refused: whenTheModel('refuse', 'No credit was used'),
  async cancelled(app, world) {
    await styling(app, world);
    await app.button('Cancel').click();
    await app.text('No credit was used').waitFor();
  },
  async 'connection-lost'(app) {
    await app.page.route('**/functions/v1/generate{,/cancel}', (route) => route.abort());
    await app.startTryOn();
    await app.text("couldn't check your credit").waitFor();
  },
  async offline(app) {
    await app.open('/photo?style=french-bob');
    await app.choosePhoto();
    await app.button('Use this photo').click({ trial: true });
    await app.page.context().setOffline(true);
    await app.button('Use this photo').click();
    await app.text('No credit was used').waitFor();
  },
  async paused(app, { stack }) {
    await stack.setGenerationEnabled(false);
    await app.open('/style/french-bob');
    await app.button('Generation paused').waitFor();
  },
  async gone(app) {
    await app.open('/result?id=deleted');
    await app.button('Browse styles').waitFor();
  },
} satisfies Scenes;
