import { leading } from './order';
import type { Gender, Style } from './types';

export type Tag = Gender | 'all';

/** Unisex styles pass under every tag, or choosing Men's would hide the buzz cut. */
export function passesTag({ gender }: Style, tag: Tag): boolean {
  return tag === 'all' || gender === tag || gender === 'unisex';
}

/** The styles that pass, with those that carry the tag itself ahead of the unisex ones. */
export function underTag(styles: readonly Style[], tag: Tag): Style[] {
  return leading(
    styles.filter((style) => passesTag(style, tag)),
    (style) => style.gender === tag,
  );
}
