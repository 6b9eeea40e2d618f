export { type LitHair, lightHair } from './draw/light';
export { renderHair } from './draw/render';
export type { Groom } from './groom';
export { growHair } from './grow/grow';
export { mannequinDepth } from './mannequin';
export type { Recipe } from './recipe';
