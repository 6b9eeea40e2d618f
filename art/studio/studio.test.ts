import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { shotsOf } from '../book/style-pictures';
import { onBackdrop } from './backdrop';
import { CLOSEST_FRAME, frameShots, LONG_HAIR_FRAME } from './framing';
import { layOver, shrink } from './layers';
import { MOTIFS } from './motifs';
import { posture } from './posture';

const near = (actual, expected) =>
  assert.ok(Math.abs(actual - expected) < 1e-4, `${actual} is not ${expected}`);
const hairAt = (...places) => Float32Array.from(places.flatMap((place) => Array(100).fill(place)).flat());
const centimetresAcross = (camera) => camera.width / camera.pixelsPerCm;

describe('frameShots', () => {
  it('frames short hair closest', () => {
    for (const camera of frameShots(hairAt([0, 10, 0], [7, 0, 0]), shotsOf(-14)))
      near(centimetresAcross(camera), CLOSEST_FRAME);
  });

  it('keeps one head size and height when only the side view needs room', () => {
    const [front, side, back] = frameShots(hairAt([0, 10, 0], [0, 0, -24]), shotsOf(-14));
    assert.ok(centimetresAcross(front) > CLOSEST_FRAME);
    for (const camera of [side, back]) {
      near(centimetresAcross(camera), centimetresAcross(front));
      near(camera.centreY / camera.height, front.centreY / front.height);
    }
  });

  it('keeps the ends in frame when hair is both tall and long', () => {
    const [camera] = frameShots(hairAt([0, 22, 0], [0, -28, 0]), shotsOf(-14));
    assert.ok(camera.centreY + 25 * camera.pixelsPerCm < camera.height);
  });

  it('lets very long hair run off the picture, but never tall hair', () => {
    near(centimetresAcross(frameShots(hairAt([0, 10, 0], [0, -70, 0]), shotsOf(-14))[0]), LONG_HAIR_FRAME);
    const [camera] = frameShots(hairAt([0, 32, 0]), shotsOf(-14));
    assert.ok(camera.centreY - 32 * camera.pixelsPerCm > 0);
  });
});

describe('posture', () => {
  it('turns the shoulders and leaves the chin alone', () => {
    const chin = { x: 0, y: -13.5, z: 7.6 };
    const shoulder = { x: 18, y: -23, z: -2 };
    [chin, shoulder].forEach(posture({ yaw: -10, pitch: 0, roll: 0 }, 30));
    assert.deepEqual(chin, { x: 0, y: -13.5, z: 7.6 });
    near(shoulder.z, -11);
  });
});

describe('layers', () => {
  it('lays a translucent layer over another', () => {
    const pixel = (...rgba) => ({ width: 1, height: 1, rgba: Float32Array.from(rgba) });
    assert.deepEqual(layOver(pixel(0, 0, 1, 1), pixel(0.25, 0, 0, 0.25)), pixel(0.25, 0, 0.75, 1));
  });

  it('shares a pixel by area when it shrinks', () => {
    const rgba = new Float32Array(3 * 3 * 4);
    rgba[4] = 9;
    const reds = shrink({ width: 3, height: 3, rgba }, 2, 2).rgba.filter((_, at) => at % 4 === 0);
    [2, 2, 0, 0].forEach((red, pixel) => near(reds[pixel], red));
  });
});

describe('onBackdrop', () => {
  it('paints each motif differently', async () => {
    const nobody = { width: 60, height: 80, rgba: new Float32Array(60 * 80 * 4) };
    const walls = new Set();
    for (const motif of Object.keys(MOTIFS)) {
      const picture = await onBackdrop(nobody, { wall: 'sky', motif });
      walls.add((await picture.raw().toBuffer()).toString('base64'));
    }
    assert.equal(walls.size, Object.keys(MOTIFS).length);
  });
});
