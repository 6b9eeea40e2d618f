import { launch } from './support/launch';
import { readdirSync, readFileSync } from 'node:fs';
import { Image } from 'expo-image';
import sharp from 'sharp';
import { FORMAT_VERSION } from '@/services/records/migrations';
import { EMPTY_DRAFT } from '@/utils/card-draft';
import { CACHE, device } from './mocks/device';
import {
  addTryOn,
  databaseFile,
  PICTURES,
  plainJpeg,
  setDatabaseFile,
  storedFile,
  storedFiles,
} from './support/records';

const CARD = { ...EMPTY_DRAFT, shape: `It's "short"; 短め 💇🏽‍♀️\n<b>`, language: 'ja' as const };
const USER_VERSION_OFFSET = 60;

let app: ReturnType<typeof launch>;
const ids = async () => (await app.listGenerations(99)).map(({ id }) => id);
const begin = async (id: string) =>
  app.beginGeneration({ id, styleId: 'afro', colour: 'keep', before: await plainJpeg('blue') });
const failure = (kind: string) => ({ failure: { kind } });

async function remove(id: string) {
  await app.discardGenerations([id]);
  await app.purgeGenerations([id]);
}

beforeEach(() => {
  device.reset();
  app = launch();
});

it('keeps a try-on and its card over a launch, newest first, with a small thumbnail', async () => {
  await addTryOn(app, 'first');
  await addTryOn(app, 'second');
  await app.saveCard('first', CARD);

  app = launch();
  expect(await app.listGenerations(99)).toMatchObject([
    { id: 'second', hasCard: false },
    {
      id: 'first',
      hasCard: true,
      styleId: 'french-bob',
      colour: 'copper',
      creditSource: 'free',
      width: 240,
      height: 320,
    },
  ]);
  expect(await app.findCard('first')).toEqual(CARD);
  const { thumbnailPath } = (await app.findGeneration('first'))!;
  expect(await sharp(storedFile(thumbnailPath)).metadata()).toMatchObject({ width: 192, height: 256 });
  expect(device.filesUnder(CACHE)).toEqual([]);
});

it('deletes a try-on with its card and files, and a shared photo only with its last user', async () => {
  await addTryOn(app, 'a');
  await addTryOn(app, 'b');
  await app.saveCard('a', CARD);
  await app.saveCardPicture('a', 'cG5n');

  await remove('a');
  const { afterPath, beforePath, thumbnailPath } = (await app.findGeneration('b'))!;
  expect(storedFiles()).toEqual([afterPath, beforePath, thumbnailPath]);
  expect(await app.findCard('a')).toBeNull();

  await remove('b');
  expect(storedFiles()).toEqual([]);
  expect(databaseFile().includes('短め')).toBe(false);
});

it('restores a discarded try-on whole, also after another was purged', async () => {
  await addTryOn(app, 'a');
  await app.saveCard('a', CARD);
  const filesOfA = storedFiles();
  await addTryOn(app, 'b');

  await app.discardGenerations(['a']);
  await remove('b');
  expect(await ids()).toEqual([]);

  await app.restoreGenerations(['a']);
  await app.purgeGenerations(['a']);
  expect(await ids()).toEqual(['a']);
  expect(await app.findCard('a')).toEqual(CARD);
  expect(storedFiles()).toEqual(filesOfA);
});

it('keeps a pending try-on out of History, and in the records until it is settled', async () => {
  await begin('sent');
  app = launch();
  await app.tidyRecords();
  expect(await ids()).toEqual([]);
  expect(await app.pendingGenerations()).toMatchObject([{ id: 'sent', styleId: 'afro' }]);

  await app.failGeneration('sent', 'timeout');
  expect(await app.pendingGenerations()).toEqual([]);
  expect(storedFiles()).toEqual([]);
});

it('loses no file to a sweep or a late failure that runs beside a save', async () => {
  await begin('a');
  const finishing = app.finishGeneration('a', { after: await plainJpeg('red'), creditSource: 'pack' });
  await Promise.all([finishing, app.tidyRecords(), app.failGeneration('a', 'cancelled')]);
  expect(await ids()).toEqual(['a']);
  expect(storedFiles()).toHaveLength(3);
});

