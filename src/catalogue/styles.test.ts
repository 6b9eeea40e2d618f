import { problemsIn } from './schema';
import { STYLES, styleById, styleText } from './styles';
import { AGE_GROUPS, ERAS, type Style } from './types';

const count = (test: (style: Style) => boolean) => STYLES.filter(test).length;

test('styles.json has no mistakes', () => {
  expect(problemsIn(STYLES)).toEqual([]);
});

describe('the catalogue holds', () => {
  test('exactly 83 styles', () => {
    expect(STYLES.length).toBe(83);
  });

  test.each(Object.entries({ men: 24, women: 28, unisex: 16 }))(
    'for the tag %s, at least %i',
    (gender, least) => {
      expect(count((style) => style.gender === gender)).toBeGreaterThanOrEqual(least);
    },
  );

  test.each(ERAS)("for the %is, three styles with a men's and a women's among them", (era) => {
    const genders = STYLES.filter((style) => style.era === era).map((style) => style.gender);
    expect(genders.length).toBeGreaterThanOrEqual(3);
    expect(genders).toEqual(expect.arrayContaining(['men', 'women']));
  });

  test('a wolf cut from the 1980s', () => {
    expect(count((style) => style.era === 1980 && style.families.includes('wolf'))).toBeGreaterThanOrEqual(1);
  });

  test.each(
    AGE_GROUPS.flatMap((group) =>
      Object.entries({ men: 4, women: 4, unisex: 2 }).map((row) => [group, ...row]),
    ),
  )('for %s and the tag %s, at least %i', (group, gender, least) => {
    expect(
      count((style) => style.ageGroups.includes(group) && style.gender === gender),
    ).toBeGreaterThanOrEqual(least);
  });

  test.each(Object.entries({ classic: 12, impression: 10, date: 10, individual: 10, fun: 8, creative: 6 }))(
    'in the category %s, at least %i',
    (category, least) => {
      expect(count((style) => style.categories.includes(category))).toBeGreaterThanOrEqual(least);
    },
  );

  test.each(['cat-ears', 'heart-updo'])('%s as a creative style', (id) => {
    expect(styleById(id)?.isCreative).toBe(true);
  });

  test.each(
    Object.entries({
      bob: 3,
      shortCut: 3,
      wolf: 3,
      centrePart: 3,
      faceFraming: 3,
      perm: 3,
      updo: 3,
      curly: 8,
    }),
  )('in the family %s, at least %i', (family, least) => {
    expect(count((style) => style.families.includes(family))).toBeGreaterThanOrEqual(least);
  });

  test('ten that are short, natural and take at most five minutes', () => {
    expect(
      count(
        (style) => style.length === 'short' && style.moods.includes('natural') && style.stylingMinutes <= 5,
      ),
    ).toBeGreaterThanOrEqual(10);
  });
});

test.each(['en', 'ja'] as const)(
  'every sentence in %s is in that language, and written for one style',
  (language) => {
    const sentences = STYLES.flatMap((style) => {
      const { name, description, styling, origin, ageNotes } = styleText(style, language);
      return [name, description, styling, origin ?? [], Object.values(ageNotes)].flat();
    });
    expect(sentences.filter((sentence, place) => sentences.indexOf(sentence) !== place)).toEqual([]);
    expect(sentences.filter((sentence) => /[ぁ-ヺ]/.test(sentence) !== (language === 'ja'))).toEqual([]);
  },
);
