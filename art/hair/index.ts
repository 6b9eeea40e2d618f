export { mannequinDepth } from './body';
export { type LitHair, lightHair } from './draw/light';
export { renderHair } from './draw/render';
export type { Groom } from './groom';
export { growHair } from './grow/grow';
export type { Recipe } from './recipe';
