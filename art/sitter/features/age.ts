import { clamp, ramp } from '../../scene/maths';
import type { Person } from '../person';

/** 0 up to the late twenties, rising evenly to 1 in the mid sixties. */
export const maturity = ({ age }: Person): number => clamp((age - 29) / 35);

/** 1 in the mid teens, falling to 0 by the mid twenties. */
export const youth = ({ age }: Person): number => ramp(26, 15, age);
