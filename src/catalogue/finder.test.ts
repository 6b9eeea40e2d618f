import fc from 'fast-check';
import { findStyles, TIME_LIMITS, type Wishes } from './finder';
import { styleById, STYLES } from './styles';
import { GENDERS, LENGTHS, MOODS, type Style } from './types';

fc.configureGlobal({ seed: 83, numRuns: 200 });

const anyWishes = fc.record<Wishes>({
  length: fc.constantFrom(...LENGTHS),
  moods: fc.subarray([...MOODS]),
  maxMinutes: fc.constantFrom(...TIME_LIMITS),
  tag: fc.constantFrom('all', ...GENDERS),
});

function scoreByTheRules(style: Style, wishes: Wishes) {
  let score = 0;
  if (style.length === wishes.length) score += 3;
  for (const mood of wishes.moods) if (style.moods.includes(mood)) score += 2;
  if (style.stylingMinutes <= wishes.maxMinutes) score += 2;
  if (style.isCreative && !wishes.moods.includes('edgy')) score -= 5;
  return score;
}

test.each([
  ['french-bob', { length: 'short', moods: ['natural', 'cute'], maxMinutes: 5 }, 9],
  ['flapper-bob', { length: 'long', moods: ['cool', 'cute'], maxMinutes: 5 }, 2],
  ['cat-ears', { length: 'long', moods: ['cute'], maxMinutes: Infinity }, 2],
  ['cat-ears', { length: 'long', moods: ['cute', 'edgy'], maxMinutes: Infinity }, 7],
  ['cat-ears', { length: 'short', moods: [], maxMinutes: 15 }, -5],
])('%s with %j scores %i', (id, wishes, score) => {
  expect(findStyles([styleById(id)!], { ...wishes, tag: 'all' })[0].score).toBe(score);
});

test('the results are the ten best that the tag allows, by score and then by name', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray([...STYLES]), anyWishes, (styles, wishes) => {
      const allowed = styles.filter(
        ({ gender }) => wishes.tag === 'all' || [wishes.tag, 'unisex'].includes(gender),
      );
      const matches = findStyles(styles, wishes);
      expect(matches.length).toBe(Math.min(10, allowed.length));

      matches.forEach(({ style, score }, place) => {
        const ahead = allowed.filter((other) => {
          const lead = scoreByTheRules(other, wishes) - score;
          return lead > 0 || (lead === 0 && other.name.toLowerCase() < style.name.toLowerCase());
        });
        expect([allowed.includes(style), score, ahead.length]).toEqual([
          true,
          scoreByTheRules(style, wishes),
          place,
        ]);
      });
    }),
  );
});

test('a match says which wishes it meets', () => {
  const [match] = findStyles([styleById('flapper-bob')!], {
    length: 'short',
    moods: ['cool', 'cute'],
    maxMinutes: 5,
    tag: 'all',
  });
  expect(match).toMatchObject({ lengthMatches: true, matchingMoods: ['cool'], withinTime: false });
});

test.each(['all', 'men', 'women'] as const)(
  'short, natural and five minutes gives ten short cuts for %s',
  (tag) => {
    const matches = findStyles(STYLES, { length: 'short', moods: ['natural'], maxMinutes: 5, tag });
    expect(matches.map(({ style }) => style.length)).toEqual(Array(10).fill('short'));
  },
);
