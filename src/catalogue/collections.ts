import { leading } from './order';
import { STYLES } from './styles';
import type { AgeGroup, Category, Era, Style } from './types';

export function stylesIn(category: Category): Style[] {
  return STYLES.filter((style) => style.categories.includes(category));
}

export function stylesOfEra(era: Era): Style[] {
  return STYLES.filter((style) => style.era === era);
}

/** Styles pictured on a sitter of that age come first, and everyday cuts ahead of costume. */
export function stylesForAge(group: AgeGroup): Style[] {
  const suggested = STYLES.filter((style) => style.ageGroups.includes(group));
  const pictured = leading(suggested, (style) => style.ageGroups[0] === group);
  return leading(pictured, (style) => style.categories.includes('ageGroup'));
}

/** One of `styles` by a `roll` from 0 up to 1, and never the previous one while there is another. */
export function surprise(styles: readonly Style[], previous: Style | undefined, roll: number): Style {
  const others = styles.length > 1 ? styles.filter((style) => style !== previous) : styles;
  return others[Math.floor(roll * others.length)];
}
