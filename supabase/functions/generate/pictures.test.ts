import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';

import { jpegOutline } from '../../../test/server/support/jpeg-outline.ts';
import { MAX_PHOTO_BYTES } from '../_shared/contract/limits.ts';
import { checkPhoto, pictureType } from './pictures.ts';

const PNG = Buffer.from('89504e470d0a1a0a' + '0000000049454e44ae426082', 'hex');
const WEBP = Buffer.from('RIFF\x08\0\0\0WEBPVP8 ');

const check = (bytes: Buffer) => checkPhoto(bytes.toString('base64'));

Deno.test('a photo passes right up to its limits', () => {
  assert.equal(check(jpegOutline({ width: 1024, bytes: MAX_PHOTO_BYTES })).length, MAX_PHOTO_BYTES);
  assert.throws(() => check(jpegOutline({ bytes: MAX_PHOTO_BYTES + 1 })), { code: 'tooLarge' });
  assert.throws(() => check(jpegOutline({ width: 1025 })), { code: 'invalidPhoto', message: /1024 px/ });
  assert.throws(() => check(jpegOutline({ height: 1025 })), { code: 'invalidPhoto', message: /1024 px/ });
});

Deno.test('progressive photos, trailing bytes and wrapped base64 pass', () => {
  assert.ok(check(jpegOutline({ frame: 0xc2 })));
  assert.ok(check(Buffer.concat([jpegOutline(), Buffer.from('trailer')])));
  assert.equal(checkPhoto(jpegOutline().toString('base64').replace(/.{76}/g, '$&\r\n')).length, 400);
});

Deno.test("a thumbnail's size and end are not taken for the photo's", () => {
  const exif = [...jpegOutline({ width: 16, height: 16, bytes: 60 })];
  assert.throws(() => check(jpegOutline({ width: 4000, exif })), /1024 px/);
  assert.throws(() => check(jpegOutline({ exif }).subarray(0, -2)), /not a whole JPEG/);
});

Deno.test('anything but a whole JPEG is an invalid photo', () => {
  const whole = jpegOutline({ bytes: 60 });
  const cuts = Array.from(whole, (_, length) => whole.subarray(0, length));
  for (const bytes of [PNG, WEBP, jpegOutline({ height: 0 }), ...cuts]) {
    assert.throws(() => check(bytes), { code: 'invalidPhoto' });
  }
  assert.throws(() => checkPhoto('写真 %'), { code: 'invalidPhoto' });
});

Deno.test("a model's picture counts only when it is whole", () => {
  const pictures = { 'image/jpeg': jpegOutline(), 'image/png': PNG, 'image/webp': WEBP };
  for (const [type, bytes] of Object.entries(pictures)) {
    assert.equal(pictureType(bytes), type);
    assert.equal(pictureType(bytes.subarray(0, -1)), null);
  }
});
