import type { MakeUp } from '../sitter/look';

export const MAKE_UP = {
  // By decade, from the 1920s to the 2000s.
  jazzAge: { lipstick: '#8f1c30', eyeshadow: '#6e5558', liner: 0.6, blush: 0.7, brows: 'pencilled' },
  silverScreen: { lipstick: '#b03a4e', eyeshadow: '#a98f9c', liner: 0.3, blush: 0.45, brows: 'pencilled' },
  pinUp: { lipstick: '#c5252f', eyeshadow: '#c49c84', liner: 0.9, blush: 0.45, brows: 'arched' },
  mod: { lipstick: '#dc9488', eyeshadow: '#7fb6cc', liner: 1.4, blush: 0.2 },
  soul: { lipstick: '#964649', eyeshadow: '#5f9598', liner: 1.4, blush: 0.4 },
  neon: { lipstick: '#d6337c', eyeshadow: '#7a66c9', liner: 0.8, blush: 0.9, brows: 'full' },
  mocha: { lipstick: '#a8604e', eyeshadow: '#96705a', liner: 0.5, blush: 0.15, brows: 'fine' },
  frosted: { lipstick: '#cf7786', eyeshadow: '#b7a9d6', liner: 0.6, blush: 0.4, brows: 'fine' },
  // Of any time.
  nude: { lipstick: '#c4746a', liner: 0.35, blush: 0.2 },
  peach: { lipstick: '#cb6a5a', eyeshadow: '#b07a54', liner: 0.45, blush: 0.35 },
  rose: { lipstick: '#c45e68', liner: 0.3, blush: 0.35 },
  gloss: { lipstick: '#d9757a', liner: 0.3, blush: 0.45 },
  bronze: { lipstick: '#94453c', eyeshadow: '#96592b', liner: 0.6, blush: 0.4 },
  berry: { lipstick: '#8f3338', eyeshadow: '#70423a', liner: 0.7, blush: 0.35 },
  redLip: { lipstick: '#c42f3c', liner: 0.7, blush: 0.3 },
  kohl: { eyeshadow: '#554650', liner: 1.1 },
  punk: { lipstick: '#5e2238', eyeshadow: '#4d3f52', liner: 1.4 },
} satisfies Record<string, MakeUp>;
