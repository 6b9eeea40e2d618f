import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import sharp from 'sharp';
import { projectFile } from '../book/files';
import { EMBLEMS } from './brand';

const emblem = (name) => sharp(projectFile(`assets/brand/${name}.png`));

describe('the brand pictures', () => {
  it('have their sizes, and only the store icon is opaque', async () => {
    for (const [name, { size }] of Object.entries(EMBLEMS)) {
      const { width, height, hasAlpha } = await emblem(name).metadata();
      assert.deepEqual([name, width, height, hasAlpha], [name, size, size, name !== 'icon']);
    }
  });

  it('keep the adaptive icon inside Android’s safe circle', async () => {
    const { data, info } = await emblem('adaptive-foreground')
      .extractChannel('alpha')
      .raw()
      .toBuffer({ resolveWithObject: true });
    const radiusOf = (pixel) =>
      Math.hypot((pixel % info.width) / info.width - 0.5, pixel / info.width ** 2 - 0.5);
    const reach = data.reduce(
      (furthest, alpha, pixel) => (alpha ? Math.max(furthest, radiusOf(pixel)) : furthest),
      0,
    );
    assert.ok(reach > 0.2 && reach < 33 / 108);
  });
});
