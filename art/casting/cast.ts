import type { AgeGroup, Era, Style } from '@/catalogue/types';
import { hash } from '../scene/maths';
import type { Person } from '../sitter/person';
import type { Backdrop } from '../studio/backdrop';
import type { Motif } from '../studio/motifs';
import { PEOPLE, type PersonId } from './people';
import type { Sitting } from './sitting';
import { SITTINGS } from './sittings';

type Brief = Pick<Style, 'id' | 'gender' | 'era' | 'ageGroups' | 'categories'>;

const ERA_MOTIFS: Record<Era, Motif> = {
  1920: 'sunburst',
  1930: 'proscenium',
  1940: 'blinds',
  1950: 'starbursts',
  1960: 'target',
  1970: 'rainbow',
  1980: 'memphis',
  1990: 'chequers',
  2000: 'sparkles',
  2010: 'chevrons',
};

export function ageGroupOf({ age }: Person): AgeGroup {
  if (age < 20) return 'teens';
  if (age < 30) return '20s';
  if (age < 40) return '30s';
  return age < 50 ? '40s' : '50plus';
}

export const genderOf = ({ build }: Person): 'men' | 'women' => (build > 0.5 ? 'men' : 'women');

/** The same id always picks the same one. */
function pick<T>(choices: readonly T[], id: string): T {
  const seed = [...id].reduce((sum, letter) => Math.imul(sum, 31) + letter.charCodeAt(0), 0);
  return choices[Math.floor(hash(seed) * choices.length)];
}

/** Someone of the style's gender and age group, in clothes borrowed from another style of its decade. */
function understudy(style: Brief, catalogue: readonly Brief[]): Sitting {
  const fitting = (Object.keys(PEOPLE) as PersonId[]).filter(
    (id) =>
      ageGroupOf(PEOPLE[id]) === style.ageGroups[0] &&
      [genderOf(PEOPLE[id]), 'unisex'].includes(style.gender),
  );
  const person = pick(fitting, style.id);
  const wardrobe = catalogue
    .filter(({ id, era }) => era === style.era && Object.hasOwn(SITTINGS, id))
    .map(({ id }) => SITTINGS[id])
    .filter((sitting) => genderOf(PEOPLE[sitting.person]) === genderOf(PEOPLE[person]));
  // These three belong to the other sitter and their cut.
  return { ...pick(wardrobe, style.id), person, hair: undefined, beard: undefined, ornament: undefined };
}

export function sittingFor(style: Brief, catalogue: readonly Brief[]): Sitting {
  return Object.hasOwn(SITTINGS, style.id) ? SITTINGS[style.id] : understudy(style, catalogue);
}

function motifOf({ era, categories }: Brief): Motif {
  if (era) return ERA_MOTIFS[era];
  if (categories.includes('creative')) return 'confetti';
  if (categories.includes('individual')) return 'slashes';
  return categories.includes('fun') ? 'confetti' : 'window';
}

export function backdropFor(style: Brief, { set }: Sitting): Backdrop {
  return { wall: set.wall, motif: set.motif ?? motifOf(style) };
}
