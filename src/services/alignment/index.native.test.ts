import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { device } from '../../../test/native/mocks/device';
import { misalignment, reshape, RESHAPINGS } from '../../../test/support/reshapings';
import { alignAfter } from '.';

const photo = readFileSync('dev/samples/long-hair-woman.jpg');
const before = { base64: photo.toString('base64'), width: 768, height: 1024 };

test.each(Object.entries(RESHAPINGS))('After lines up with Before when the model %s', async (_name, fit) => {
  const image = (await reshape(photo, fit)).toString('base64');
  const after = await alignAfter(before, { image, imageType: 'image/jpeg' });
  expect(await misalignment(photo, Buffer.from(after.base64, 'base64'))).toBeLessThan(3);
  expect(device.files.size).toBe(0);
});

test('a JPEG of the same shape is kept byte for byte, whatever its size', async () => {
  const image = (await sharp(photo).resize(600).toBuffer()).toString('base64');
  expect(await alignAfter(before, { image, imageType: 'image/jpeg' })).toEqual({
    base64: image,
    width: 600,
    height: 800,
  });
});

test('a PNG becomes a JPEG', async () => {
  const image = (await sharp(photo).png().toBuffer()).toString('base64');
  const { base64 } = await alignAfter(before, { image, imageType: 'image/png' });
  expect(await sharp(Buffer.from(base64, 'base64')).metadata()).toMatchObject({
    format: 'jpeg',
    width: 768,
    height: 1024,
  });
});
