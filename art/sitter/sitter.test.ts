import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { SKIN } from '../casting/colouring';
import { PEOPLE } from '../casting/people';
import { SITTINGS } from '../casting/sittings';
import { LANDMARKS, scalpDistance } from '../scene/head';
import { jiggle, randomStream, scale, unit } from '../scene/maths';
import { lightness, parseColour, toDisplay } from './colour';
import { lipLines } from './features/lips';
import { faceWarp } from './features/proportions';
import { hairOutline } from './hair-outline';
import { landOn } from './maths/fields';
import { buildSitter } from './model';
import { browColour } from './paint/palette';
import { drawSitter } from './render/draw';
import { sculptBody } from './sculpt/body';
import { sculptFigure } from './sculpt/figure';
import { roundCollar } from './wardrobe/shirts';

const SITTERS = Object.values(SITTINGS).map((sitting) => ({ ...PEOPLE[sitting.person], ...sitting }));
const aboveScalp = (direction, height) =>
  landOn(scalpDistance, scale(unit(direction), 30), scale(unit(direction), -1), height);

function warped(person, [x, y, z]) {
  const point = { x, y, z };
  faceWarp(person)(point);
  return [point.x, point.y, point.z];
}

describe('every sitter', () => {
  it('has the standard scalp, so any hair fits', () => {
    const directions = [
      [0, 1, 0],
      [0, 0.7, 1],
      [1, 0.5, 0.6],
      [1, 0.2, 0],
      [0, 0, -1],
      [0.5, -0.4, -1],
    ];
    for (const sitter of SITTERS) {
      const { skin } = sculptFigure(sitter, { earsCovered: false });
      for (const root of directions.map((direction) => aboveScalp(direction, 0))) {
        assert.ok(Math.abs(skin(...root)) < 0.05, `${sitter.person} at ${root}`);
        assert.deepEqual(warped(sitter, root), root);
      }
    }
  });

  it('has lips whose lines never cross', () => {
    for (const lips of SITTERS.map(lipLines)) {
      for (let x = -lips.halfWidth; x < lips.halfWidth; x += 0.1) {
        assert.ok(
          lips.top(x) >= lips.upperSeam(x) &&
            lips.upperSeam(x) >= lips.lowerSeam(x) &&
            lips.lowerSeam(x) >= lips.bottom(x),
        );
      }
    }
  });
});

describe('sculptFigure', () => {
  for (const personId of ['gamine', 'burly']) {
    it(`joins the skull of ${personId} to the neck without a ridge`, () => {
      const { skin } = sculptFigure({ ...PEOPLE[personId], smile: 'calm' }, { earsCovered: false });
      const getNapeZ = (y) => landOn(skin, [0, y, -15], [0, 0, 1], 0)[2];
      for (let y = -13; y < -8; y += 0.25) {
        const secondDifference = getNapeZ(y - 0.25) - 2 * getNapeZ(y) + getNapeZ(y + 0.25);
        assert.ok(Math.abs(secondDifference) < 0.03, `secondDifference is ${secondDifference} at y = ${y}`);
      }
    });
  }
});

describe('roundCollar', () => {
  it('puts no collar on the neck below the ear', () => {
    const body = sculptBody(PEOPLE.hearty);
    const [, collar] = roundCollar({ cut: 'roundCollar', colour: '#ffffff' }, body).parts;
    const belowEar = landOn(collar.surface, [15, -9.5, -2.5], [-1, 0, 0], 0);
    assert.ok(collar.cut(...belowEar) < 0);
  });
});

describe('faceWarp', () => {
  it('sets the eyes and the nose where the proportions say', () => {
    const person = (proportions) => ({ ...PEOPLE.rebel, proportions });
    assert.ok(
      warped(person({ eyeGap: 1 }), LANDMARKS.eye)[0] >
        warped(person({ eyeGap: -1 }), LANDMARKS.eye)[0] + 0.3,
    );
    assert.ok(warped(person({ noseLength: 1 }), LANDMARKS.noseTip)[1] < LANDMARKS.noseTip[1] - 0.3);
  });
});

describe('browColour', () => {
  const brows = (hair, skin) => browColour(parseColour(hair), parseColour(skin));

  it('follows natural hair, but not dye', () => {
    assert.ok(lightness(brows('#c6a06b', SKIN.fair)) > 2 * lightness(brows('#28211f', SKIN.fair)));
    assert.deepEqual(brows('#3fae5a', SKIN.fair), brows('#8f86d6', SKIN.fair));
  });

  it('stays darker than any skin', () => {
    for (const skin of Object.values(SKIN))
      assert.ok(lightness(brows('#d6c3a2', skin)) < 0.5 * lightness(parseColour(skin)));
  });
});

describe('hairOutline', () => {
  it('follows the bulk of the hair and ignores strays', () => {
    const random = randomStream(1);
    const points = Array.from({ length: 40_000 }, (_, i) => {
      const [x, y] = jiggle(random);
      return aboveScalp([x, y, 1.5], i % 50 === 0 ? 9 : 2);
    });
    assert.ok(Math.abs(hairOutline(Float32Array.from(points.flat()))(...aboveScalp([0, 0, 1], 2))) < 0.5);
  });
});

describe('drawSitter', () => {
  it('draws skin, teeth and clothes where they belong', () => {
    const sitter = { ...PEOPLE.beaming, smile: 'grin', top: { cut: 'crew', colour: '#2040c0' } };
    const model = buildSitter(sitter, { points: new Float32Array(), colour: '#28211f' });
    const camera = {
      width: 200,
      height: 400,
      centreX: 100,
      centreY: 120,
      pixelsPerCm: 10,
      yaw: 0,
      pitch: 0,
      roll: 0,
    };
    const { layer } = drawSitter(model, camera, () => {}, { key: () => 1, ambient: () => 1, roots: () => 0 });
    const at = (y) => {
      const pixel = Math.round(120 - 10 * y) * 200 + 103;
      return [...layer.rgba.slice(pixel * 4, pixel * 4 + 4)].map(toDisplay);
    };
    assert.ok(layer.rgba.every(Number.isFinite));
    assert.equal(at(11)[3], 0);
    assert.ok(Math.abs(lightness(at(1)) - lightness(parseColour(sitter.skin))) < 0.12);
    assert.ok(lightness(at(lipLines(sitter).upperSeam(0) - 0.45)) > 0.8);
    assert.ok(at(-26)[2] > 2 * at(-26)[0]);
  });
});
