import fc from 'fast-check';
import { countOptions, FACET_OPTIONS, FACETS, filterStyles, type Filters } from './filters';
import { STYLES } from './styles';
import { underTag } from './tags';
import { GENDERS, type Style } from './types';

fc.configureGlobal({ seed: 83, numRuns: 300 });

const ids = (styles: readonly Style[]) => styles.map((style) => style.id);
const anyFilters = fc.record<Filters>(
  Object.fromEntries(
    FACETS.map((facet) => [
      facet,
      fc.option(fc.constantFrom(...FACET_OPTIONS[facet]), { nil: undefined, freq: 2 }),
    ]),
  ),
);

test('a style is listed exactly when it meets every filter', () => {
  fc.assert(
    fc.property(anyFilters, (filters) => {
      const { category, era, ageGroup, family, length } = filters;
      const expected = STYLES.filter(
        (style) =>
          (!category || style.categories.includes(category)) &&
          (!era || style.era === era) &&
          (!ageGroup || style.ageGroups.includes(ageGroup)) &&
          (!family || style.families.includes(family)) &&
          (!length || style.length === length),
      );
      expect(ids(filterStyles(STYLES, filters))).toEqual(ids(expected));
    }),
  );
});

test("a facet's counts ignore its own choice, and the lengths add up to the whole", () => {
  fc.assert(
    fc.property(anyFilters, (filters) => {
      const [any, ...lengths] = countOptions(STYLES, filters, 'length');
      expect(any.count).toBe(filterStyles(STYLES, { ...filters, length: undefined }).length);
      expect(lengths.reduce((sum, { count }) => sum + count, 0)).toBe(any.count);
    }),
  );
});

test('counts follow the other filters', () => {
  const eras = countOptions(STYLES, { family: 'wolf', era: 1920 }, 'era').filter(
    ({ value, count }) => value && count > 0,
  );
  expect(eras).toEqual([{ value: 1980, count: 1 }]);
});

test('a tag lists its own styles, then the unisex ones, and All changes nothing', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray([...STYLES]), fc.constantFrom(...GENDERS), (styles, tag) => {
      const tagged = (gender: string) => ids(styles.filter((style) => style.gender === gender));
      expect(ids(underTag(styles, tag))).toEqual([...new Set([...tagged(tag), ...tagged('unisex')])]);
      expect(ids(underTag(styles, 'all'))).toEqual(ids(styles));
    }),
  );
});
