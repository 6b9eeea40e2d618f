import type { Style } from './types';

/** Moves the styles that `lead` to the front, and otherwise keeps the order. */
export function leading(styles: readonly Style[], leads: (style: Style) => boolean): Style[] {
  return [...styles.filter(leads), ...styles.filter((style) => !leads(style))];
}

export function byName(a: Style, b: Style): number {
  return a.name.localeCompare(b.name, 'en');
}
