import { launch } from './support/launch';
import sharp from 'sharp';
import { EMPTY_DRAFT } from '@/utils/card-draft';
import { device } from './mocks/device';
import { openDatabaseAsync } from './mocks/expo-sqlite';
import { addTryOn, databaseFile, setDatabaseFile, storedFile, storedFiles } from './support/records';

type App = ReturnType<typeof launch>;

const REMEMBERED = 'remembered/photo.jpg';
const CARD = { ...EMPTY_DRAFT, avoid: 'No razor.' };

async function exportCard(app: App, id: string) {
  await app.saveCard(id, CARD);
  const png = await sharp({ create: { width: 8, height: 10, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
  await app.saveCardPicture(id, png.toString('base64'));
}

async function deleteBoth(app: App) {
  await app.discardGenerations(['shares-photo', 'with-card']);
  await app.purgeGenerations(['shares-photo', 'with-card']);
}

/** Starts the app again, checks that rows and files agree and that each file is whole, and gives History. */
async function historyAtNextLaunch() {
  const app = launch();
  await app.tidyRecords();
  for (const { id } of await app.pendingGenerations()) await app.failGeneration(id, 'undelivered');
  const history = await app.listGenerations(99);

  const db = await openDatabaseAsync('records.db');
  const cards = await db.getAllAsync<{ path: string }>(
    'SELECT exported_path AS path FROM order_cards WHERE path NOT NULL',
  );
  const named = history
    .flatMap((entry) => [entry.beforePath, entry.afterPath, entry.thumbnailPath])
    .concat(cards.map(({ path }) => path));
  expect(await db.getAllAsync('PRAGMA foreign_key_check')).toEqual([]);
  expect(new Set(storedFiles().filter((path) => path !== REMEMBERED))).toEqual(new Set(named));
  await Promise.all(named.map((path) => sharp(storedFile(path)).raw().toBuffer()));
  if (history.length === 0) expect(storedFiles()).toEqual([]);
  return history.map(({ id }) => id).join(' ');
}

/** Kills the app after none of the action's writes, then after one, and so on. Gives each History that follows. */
async function outcomesOf(action: (app: App) => Promise<unknown>) {
  const files = new Map(device.files);
  const database = device.databases.size > 0 && databaseFile();
  const outcomes = new Set<string>();
  for (let steps = 0, wasKilled = true; wasKilled; steps++) {
    device.reset();
    device.files = new Map(files);
    if (database) setDatabaseFile(database);
    const app = launch();
    device.stepsLeft = steps;
    await action(app).catch(() => expect(device.wasKilled).toBe(true));
    wasKilled = device.wasKilled;
    outcomes.add(await historyAtNextLaunch());
  }
  return [...outcomes];
}

beforeEach(() => device.reset());

it('survives a kill at each step of the very first save, which also makes the database', async () => {
  expect(await outcomesOf((app) => addTryOn(app, 'new'))).toEqual(['', 'new']);
});

it.each<[string, (app: App) => Promise<unknown>, string[]]>([
  ['a save from the same photo', (app) => addTryOn(app, 'new'), ['new with-card shares-photo kept']],
  ['exporting a card', (app) => exportCard(app, 'kept'), []],
  ['exporting a card again', (app) => exportCard(app, 'with-card'), []],
  ['deleting two try-ons', deleteBoth, ['kept']],
  ['deleting everything', (app) => app.deleteEverything(), ['']],
])('survives a kill at each step of %s', async (_name, action, changed) => {
  const app = launch();
  await addTryOn(app, 'kept');
  await addTryOn(app, 'shares-photo');
  await addTryOn(app, 'with-card', { photo: 'green' });
  await exportCard(app, 'with-card');
  await app.files.write(REMEMBERED, 'anBn');

  expect(await outcomesOf(action)).toEqual(['with-card shares-photo kept', ...changed]);
});
