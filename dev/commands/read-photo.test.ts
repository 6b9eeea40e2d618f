import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { hasShared, sharedPath } from '../../test/support/shared';
import { readPhoto } from './read-photo';

const sent = async (path: string) => sharp(Buffer.from(await readPhoto(path), 'base64'));

/** The mean difference of two photos as they would be sent, from 0 to 255. */
async function difference(first: sharp.Sharp, second: sharp.Sharp) {
  const [a, b] = await Promise.all(
    [first, second].map((photo) => photo.clone().resize(24, 32, { fit: 'fill' }).raw().toBuffer()),
  );
  return a.reduce((sum, value, index) => sum + Math.abs(value - b[index]), 0) / a.length;
}

test('a large photo stored on its side is sent upright, at 1024 px and with no metadata', async (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'forelock-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const upright = 'dev/samples/bob-woman.jpg';
  const turned = join(folder, 'turned.jpg');
  await sharp(upright).rotate(270).resize(2048).withMetadata({ orientation: 6 }).toFile(turned);

  const photo = await sent(turned);
  const { width, height, exif } = await photo.metadata();
  assert.deepEqual({ width, height, exif }, { width: 768, height: 1024, exif: undefined });
  assert.ok((await difference(photo, sharp(upright))) < 2);
});

test(
  'photos as people save them give the same picture, or their own refusal',
  { skip: !hasShared },
  async () => {
    const refusals = {
      'as-saved/too-small.jpg': 'photoTooSmall',
      'as-saved/empty.jpg': 'photoUnreadable',
      'as-saved/text-named.jpg': 'photoUnreadable',
      'as-saved/truncated.jpg': 'photoUnreadable',
      'as-saved/photo.heic': 'photoUnreadable',
      'no-face/cat.jpg': 'noFace',
      'several/two.jpg': 'severalFaces',
    };
    for (const [name, kind] of Object.entries(refusals)) {
      await assert.rejects(readPhoto(sharedPath('photos', name)), { failure: { kind } }, name);
    }

    const clean = await sent(sharedPath('photos/as-saved/clean.jpg'));
    const otherPictures = ['alpha.png', 'screenshot.png', 'landscape-off-centre.jpg'];
    for (const name of readdirSync(sharedPath('photos/as-saved')).filter(
      (file) => !(`as-saved/${file}` in refusals),
    )) {
      const photo = await sent(sharedPath('photos/as-saved', name));
      // Four channels with no profile leave the colours to the decoder's guess.
      const allowed = name === 'cmyk.jpg' ? 25 : 3;
      if (!otherPictures.includes(name)) assert.ok((await difference(photo, clean)) < allowed, name);
    }
  },
);
