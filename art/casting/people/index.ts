import { FIFTY_PLUS } from './fifty-plus';
import { FORTIES } from './forties';
import { TEENS } from './teens';
import { THIRTIES } from './thirties';
import { TWENTIES } from './twenties';

/** The company of sitters, each named for the impression that they give. None is drawn from a real person. */
export const PEOPLE = { ...TEENS, ...TWENTIES, ...THIRTIES, ...FORTIES, ...FIFTY_PLUS };

export type PersonId = keyof typeof PEOPLE;
