import { leading } from './order';
import { STYLES } from './styles';
import { underTag, type Tag } from './tags';
import type { AgeGroup, Category, Era, Style } from './types';

/** From the top of Home to the bottom. */
const SHELVES = ['opening', 'impression', 'date', 'fun', 'classic'] as const;
const ON_A_SHELF = 8;
const IN_VIEW = 4;

export type ShelfName = (typeof SHELVES)[number];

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

/** Categories overlap, so a shelf opens on styles that no shelf above it has in view. */
export function stylesOnShelf(name: ShelfName, tag: Tag): Style[] {
  const seen = SHELVES.slice(0, SHELVES.indexOf(name)).flatMap((above) =>
    stylesOnShelf(above, tag).slice(0, IN_VIEW),
  );
  const styles = underTag(name === 'opening' ? STYLES : stylesIn(name), tag);
  return leading(styles, (style) => !seen.includes(style)).slice(0, ON_A_SHELF);
}

/** One of `styles` by a `roll` from 0 up to 1, and never the previous one while there is another. */
export function surprise(styles: readonly Style[], previous: Style | undefined, roll: number): Style {
  const others = styles.length > 1 ? styles.filter((style) => style !== previous) : styles;
  return others[Math.floor(roll * others.length)];
}
