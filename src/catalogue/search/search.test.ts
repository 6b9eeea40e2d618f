import fc from 'fast-check';
import { STYLES } from '../styles';
import type { Style } from '../types';
import { createSearch, type StyleSearch } from '.';

let search: StyleSearch;
beforeAll(async () => {
  search = await createSearch(STYLES);
});

const ranked = (query: string) => search(query).map((style) => style.id);
const found = (query: string) => ranked(query).sort();
const where = (test: (style: Style) => boolean) =>
  STYLES.filter(test)
    .map((style) => style.id)
    .sort();

test.each([
  'wolf',
  '  WOLF   Cuts ',
  'wolves',
  'wol',
  'wulf',
  'wlof',
  'wof',
  'wollf',
  'ｗｏｌｆ',
  'wolf haircut',
  'ウルフ',
  'うるふ',
  'ｳﾙﾌ',
  'ウルフヘア',
])('"%s" finds the wolf cuts and nothing else', (query) => {
  expect(found(query)).toEqual(where((style) => style.families.includes('wolf')));
});

test.each(['80s', '1980s', '80’s', "'80s", '1980', 'eighties', '８０年代', '80ねんだい'])(
  '"%s" finds the 1980s',
  (query) => {
    expect(found(query)).toEqual(where((style) => style.era === 1980));
  },
);

test.each(['fringe', 'bangs', 'bnags', '前髪', 'まえがみ', '前髪あり'])(
  '"%s" finds the styles with a fringe',
  (query) => {
    expect(found(query)).toEqual(where((style) => !style.features.bangs.startsWith('None')));
  },
);

test.each(['no fringe', 'without bangs', '前髪なし'])('"%s" finds the styles without one', (query) => {
  expect(found(query)).toEqual(where((style) => style.features.bangs.startsWith('None')));
});

test.each(['center part', 'centre parting', 'middle-part'])('"%s" finds every centre part', (query) => {
  expect(found(query)).toEqual(
    expect.arrayContaining(where((style) => style.families.includes('centrePart'))),
  );
  expect(found(query)).toEqual(found('centre part'));
});

test.each([
  ['matinee', 'matinee-wave'],
  ['pompador', 'pompadour'],
  ['dreads', 'locs'],
  ['pony tail', 'high-ponytail'],
  ['manbun', 'man-bun'],
  ['bob with curls', 'curly-bob'],
  ['ねこみみ', 'cat-ears'],
  ['ぽんぱどる', 'pompadour'],
  ['80年代のウルフ', 'glam-wolf'],
  ['メンズ　パーマ', 'twist-perm'],
])('"%s" puts %s first', (query, id) => {
  expect(ranked(query)[0]).toBe(id);
});

test('each name puts its own style first, and each other name finds it', () => {
  for (const { id, name, en, ja } of STYLES) {
    for (const query of [name, ja.name]) expect([query, ranked(query)[0]]).toEqual([query, id]);
    expect([...en.aliases, ...ja.aliases].filter((alias) => !ranked(alias).slice(0, 3).includes(id))).toEqual(
      [],
    );
  }
});

test('a style stays listed at every keystroke of its name', () => {
  const lost = STYLES.flatMap(({ id, name, ja }) =>
    [name, ja.name]
      .flatMap((text) => Array.from(text, (_, end) => text.slice(0, end + 1)))
      .filter((typed) => !ranked(typed).includes(id)),
  );
  expect(lost).toEqual([]);
});

test('whole words come before words that only begin alike', () => {
  expect(ranked('bun').at(-1)).toBe('bunny-ears');
});

test('"20s" lists the decade ahead of the age group', () => {
  const decade = where((style) => style.era === 1920);
  expect(ranked('20s').slice(0, decade.length).sort()).toEqual(decade);
  expect(found('20代')).toEqual(where((style) => style.ageGroups.includes('20s')));
});

test.each(['zzzz', '?!', '💇', '1880s', 'wolf chignon'])('"%s" finds nothing', (query) => {
  expect(found(query)).toEqual([]);
});

test('spaces alone leave the whole catalogue', () => {
  expect(search(' 　')).toBe(STYLES);
});

test('case, width and stray spaces never change the results', () => {
  const fullWidth = (letter: string) =>
    letter.replace(/[!-~]/, () => String.fromCharCode(letter.charCodeAt(0) + 0xfee0));
  const manner = fc.constantFrom(
    fullWidth,
    (letter: string) => letter.toUpperCase(),
    (letter: string) => letter.replace(' ', ' 　 '),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...STYLES.flatMap((style) => style.en.aliases)),
      fc.infiniteStream(manner),
      (clean, manners) => {
        const typed = Array.from(clean, (letter) => manners.next().value(letter)).join('');
        expect(ranked(` ${typed} `)).toEqual(ranked(clean));
      },
    ),
    { seed: 83 },
  );
});
