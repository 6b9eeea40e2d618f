import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { describe, it } from 'node:test';
import sharp from 'sharp';
import { STYLES } from '@/catalogue/styles';
import { CATEGORIES } from '@/catalogue/types';
import { hash } from '../scene/maths';
import { COVER_SIZE, COVERS } from './covers';
import { encodeNear } from './encode';
import { projectFile, styleFile } from './files';
import { planJobs } from './jobs';
import { pictureIndex } from './picture-index';
import { VIEW_WIDTHS, VIEWS } from './views';

const ids = STYLES.map(({ id }) => id);
const stylePaths = ids.flatMap((id) => VIEWS.map((view) => styleFile(id, view)));
const listPictures = (directory) =>
  readdirSync(projectFile(directory))
    .filter((name) => name.endsWith('.webp'))
    .map((name) => projectFile(`${directory}/${name}`));
const sumBytes = (paths) => paths.reduce((sum, path) => sum + statSync(path).size, 0);

describe('the committed pictures', () => {
  it('are the front, side and back of every style, and nothing else', () => {
    assert.deepEqual(listPictures('assets/styles').sort(), stylePaths.toSorted());
  });

  it('are 3:4 WebP files at the width of their view', async () => {
    for (const id of ids) {
      for (const view of VIEWS) {
        const { format, width, height } = await sharp(styleFile(id, view)).metadata();
        const expected = ['webp', VIEW_WIDTHS[view], (VIEW_WIDTHS[view] * 4) / 3];
        assert.deepEqual([format, width, height], expected, `${id}-${view}`);
      }
    }
  });

  it('contain no duplicates', () => {
    const pathsByContent = new Map();
    for (const path of stylePaths) {
      const content = readFileSync(path, 'base64');
      assert.ok(!pathsByContent.has(content), `${path} is identical to ${pathsByContent.get(content)}`);
      pathsByContent.set(content, path);
    }
  });

  it('total under 6.5 MB for the styles', () => {
    const byteCount = sumBytes(stylePaths);
    assert.ok(byteCount < 6_500_000, `assets/styles is ${byteCount} bytes`);
  });

  it('total at most 0.3 MB for the covers and the welcome pair', () => {
    const byteCount = sumBytes(['assets/covers', 'assets/welcome'].flatMap(listPictures));
    assert.ok(byteCount <= 300_000, `assets/covers and assets/welcome are ${byteCount} bytes`);
  });

  it('are all in the app’s picture table', () => {
    assert.equal(
      readFileSync(projectFile('src/config/style-pictures.ts'), 'utf8'),
      pictureIndex(ids, CATEGORIES),
    );
  });

  it('leave the left third of every cover light for its title', async () => {
    for (const category of CATEGORIES) {
      const third = { left: 0, top: 0, width: COVER_SIZE.width / 3, height: COVER_SIZE.height };
      const greys = await sharp(projectFile(`assets/covers/${category}.webp`))
        .extract(third)
        .greyscale()
        .raw()
        .toBuffer();
      assert.ok(
        greys.every((grey) => grey > 200),
        category,
      );
    }
  });

  it('show on each cover only styles of its category', () => {
    for (const category of CATEGORIES) {
      const members = STYLES.filter((style) => style.categories.includes(category)).map(({ id }) => id);
      assert.deepEqual(
        COVERS[category].styles.filter((id) => !members.includes(id)),
        [],
      );
    }
  });
});

describe('planJobs', () => {
  const planned = (names, catalogue = STYLES) => planJobs(names, catalogue).map(({ name }) => name);

  it('plans everything, or only what is named', () => {
    assert.equal(planned([]).length, ids.length + CATEGORIES.length + 3);
    assert.deepEqual(planned(['cover:fun', 'afro', 'afro']), ['afro', 'cover:fun']);
  });

  it('names an unknown job, and a style without a recipe', () => {
    assert.throws(() => planned(['afor']), /"afor"/);
    assert.throws(() => planned([], [{ ...STYLES[0], id: 'page-boy' }]), /recipe.*page-boy/);
  });
});

describe('encodeNear', () => {
  const noise = () =>
    sharp(
      Uint8Array.from({ length: 96 * 96 }, (_, i) => 255 * hash(i)),
      { raw: { width: 96, height: 96, channels: 1 } },
    );

  it('gives up quality to meet a budget', async () => {
    const [best] = await encodeNear(Infinity, [noise()]);
    const [smaller] = await encodeNear(best.length - 1, [noise()]);
    assert.ok(smaller.length < best.length);
  });

  it('stops short of spoiling a picture', async () => {
    const [file] = await encodeNear(100, [noise()]);
    assert.ok(file.length > (await noise().webp({ quality: 40 }).toBuffer()).length);
  });
});
