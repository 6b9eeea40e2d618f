import { length2 } from '../../../art/scene/maths';
import { blur } from './filters';
import { blankPlane, planeOf, type Plane, type Size } from './plane';

/** The square root of the smaller eigenvalue of the structure tensor (Shi-Tomasi). It is 0 on parallel lines. */
export function measureCornerStrength(luminance: Plane, size: Size, sigma: number): Plane {
  const products = [0, 1, 2].map(() => blankPlane(size));
  for (let i = size.width; i < luminance.length - size.width; i++) {
    const dx = (luminance[i + 1] - luminance[i - 1]) / 2;
    const dy = (luminance[i + size.width] - luminance[i - size.width]) / 2;
    products[0][i] = dx * dx;
    products[1][i] = dy * dy;
    products[2][i] = dx * dy;
  }
  const [xx, yy, xy] = products.map((plane) => blur(plane, size, sigma));
  return planeOf(size, (i) =>
    Math.sqrt(Math.max(0, (xx[i] + yy[i]) / 2 - length2((xx[i] - yy[i]) / 2, xy[i]))),
  );
}
