/** Afro-textured hair. Only the outer coils show, so whatever lies under them is drawn coarsely. */
import {
  GOLDEN_ANGLE,
  type Random,
  TAU,
  type Vec3,
  along,
  blend,
  cross,
  distance,
  jiggle,
  mix,
  noise3,
  randomStream,
  sub,
  unit,
} from '../../scene/maths';
import { heightOf, keepClear } from '../body';
import type { StrandWriter } from '../groom';
import { ASKEW, circling } from './path';

/** How deep one tuft reaches into the hair, in cm. */
export const TUFT_DEPTH = 0.7;
const SEGMENTS_PER_TURN = 5;

/** A solid of coils. Every part of its surface must be in sight of its centre. */
export interface CoilMass {
  centre: Vec3;
  /** Signed distance to the surface. */
  distanceTo(point: Vec3): number;
  /** About how much surface it has, in square cm. */
  area: number;
  /** How far the surface is out of true, in cm. */
  roughness: number;
  /** Leaves out part of the surface. */
  bareAt?(point: Vec3): boolean;
}

/** Broad and small lumps, from about -1 to 1. */
export const lumpsAt = ([x, y, z]: Vec3): number =>
  0.45 * noise3(x / 2, y / 2, z / 2, 1) + 0.55 * noise3(x * 1.2, y * 1.2, z * 1.2, 2);

export class CoilWriter {
  readonly random: Random;
  private readonly radius: number;

  constructor(
    private readonly writer: StrandWriter,
    diameter: number,
    seed: number,
  ) {
    this.radius = diameter / 2;
    this.random = randomStream(seed);
  }

  /** A small close coil on the skin, for hairlines and fades. */
  close(root: Vec3, tip: Vec3, width: number): void {
    const height = distance(root, tip);
    this.coil(
      root,
      this.scatter(tip, Math.min(height, 0.25)),
      Math.min(this.radius * 0.55, height * 0.5),
      height > 0.3 ? 2 : 1,
      this.random() * TAU,
    );
    this.writer.endStrand(width, this.random() - 0.7);
  }

  /** A dark coil that fills the hair under the tufts. */
  core(from: Vec3, to: Vec3, width: number): void {
    this.coil(
      from,
      this.scatter(to, Math.min(width * 6, 0.2 * distance(from, to))),
      this.radius * 1.4,
      1.6,
      this.random() * TAU,
    );
    this.writer.endStrand(width, -0.6);
  }

  /** A few coils wound together and a few that have escaped them. `tangle` is how far it leans, in cm. */
  tuft(end: Vec3, heading: Vec3, tangle: number): void {
    const { random, radius } = this;
    const tip = this.scatter(end, tangle * 0.35);
    const base = keepClear(this.scatter(along(tip, heading, -TUFT_DEPTH), tangle), 0.1);
    const tone = 1.4 * (random() - 0.5);
    const phase = random() * TAU;
    const turns = ((random() < 0.5 ? -1 : 1) * distance(base, tip)) / (radius * mix(2.2, 3.4, random()));
    for (let count = 0; count < 5; count++) {
      const bound = count < 3;
      const stray = bound ? 0.05 : tangle * 0.5;
      this.coil(
        this.scatter(base, stray + 0.05),
        this.scatter(tip, stray),
        radius * mix(0.8, 1.2, random()),
        turns,
        phase + 0.6 * random(),
      );
      this.writer.endStrand(bound ? 0.028 : 0.012, tone - 0.2, tone + random());
    }
  }

  mass({ centre, distanceTo, area, roughness, bareAt }: CoilMass): void {
    const TUFTS_PER_SQUARE_CM = 11;
    const count = Math.round(area * TUFTS_PER_SQUARE_CM);
    for (let i = 0; i < count; i++) {
      const y = 1 - (2 * i + 1) / count;
      const ring = Math.sqrt(1 - y * y);
      const heading: Vec3 = [ring * Math.sin(i * GOLDEN_ANGLE), y, ring * Math.cos(i * GOLDEN_ANGLE)];
      let surface = centre;
      for (let pass = 0; pass < 7; pass++) surface = along(surface, heading, -distanceTo(surface));
      if (heightOf(surface) < 0.1 || bareAt?.(surface)) continue;
      this.tuft(
        along(surface, heading, roughness * lumpsAt(surface)),
        heading,
        Math.min(0.4 + roughness, 0.85),
      );
      // A radial core is seen end-on at the centre of the mass and hides nothing, so each one is tilted.
      const coreStart = keepClear(this.scatter(along(surface, heading, -2.6), 1.6), 0);
      this.core(coreStart, along(surface, heading, -TUFT_DEPTH), 0.15);
    }
  }

  private scatter(point: Vec3, reach: number): Vec3 {
    return along(point, jiggle(this.random), reach);
  }

  private coil(from: Vec3, to: Vec3, radius: number, turns: number, phase: number): void {
    const axis = unit(sub(to, from));
    const side = unit(cross(axis, ASKEW));
    const frame = { out: cross(axis, side), side };
    const segments = Math.ceil(Math.abs(turns) * SEGMENTS_PER_TURN);
    for (let i = 0; i <= segments; i++) {
      this.writer.add(
        circling(blend(from, to, i / segments), frame, radius, phase + (TAU * turns * i) / segments),
      );
    }
  }
}
