import entries from './styles.json';
import type { Style, StyleText } from './types';

/** The tests hold styles.json to its schema, so the app does not pay for that at start. */
export const STYLES = entries as readonly Style[];

const BY_ID = new Map(STYLES.map((style) => [style.id, style]));

export function styleById(id: string): Style | undefined {
  return BY_ID.get(id);
}

export function styleText(style: Style, language: 'en' | 'ja'): StyleText {
  return language === 'ja' ? style.ja : { name: style.name, features: style.features, ...style.en };
}
