import { ellipsoidDistance } from '../../scene/head';
import { mix, ramp } from '../../scene/maths';
import { bell, softMax, type Field } from '../maths/fields';

/** A tied bow about the origin, facing +z. At `size` 1 it is a bow tie. */
export function bow(size: number): Field {
  return (fullX, fullY, fullZ) => {
    const side = Math.abs(fullX) / size;
    const y = fullY / size;
    const z = fullZ / size + 0.045 * side * side;
    const halfHeight = mix(0.5, 1.85, ramp(0, 4.2, side));
    const outline = softMax(Math.abs(y) - halfHeight, side - 4.2 + 0.25 * bell(y / 0.8), 0.9);
    const pinch = 0.3 * bell(y / (0.25 * halfHeight)) * ramp(3.8, 1, side);
    const loops = softMax(outline * 0.85, Math.abs(z + pinch) - 0.36, 0.7);
    return size * Math.min(loops, ellipsoidDistance(side, y, z - 0.15, 0.68, 0.85, 0.55));
  };
}
