import { hash } from '../../scene/maths';

/** A repeatable value from 0 to 1 for each unit cube: pores, stubble and the weave of cloth. */
export function grain(x: number, y: number, z: number): number {
  return hash(Math.floor(x) + 7919 * Math.floor(z), Math.floor(y));
}
