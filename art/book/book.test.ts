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
const picturesIn = (folder) => readdirSync(projectFile(folder)).filter((name) => name.endsWith('.webp'));
const weight = (folder) =>
  picturesIn(folder).reduce((sum, name) => sum + statSync(projectFile(`${folder}/${name}`)).size, 0);

describe('the committed pictures', () => {
  it('give every style its own three 3:4 views, and nothing else', async () => {
    const contents = new Set();
    for (const id of ids) {
      for (const view of VIEWS) {
        const file = readFileSync(styleFile(id, view));
        const { format, width, height } = await sharp(file).metadata();
        assert.deepEqual(
          [id, format, width, height],
          [id, 'webp', VIEW_WIDTHS[view], (VIEW_WIDTHS[view] * 4) / 3],
        );
        contents.add(file.toString('base64'));
      }
    }
    assert.equal(contents.size, ids.length * VIEWS.length);
    assert.equal(picturesIn('assets/styles').length, contents.size);
  });

  it('keep to the download budget', () => {
    assert.ok(
      weight('assets/styles') <= 60_000 * ids.length,
      `styles weigh ${weight('assets/styles')} bytes`,
    );
    assert.ok(weight('assets/covers') + weight('assets/welcome') <= 300_000);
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
