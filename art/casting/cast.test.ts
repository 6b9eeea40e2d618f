import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { STYLES } from '@/catalogue/styles';
import { AGE_GROUPS, ERAS, GENDERS } from '@/catalogue/types';
import { ageGroupOf, backdropFor, genderOf, sittingFor } from './cast';
import { PEOPLE } from './people';
import { SITTINGS } from './sittings';

function assertFits(style) {
  const person = PEOPLE[sittingFor(style, STYLES).person];
  assert.equal(ageGroupOf(person), style.ageGroups[0], style.id);
  if (style.gender !== 'unisex') assert.equal(genderOf(person), style.gender, style.id);
}

describe('casting', () => {
  it('gives every style a sitter of its gender and first age group', () => STYLES.forEach(assertFits));

  it('has no sitting without a style, and no person without a sitting', () => {
    assert.deepEqual(
      Object.keys(SITTINGS).filter((id) => !STYLES.some((style) => style.id === id)),
      [],
    );
    assert.deepEqual(
      new Set(Object.values(SITTINGS).map(({ person }) => person)),
      new Set(Object.keys(PEOPLE)),
    );
  });

  it('casts a new style of any gender, age and decade, in clothes of that decade', () => {
    for (const era of [...ERAS, null]) {
      const tops = STYLES.filter((style) => style.era === era).map(({ id }) => SITTINGS[id]?.top);
      for (const gender of GENDERS) {
        for (const age of AGE_GROUPS) {
          const style = { id: `new-${gender}-${age}-${era}`, gender, era, ageGroups: [age], categories: [] };
          assertFits(style);
          assert.ok(tops.filter(Boolean).includes(sittingFor(style, STYLES).top), style.id);
        }
      }
    }
  });

  it('paints a different wall for each decade', () => {
    const firsts = ERAS.map((era) => STYLES.find((style) => style.era === era));
    const motifs = firsts.map((style) => backdropFor(style, sittingFor(style, STYLES)).motif);
    assert.equal(new Set(motifs).size, ERAS.length);
  });
});
