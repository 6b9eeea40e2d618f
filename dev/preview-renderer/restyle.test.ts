import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import sharp from 'sharp';
import { RECIPES } from '../../art/recipes';
import { MAX_HAIR_SSIM, measureSimilarity, MIN_FACE_SSIM } from '../model-check/similarity';
import { shapesIn, viewOf } from './analyse/view';
import { adaptRecipe } from './compose/adapt-recipe';
import { analysePhoto, decodePhoto, restyle, toSharp } from './index';
import { measureCornerStrength } from './raster/corners';
import { pixelsIn, planeOf, quantileAt } from './raster/plane';

/** Rectangles on the sitter, as [left, top, right, bottom] in cm from the centre of the head. */
const REGIONS = {
  crown: [-3, 7.5, 3, 6.5],
  besideNeck: [7, -13, 9, -14.5],
  chest: [7, -21, 11, -27],
};

async function analyseSample(name) {
  const jpeg = await sharp(readFileSync(`dev/samples/${name}.jpg`))
    .resize(512)
    .toBuffer();
  return analysePhoto(await decodePhoto(jpeg));
}

/** A quantile of the red, green and blue values in a region, each from 0 to 1. */
function measureColour({ survey }, picture, [left, top, right, bottom], share = 0.5) {
  const corners = [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
  const view = viewOf(picture, survey.fit.camera, Infinity, corners);
  return view.channels.map((channel) => quantileAt(channel, pixelsIn(shapesIn(view, corners)), share));
}

async function compareWithPhoto({ survey }, picture) {
  return measureSimilarity(survey, await toSharp(picture).png().toBuffer());
}

describe('long dark hair on a white top, cut to a pixie', async () => {
  const analysis = await analyseSample('long-hair-woman');
  const { photo } = analysis.survey;
  const result = restyle(analysis, RECIPES['side-swept-pixie']);
  const { faceSsim, hairSsim } = await compareWithPhoto(analysis, result);

  it('keeps the size of the photo', () => {
    assert.deepEqual([result.width, result.height], [photo.width, photo.height]);
  });

  it('keeps the eyes, nose and mouth', () => assert.ok(faceSsim >= MIN_FACE_SSIM, `SSIM ${faceSsim}`));

  it('changes the hair', () => assert.ok(hairSsim < MAX_HAIR_SSIM, `SSIM ${hairSsim}`));

  for (const [surface, region] of [
    ['backdrop', REGIONS.besideNeck],
    ['top', REGIONS.chest],
  ]) {
    it(`leaves no old hair on the ${surface}`, () => {
      const [darkestBefore] = measureColour(analysis, photo, region, 0);
      const [darkestAfter] = measureColour(analysis, result, region, 0);
      assert.ok(darkestBefore < 0.4 && darkestAfter > 0.8, `before ${darkestBefore}, after ${darkestAfter}`);
    });
  }

  it('keeps the hair colour by default', () => {
    const expected = measureColour(analysis, photo, REGIONS.crown);
    const actual = measureColour(analysis, result, REGIONS.crown);
    assert.ok(
      actual.every((value, channel) => Math.abs(value - expected[channel]) < 0.15),
      `${actual} against ${expected}`,
    );
  });

  it('gives the same result again, so one analysis serves several styles', () => {
    assert.deepEqual(restyle(analysis, RECIPES['side-swept-pixie']), result);
  });
});

describe('cropped hair, grown long and dyed', async () => {
  const analysis = await analyseSample('cropped-hair-man');
  const result = restyle(analysis, RECIPES['hime-cut'], '#24396E');

  it('keeps the eyes, nose and mouth under a fringe', async () => {
    const { faceSsim } = await compareWithPhoto(analysis, result);
    assert.ok(faceSsim >= MIN_FACE_SSIM, `SSIM ${faceSsim}`);
  });

  it('covers the pale backdrop beside the neck', () => {
    const [red] = measureColour(analysis, result, REGIONS.besideNeck);
    assert.ok(red < 0.3, `red ${red}`);
  });

  it('takes the colour of the swatch', () => {
    const [red, , blue] = measureColour(analysis, result, REGIONS.crown);
    assert.ok(blue > 1.5 * red, `red ${red}, blue ${blue}`);
  });
});

it('renders a photo that is cropped to the face', async () => {
  const { survey } = await analyseSample('bob-woman');
  const closeUp = viewOf(survey.photo, survey.fit.camera, Infinity, [
    [-8, 3],
    [8, -14],
  ]);
  const analysis = await analysePhoto(await decodePhoto(await toSharp(closeUp).png().toBuffer()));
  const { channels } = restyle(analysis, RECIPES['buzz-cut']);
  assert.ok(channels.every((channel) => channel.every(Number.isFinite)));
});

it('keeps a greyscale photo grey', async () => {
  const jpeg = await sharp('dev/samples/short-hair-man.jpg').resize(384).greyscale().toBuffer();
  const { channels } = restyle(await analysePhoto(await decodePhoto(jpeg)), RECIPES['buzz-cut']);
  assert.ok(channels[0].every((red, index) => red === channels[2][index]));
});

describe('adaptRecipe', () => {
  const [heart] = RECIPES['heart-updo'].ties;

  it('keeps the size of a tie that fits the frame', () => {
    assert.deepEqual(adaptRecipe(RECIPES['heart-updo'], 20).ties, [heart]);
  });

  it('shrinks a tie toward the headroom', () => {
    const [{ height }] = adaptRecipe(RECIPES['heart-updo'], 7).ties;
    assert.ok(height > 7 && height < 8.5, `height ${height}`);
  });

  it('keeps a tie at least half its height when the photo crops the scalp', () => {
    const [{ height }] = adaptRecipe(RECIPES['heart-updo'], -2).ties;
    assert.ok(height >= heart.height / 2, `height ${height}`);
  });
});

describe('measureCornerStrength', () => {
  const size = { width: 24, height: 24 };
  const centreIndex = 12 * 24 + 12;

  it('is low on parallel strands', () => {
    const strands = planeOf(size, (_, x) => Math.sin(x));
    assert.ok(measureCornerStrength(strands, size, 2)[centreIndex] < 0.01);
  });

  it('is high on a bead', () => {
    const bead = planeOf(size, (_, x, y) => +(Math.hypot(x - 12, y - 12) < 3));
    assert.ok(measureCornerStrength(bead, size, 2)[centreIndex] > 0.1);
  });
});
