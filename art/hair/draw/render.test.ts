import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { LANDMARKS } from '../../scene/head';
import { growHair, lightHair, mannequinDepth, renderHair } from '../index';

const CAMERA = {
  width: 120,
  height: 140,
  centreX: 60,
  centreY: 60,
  pixelsPerCm: 4,
  yaw: 0,
  pitch: 0,
  roll: 0,
};
const BLUE_BOB = {
  colour: '#553322',
  accent: { colour: '#2244cc' },
  parting: 0,
  sections: [{ zone: 'rest', dyed: true, worn: 'loose', cutLine: 'jaw' }],
};
const IN_HAIR = [-5, 7];

const lit = lightHair(growHair(BLUE_BOB, { density: 0.4 }), CAMERA);
const occluder = mannequinDepth(CAMERA);
const picture = renderHair(lit, CAMERA, { occluder });

function pixelAt({ rgba, width }, [x, y], { centreX, centreY, pixelsPerCm } = CAMERA) {
  const at = (Math.round(centreY - y * pixelsPerCm) * width + Math.round(centreX + x * pixelsPerCm)) * 4;
  const [red, green, blue, alpha] = rgba.subarray(at, at + 4);
  return { red, green, blue, alpha };
}

describe('renderHair', () => {
  it('covers the scalp, and leaves the face and the background clear', () => {
    assert.ok(pixelAt(picture, IN_HAIR).alpha > 0.95);
    for (const place of [LANDMARKS.eye, LANDMARKS.mouth, [14, 14]])
      assert.equal(pixelAt(picture, place).alpha, 0);
  });

  it('shows the back of the hair where nothing hides it', () => {
    const unhidden = renderHair(lit, CAMERA, { occluder: occluder.map(() => -Infinity) });
    assert.ok(pixelAt(unhidden, LANDMARKS.eye).alpha > 0.95);
  });

  it('gives premultiplied values from 0 to 1', () => {
    const { rgba } = picture;
    assert.ok(rgba.every((value, at) => value >= 0 && value <= rgba[at | 3] + 1e-5 && value <= 1 + 1e-5));
  });

  it("shows the recipe's dye unless it is given a colour", () => {
    const dyed = pixelAt(picture, IN_HAIR);
    const recoloured = pixelAt(renderHair(lit, CAMERA, { occluder, colour: '#aa3311' }), IN_HAIR);
    assert.ok(dyed.blue > dyed.red * 3);
    assert.ok(recoloured.red > recoloured.blue * 3);
    assert.equal(recoloured.alpha, dyed.alpha);
  });

  it('draws a head that is partly or wholly out of the picture', () => {
    const [partly, wholly] = [-8, -500].map((centreX) => ({ ...CAMERA, centreX }));
    const drawn = (camera) => renderHair(lit, camera, { occluder: mannequinDepth(camera) });
    assert.ok(Math.abs(pixelAt(drawn(partly), [5, 7], partly).blue - pixelAt(picture, [5, 7]).blue) < 0.005);
    assert.ok(drawn(wholly).rgba.every((value) => value === 0));
  });

  it('names a bad colour and a mismatched occluder', () => {
    assert.throws(() => renderHair(lit, CAMERA, { occluder, colour: 'auburn' }), /not "auburn"/);
    assert.throws(() => renderHair(lit, CAMERA, { occluder: new Float32Array(4) }), /same size/);
  });
});

describe('lightHair', () => {
  it('shades an ear under the hair but not the nose', () => {
    for (const light of [lit.shade.key, lit.shade.ambient]) {
      assert.ok(light(-6.8, -3.6, -0.4) < 0.5);
      assert.ok(light(...LANDMARKS.noseTip) > 0.8);
    }
  });

  it('finds roots on the scalp and none on the brow', () => {
    assert.ok(lit.shade.roots(3, 8.5, 0) > 0.9);
    assert.equal(lit.shade.roots(...LANDMARKS.brow), 0);
  });
});
