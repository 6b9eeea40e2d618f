import type { Sitting } from '../sitting';
import { EARLY_DECADES } from './early-decades';
import { LATE_DECADES } from './late-decades';
import { LONG } from './long';
import { PLAYFUL } from './playful';
import { SHORT } from './short';

/** By style id. A style that is not listed here is cast by `sittingFor`. */
export const SITTINGS: Record<string, Sitting> = {
  ...EARLY_DECADES,
  ...LATE_DECADES,
  ...SHORT,
  ...LONG,
  ...PLAYFUL,
};
