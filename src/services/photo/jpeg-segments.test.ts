import sharp from 'sharp';
import { metadataIn, SELFIE } from '../../../test/support/drawn-photos';
import { jpegSize, withoutMetadata } from './jpeg-segments';

const XMP = '<x:xmpmeta xmlns:x="adobe:ns:meta/">somewhere</x:xmpmeta>';

const tagged = () =>
  sharp(SELFIE)
    .resize(90, 120)
    .withExif({ IFD0: { Make: 'Pinhole' } })
    .withXmp(XMP)
    .withIccProfile('p3')
    .toBuffer();
const pixelsOf = (jpeg) => sharp(jpeg).raw().toBuffer();

it('drops all but the colour profile, and changes no pixel', async () => {
  const original = await tagged();
  const clean = Buffer.from(withoutMetadata(original, { keepProfile: true }));
  expect(await metadataIn(original)).toEqual(expect.arrayContaining(['exif', 'xmp', 'icc']));
  expect(await metadataIn(clean)).toEqual(['icc']);
  expect((await pixelsOf(clean)).equals(await pixelsOf(original))).toBe(true);
});

it('drops the profile too when asked', async () => {
  expect(await metadataIn(Buffer.from(withoutMetadata(await tagged(), { keepProfile: false })))).toEqual([]);
});

it('reads the size of baseline and progressive files, and none from a cut-off one', async () => {
  expect(jpegSize(await tagged())).toEqual({ width: 90, height: 120 });
  expect(jpegSize(await sharp(SELFIE).jpeg({ progressive: true }).toBuffer())).toEqual({
    width: 768,
    height: 1024,
  });
  expect(jpegSize((await tagged()).subarray(0, 40))).toBeUndefined();
});
