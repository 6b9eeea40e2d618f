import { readFileSync } from 'node:fs';
import { Image } from 'expo-image';
import sharp from 'sharp';
import { CACHE, device } from '../../../test/native/mocks/device';
import { ImageManipulator, unreleased } from '../../../test/native/mocks/expo-image-manipulator';
import { differenceOf, DRAWN, metadataIn, SELFIE } from '../../../test/support/drawn-photos';
import { preparePhoto } from './prepare-photo';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));

const PICKED = `${CACHE}/ImagePicker/picked`;

let visit;

beforeEach(() => {
  device.reset();
  unreleased.clear();
  visit = new AbortController();
});

afterEach(() => {
  visit.abort();
  expect(device.filesUnder(CACHE)).toEqual([]);
  expect(unreleased.size).toBe(0);
});

async function prepare(content, described = {}) {
  device.files.set(PICKED, await content);
  const photo = await preparePhoto({ uri: PICKED, width: 0, height: 0, ...described }, visit.signal);
  return { ...photo, sent: Buffer.from(photo.jpeg.base64, 'base64') };
}

it('sends a tagged photo upright, without metadata, whatever sides the picker reports', async () => {
  const { jpeg, sent } = await prepare(DRAWN.tagged(), { width: 1024, height: 768 });
  expect(jpeg).toMatchObject({ width: 768, height: 1024 });
  expect(await differenceOf(sent, SELFIE)).toBeLessThan(2);
  expect(await metadataIn(sent)).toEqual([]);
});

it('lays a cut-out on white', async () => {
  const { sent } = await prepare(DRAWN.cutOut());
  const [red, green, blue] = await sharp(sent).raw().toBuffer();
  expect(Math.min(red, green, blue)).toBeGreaterThan(250);
  expect(await differenceOf(sent, await DRAWN.cutOut())).toBeLessThan(2);
});

it('sends what is inside the frame of an off-centre photo', async () => {
  const { frame, sent } = await prepare(DRAWN.offCentre());
  const inside = sharp(await DRAWN.offCentre()).extract({
    left: frame.x,
    top: frame.y,
    width: frame.width,
    height: frame.height,
  });
  expect(frame.x + frame.width).toBeLessThan(1000);
  expect(await differenceOf(sent, await inside.toBuffer())).toBeLessThan(2);
});

it('has a 200 MP photo shrunk as it is decoded', async () => {
  Image.loadAsync.mockImplementation((uri) => {
    const loading = ImageManipulator.manipulate(uri);
    return loading.renderAsync().finally(() => loading.release());
  });
  await prepare(readFileSync(SELFIE), { width: 12240, height: 16320 });
  expect(Image.loadAsync).toHaveBeenCalledWith(PICKED, { maxWidth: 5774, maxHeight: 5774 });
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

it.each([
  ['photoTooSmall', DRAWN.tiny, {}],
  ['severalFaces', DRAWN.pair, {}],
  ['photoUnreadable', () => Buffer.from('a line of text'), {}],
  ['photoTooLarge', DRAWN.tiny, { width: 20_000, height: 13_000 }],
  ['photoTooLarge', DRAWN.tiny, { fileSize: 150_000_001 }],
])('refuses with %s', async (kind, draw, described) => {
  await expect(prepare(draw(), described)).rejects.toMatchObject({ failure: { kind } });
});

it('names a full disk', async () => {
  device.isFull = true;
  await expect(prepare(readFileSync(SELFIE))).rejects.toMatchObject({ failure: { kind: 'diskFull' } });
});

it('frees a photo whose screen has closed', async () => {
  const preparing = prepare(readFileSync(SELFIE));
  visit.abort();
  await expect(preparing).rejects.toThrow('no longer wanted');
});
