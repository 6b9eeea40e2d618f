import { byName } from './order';
import { LENGTHS, type Style } from './types';

const SHOWN = 6;
const WEIGHTS = { family: 3, gender: 3, era: 2, mood: 1, category: 0.75, hairType: 0.5, lengthStep: -2 };

function shared<T>(a: readonly T[], b: readonly T[]): number {
  return a.filter((item) => b.includes(item)).length;
}

function likeness(a: Style, b: Style): number {
  const gendersMeet = a.gender === b.gender || a.gender === 'unisex' || b.gender === 'unisex';
  const lengthSteps = Math.abs(LENGTHS.indexOf(a.length) - LENGTHS.indexOf(b.length));
  return (
    shared(a.families, b.families) * WEIGHTS.family +
    shared(a.moods, b.moods) * WEIGHTS.mood +
    shared(a.categories, b.categories) * WEIGHTS.category +
    shared(a.hairTypes, b.hairTypes) * WEIGHTS.hairType +
    lengthSteps * WEIGHTS.lengthStep +
    (gendersMeet ? WEIGHTS.gender : 0) +
    (a.era !== null && a.era === b.era ? WEIGHTS.era : 0)
  );
}

/** What else the same person might ask for: it suits some of the same hair, and is as real or as fanciful. */
export function similarStyles(styles: readonly Style[], to: Style): Style[] {
  return styles
    .filter(
      (style) =>
        style.id !== to.id && style.isCreative === to.isCreative && shared(style.hairTypes, to.hairTypes) > 0,
    )
    .map((style) => ({ style, score: likeness(to, style) }))
    .sort((a, b) => b.score - a.score || byName(a.style, b.style))
    .slice(0, SHOWN)
    .map(({ style }) => style);
}
