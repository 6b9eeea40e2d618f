import { STYLE_TERMS } from '@/i18n/style-terms';
import type { AgeGroup, Category, Era, Gender, Length, Mood, Style } from '../types';
import { NO_FRINGE } from './words';

/** What people type for a label, beyond the label itself. */
const ALSO_CALLED: Partial<Record<Gender | Length | Category | Mood | AgeGroup | Era, string>> = {
  men: 'male 男性',
  women: 'woman female ladies 女性',
  medium: 'shoulder mid セミロング',
  retro: 'vintage ヴィンテージ',
  fun: 'funny joke 面白い',
  classic: 'クラシック ていばん',
  cute: 'かわいい 可愛い',
  cool: 'かっこいい',
  elegant: '上品',
  teens: 'teenager',
  '50plus': 'over 50s',
  1920: 'twenties',
  1930: 'thirties',
  1940: 'forties',
  1950: 'fifties',
  1960: 'sixties',
  1970: 'seventies',
  1980: 'eighties',
  1990: 'nineties',
  2000: 'noughties y2k',
};

const QUICK = { minutes: 5, words: 'quick easy low maintenance 時短 簡単' };

export const FIELD_BOOSTS = {
  name: 12,
  era: 8,
  aliases: 5,
  labels: 3,
  features: 1,
  ages: 0.5,
  everyStyle: 0.1,
};

export type SearchDocument = Record<keyof typeof FIELD_BOOSTS, string> & { id: number };

const LANGUAGES = Object.values(STYLE_TERMS);

function labelsOf({ gender, length, families, categories, moods, stylingMinutes }: Style): string[] {
  return [
    ...LANGUAGES.flatMap((terms) => [
      terms.gender[gender],
      terms.length[length],
      ...families.map((family) => terms.family[family]),
      ...categories.map((category) => terms.category[category]),
      ...moods.map((mood) => terms.mood[mood]),
    ]),
    ...[gender, length, ...categories, ...moods].flatMap((label) => ALSO_CALLED[label] ?? []),
    stylingMinutes <= QUICK.minutes ? QUICK.words : '',
  ];
}

export function documentOf(style: Style, id: number): SearchDocument {
  const { name, era, features, en, ja } = style;
  const fringe = features.bangs.startsWith('None') ? NO_FRINGE : ja.features.bangs;
  return {
    id,
    name: `${name} ${ja.name}`,
    era: era === null ? '' : `${era}s ${String(era).slice(2)}s ${ALSO_CALLED[era] ?? ''}`,
    aliases: [name.replace(/[\s-]/g, ''), ...en.aliases, ...ja.aliases].join(' '),
    labels: labelsOf(style).join(' '),
    features: [...Object.values(features), fringe, ja.features.flow, ja.features.texture].join(' '),
    ages: style.ageGroups
      .flatMap((group) => [...LANGUAGES.map((terms) => terms.ageGroup[group]), ALSO_CALLED[group] ?? ''])
      .join(' '),
    // True of them all, so that "bob haircut" finds whatever "bob" finds.
    everyStyle: 'haircut hairstyle cut style length ヘアスタイル カット 髪型',
  };
}
