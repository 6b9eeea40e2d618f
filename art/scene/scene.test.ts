import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { toHeadSpace, viewRotation } from './camera';
import { LANDMARKS, scalpDistance } from './head';
import { distance, hash, lookUp, noise1, ramp, rotate, rotatePoints, unit } from './maths';

const turned = (point, pose) => rotate(viewRotation({ yaw: 0, pitch: 0, roll: 0, ...pose }), point);

describe('the camera', () => {
  it('turns the head the ways that its angles promise', () => {
    assert.ok(turned([0, 0, 10], { yaw: 20 })[0] > 3, 'the nose goes right');
    assert.ok(turned([0, 0, 10], { pitch: 20 })[1] < -3, 'the face goes down');
    assert.ok(turned([0, 10, 0], { roll: 20 })[0] < -3, 'the crown goes left');
  });

  it('takes a direction to head space and back unchanged', () => {
    const angle = fc.integer({ min: -180, max: 180 });
    const direction = unit([1, 2, 3]);
    const roundTrip = fc.property(
      fc.record({ yaw: angle, pitch: angle, roll: angle }),
      (pose) => distance(turned(toHeadSpace(direction, pose), pose), direction) < 1e-9,
    );
    fc.assert(roundTrip, { seed: 1 });
  });

  it('rotates a list of points as it does one', () => {
    const m = viewRotation({ yaw: 31, pitch: -12, roll: 7 });
    const points = rotatePoints(Float32Array.of(0, 0, 0, 1, 2, 3), m);
    assert.ok(distance(points.subarray(3), rotate(m, [1, 2, 3])) < 1e-6);
  });
});

describe('the standard head', () => {
  it('has its vertex and hairline on the scalp', () => {
    assert.ok(Math.abs(scalpDistance(...LANDMARKS.vertex)) < 0.1);
    assert.ok(Math.abs(scalpDistance(...LANDMARKS.hairline)) < 0.1);
  });
});

describe('maths', () => {
  it('ramps in either direction and holds beyond its ends', () => {
    assert.deepEqual(
      [0, 2, 9].map((value) => ramp(1, 3, value)),
      [0, 0.5, 1],
    );
    assert.deepEqual(
      [0, 2, 9].map((value) => ramp(3, 1, value)),
      [1, 0.5, 0],
    );
  });

  it('reads between the rows of a table', () => {
    const table = [10, 20, 0].map((value, row) => [row, value]);
    assert.deepEqual(
      [-1, 0.5, 1.75, 5].map((key) => lookUp(table, key)),
      [10, 15, 5, 0],
    );
  });

  it('hashes evenly', () => {
    const tenths = Array(10).fill(0);
    for (let i = 0; i < 10_000; i++) tenths[Math.floor(hash(i, 3) * 10)]++;
    assert.ok(
      tenths.every((count) => count > 880 && count < 1120),
      String(tenths),
    );
  });

  it('makes noise with no jumps', () => {
    for (let t = -3; t < 3; t += 0.01) assert.ok(Math.abs(noise1(t + 0.01, 4) - noise1(t, 4)) < 0.031);
  });
});
