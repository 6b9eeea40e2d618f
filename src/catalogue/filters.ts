import { AGE_GROUPS, CATEGORIES, ERAS, FAMILIES, LENGTHS, type Style } from './types';

export const FACET_OPTIONS = {
  category: CATEGORIES,
  era: ERAS,
  ageGroup: AGE_GROUPS,
  family: FAMILIES,
  length: LENGTHS,
};

export type Facet = keyof typeof FACET_OPTIONS;
export type FacetValue<F extends Facet = Facet> = (typeof FACET_OPTIONS)[F][number];
export type Filters = { [F in Facet]?: FacetValue<F> };

export const FACETS = Object.keys(FACET_OPTIONS) as Facet[];

const VALUES_OF: Record<Facet, (style: Style) => readonly (FacetValue | null)[]> = {
  category: (style) => style.categories,
  era: (style) => [style.era],
  ageGroup: (style) => style.ageGroups,
  family: (style) => style.families,
  length: (style) => [style.length],
};

export function filterStyles(styles: readonly Style[], filters: Filters): Style[] {
  return styles.filter((style) =>
    FACETS.every((facet) => {
      const wanted = filters[facet];
      return wanted === undefined || VALUES_OF[facet](style).includes(wanted);
    }),
  );
}

export interface CountedOption<F extends Facet> {
  /** Undefined is "any". */
  value: FacetValue<F> | undefined;
  count: number;
}

/** How many styles each option of one facet would leave, with the other filters as they are. */
export function countOptions<F extends Facet>(
  styles: readonly Style[],
  filters: Filters,
  facet: F,
): CountedOption<F>[] {
  return [undefined, ...FACET_OPTIONS[facet]].map((value) => ({
    value,
    count: filterStyles(styles, { ...filters, [facet]: value }).length,
  }));
}
