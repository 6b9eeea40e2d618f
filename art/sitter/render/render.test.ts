import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { distance, length3, scale, unit } from '../../scene/maths';
import { balls } from '../maths/fields';
import { warpSurface } from '../maths/warp';
import { buildMesh } from './mesh';
import { boxAround } from './part';
import { rasterise } from './raster';
import { selfShadows } from './shadow';
import { KEY_LIGHT } from '../../scene/head';

const VIEWPORT = { width: 100, height: 100, centreX: 50, centreY: 50, pixelsPerCm: 10 };
const ball = (centre, radius, cut = undefined) =>
  buildMesh({
    surface: balls([centre], radius),
    bounds: boxAround(centre, radius + 1),
    cell: 0.2,
    cut,
    material() {},
  });
const draw = (...meshes) =>
  rasterise(
    meshes,
    meshes.map((mesh) => mesh.positions),
    VIEWPORT,
  );
const area = ({ depth }) => depth.filter(Number.isFinite).length / VIEWPORT.pixelsPerCm ** 2;
const triples = (values) =>
  Array.from({ length: values.length / 3 }, (_, i) => [...values.slice(i * 3, i * 3 + 3)]);

describe('the sitter’s renderer', () => {
  const globe = ball([0, 0, 0], 3);

  it('meshes a shape with vertices on its surface and normals pointing out', () => {
    const normals = triples(globe.normals);
    assert.ok(normals.length > 1000);
    triples(globe.positions).forEach((vertex, i) => {
      assert.ok(Math.abs(length3(...vertex) - 3) < 0.01);
      assert.ok(distance(normals[i], unit(vertex)) < 0.02);
    });
  });

  it('turns normals with a warp', () => {
    const stretched = warpSurface(globe, (point) => (point.x *= 2));
    const normals = triples(stretched.normals);
    triples(stretched.positions).forEach(([x, y, z], i) =>
      assert.ok(distance(normals[i], unit([x / 4, y, z])) < 0.03),
    );
  });

  it('fills a ball’s outline without holes, and half of it when it is cut', () => {
    assert.ok(Math.abs(area(draw(globe)) - 9 * Math.PI) < 0.2);
    assert.ok(Math.abs(area(draw(ball([0, 0, 0], 3, (x) => x))) - 4.5 * Math.PI) < 0.2);
  });

  it('shows the nearer of two meshes, in either order', () => {
    const nearer = ball([0, 0, 5], 1);
    const middle = 50 * VIEWPORT.width + 50;
    assert.equal(draw(globe, nearer).mesh[middle], 1);
    assert.equal(draw(nearer, globe).mesh[middle], 0);
  });

  it('shadows what lies behind another part', () => {
    const meshes = [globe, ball(scale(KEY_LIGHT, -7), 1), ball([8, 0, 0], 1)];
    const [, behind, beside] = selfShadows(meshes, meshes);
    assert.ok(Math.max(...behind) < 0.01);
    assert.ok(Math.max(...beside) > 0.99);
  });
});
