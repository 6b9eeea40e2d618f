import type { App } from '../support/app';
import { EVERYDAY_CARD } from '../support/card-texts';
import { seedHistory, withDatabase, writeStoredFiles } from '../support/stored-history';
import type { Scenes } from './scene';

const ENTRIES = [
  { styleId: 'french-bob', colour: 'chestnut', hoursAgo: 0, card: EVERYDAY_CARD },
  { styleId: 'wolf-cut', hoursAgo: 0.2 },
  { styleId: 'side-swept-pixie', colour: 'platinum', hoursAgo: 24 },
  { styleId: 'face-framing-layers', hoursAgo: 24.1, card: EVERYDAY_CARD },
  { styleId: 'cat-ears', colour: 'pink', hoursAgo: 100 },
  { styleId: 'hollywood-waves', hoursAgo: 9000 },
];

async function list(app: App) {
  await seedHistory(app, ENTRIES);
  await app.open('/history');
  await app.button('Select').waitFor();
}

export default {
  list,
  async selecting(app) {
    await list(app);
    await app.button('Select').click();
    for (const index of [0, 2]) await app.page.getByRole('checkbox').nth(index).click();
  },
  async deleted(app) {
    await list(app);
    await app.button('Delete Wolf cut').click();
    await app.button('Undo').waitFor();
  },
  async empty(app) {
    await app.open('/history');
    await app.text('No tries yet').waitFor();
  },
  async loading(app) {
    await app.page.context().route('**/*.wasm', () => undefined);
    await app.open('/history');
  },
  async 'damaged-picture'(app) {
    const [id] = await seedHistory(app, ENTRIES.slice(0, 2));
    await writeStoredFiles(app.page, [`history/thumbnail-${id}.jpg`], Buffer.from('not a picture'));
    await app.open('/history');
    await app.page.getByRole('img', { name: /no longer/ }).waitFor();
  },
  async 'newer-version'(app) {
    await seedHistory(app, []);
    await withDatabase(app, (db) => db.run('PRAGMA user_version = 1000'));
    await app.open('/history');
    await app.text('Update Forelock').waitFor();
  },
  async 'other-tab'(app) {
    const other = await app.page.context().newPage();
    await other.goto('/history');
    await other.getByText('No tries yet').waitFor({ state: 'attached' });
    await app.open('/history');
    await app.text('open in another tab').waitFor();
  },
} satisfies Scenes;
