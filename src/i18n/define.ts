import type { Language } from '@/types/language';

export type Messages<T> = Record<Language, T>;

/** One area's wording. English sets the shape, so a missing or stray Japanese line is a type error. */
export function defineMessages<T>(en: T, ja: NoInfer<T>): Messages<T> {
  return { en, ja };
}