it('deletes all photos and caches, and keeps only what settles a credit', async () => {
  await addTryOn(app, 'a');
  await begin('sent');
  await app.files.write('remembered/photo.jpg', 'anBn');
  for (const path of ['ImagePicker/selfie.heic', 'ExponentAsset-font.ttf'])
    device.files.set(`${CACHE}/${path}`, Buffer.of(1));
  const forgetPhoto = jest.fn();
  app.onFilesErased(forgetPhoto);
  await app.tidyRecords();
  expect(storedFiles()).toContain('remembered/photo.jpg');

  await app.deleteEverything();
  expect(await app.measureStorage()).toEqual({ generations: 0, bytes: 0 });
  expect([...device.files.keys()]).toEqual([`${CACHE}/ExponentAsset-font.ttf`]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(forgetPhoto).toHaveBeenCalled();
  expect(await app.pendingGenerations()).toMatchObject([{ id: 'sent' }]);
});

it('names a full disk before a try-on is sent, and leaves one pending whose picture did not fit', async () => {
  await begin('sent');
  device.isFull = true;
  await expect(begin('next')).rejects.toMatchObject(failure('diskFull'));
  const outcome = { after: await plainJpeg('red'), creditSource: 'free' as const };
  await expect(app.finishGeneration('sent', outcome)).rejects.toMatchObject(failure('diskFull'));
  expect(await app.pendingGenerations()).toMatchObject([{ id: 'sent' }]);
});

it('can delete everything on a disk so full that SQLite cannot write', async () => {
  await addTryOn(app, 'a');
  const { files } = device;
  files.delete = (uri) => {
    device.isFull = false;
    return Map.prototype.delete.call(files, uri);
  };
  device.isFull = true;
  await app.deleteEverything();
  expect(await app.measureStorage()).toEqual({ generations: 0, bytes: 0 });
});

it('leaves the records and files of a newer version untouched', async () => {
  await addTryOn(app, 'a');
  await app.files.write('history/known-only-to-the-newer-version.jpg', 'anBn');
  const newer = databaseFile();
  newer.writeUInt32BE(FORMAT_VERSION + 1, USER_VERSION_OFFSET);
  setDatabaseFile(newer);
  const files = storedFiles();

  app = launch();
  await app.tidyRecords();
  for (const attempt of [ids, () => begin('b'), app.deleteEverything]) {
    await expect(attempt()).rejects.toMatchObject(failure('newerRecords'));
  }
  expect(databaseFile().equals(newer)).toBe(true);
  expect(storedFiles()).toEqual(files);
});

it.each([
  ['header', 0],
  ['tables', 4096],
])('keeps the pictures of a database with damaged %s until Delete all starts afresh', async (_part, from) => {
  await addTryOn(app, 'a');
  setDatabaseFile(databaseFile().fill(7, from));

  app = launch();
  await app.tidyRecords();
  await expect(ids()).rejects.toMatchObject(failure('damagedRecords'));
  expect(storedFiles()).toHaveLength(3);

  await app.deleteEverything();
  expect(storedFiles()).toEqual([]);
  await addTryOn(app, 'b');
  expect(await ids()).toEqual(['b']);
});

it.each(Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1))(
  'opens the sample of format %i',
  async (version) => {
    const sample = `test/formats/${version}`;
    setDatabaseFile(readFileSync(`${sample}/records.db`));
    for (const name of readdirSync(`${sample}/history`)) {
      device.files.set(`${PICTURES}/history/${name}`, readFileSync(`${sample}/history/${name}`));
    }
    const files = storedFiles();
    const expected = JSON.parse(readFileSync(`${sample}/expected.json`, 'utf8'));

    await app.tidyRecords();
    expect(await app.listGenerations(99)).toMatchObject(expected.history);
    expect(await app.findCard('with-card')).toMatchObject(expected.card);
    expect(await app.pendingGenerations()).toMatchObject(expected.pending);
    expect(storedFiles()).toEqual(files);
  },
);
