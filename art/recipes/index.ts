import type { Recipe } from '../hair/recipe';
import { LONG } from './long';
import { SHORT } from './short';
import { TEXTURED } from './textured';
import { TIED } from './tied';

/** One recipe for each style in the catalogue, by the style's id. */
export const RECIPES: Record<string, Recipe> = { ...LONG, ...SHORT, ...TEXTURED, ...TIED };
