/** Shapes fixed to the head. Each is built on the +x side and mirrored if it belongs on the other. */
import { type Vec3, along, distance } from '../../scene/maths';
import { bodyNormal } from '../body';
import type { StrandWriter } from '../groom';
import { CoilWriter } from '../grow/coils';
import { skinAt } from '../grow/places';
import type { Wisp } from '../grow/wisp';
import type { Size, Spot, Tie } from '../recipe';
import { bun, horn, knot, swirl } from './coiled';
import { ear, longEar } from './ears';
import { braid, tail } from './hanging';
import type { Mount } from './mount';
import { bow, heart, roll } from './sculpted';

const PUFF_COIL_DIAMETER = 0.36;

const mirror = ([x, y, z]: Vec3): Vec3 => [-x, y, z];

function mountAt(spot: Spot, seed: number): Mount {
  const anchor = skinAt(spot);
  return { anchor, normal: bodyNormal(anchor), seed };
}

function writePuff({ width, height }: Size, { anchor, normal, seed }: Mount, writer: StrandWriter): void {
  const centre = along(anchor, normal, height - width / 2);
  new CoilWriter(writer, PUFF_COIL_DIAMETER, seed).mass({
    centre,
    distanceTo: (point) => distance(point, centre) - width / 2,
    area: Math.PI * width * width,
    roughness: 0.5,
  });
}

function build(tie: Tie, mount: Mount): Wisp[] {
  switch (tie.shape) {
    case 'tail':
      return tail(tie, mount);
    case 'braid':
      return braid(tie, mount);
    case 'roll':
      return roll(tie, mount);
    case 'longEar':
      return longEar(tie, mount);
    case 'puff':
      return [];
    default:
      return { bun, knot, heart, bow, horn, swirl, ear }[tie.shape](tie, mount);
  }
}

/** A puff has no guides, so it goes straight to the writer. */
export function growTie(tie: Tie, index: number, writer: StrandWriter): Wisp[] {
  const { at, pair, dyed = false } = tie;
  writer.dyeing = dyed;
  return (pair ? [at.around, -at.around] : [at.around]).flatMap((around, twin) => {
    const seed = 1 + index * 2 + twin;
    if (tie.shape === 'puff') writePuff(tie, mountAt({ ...at, around }, seed), writer);
    return build(tie, mountAt({ ...at, around: Math.abs(around) }, seed)).map((wisp) => ({
      ...wisp,
      path: around < 0 ? wisp.path.map(mirror) : wisp.path,
      dyed: dyed && (wisp.dyed ?? true),
    }));
  });
}
