import { problemsIn } from './schema';
import { styleById } from './styles';

const bob = styleById('french-bob')!;

test.each([
  ['gender', { gender: 'Women' }],
  ['stylingMinutes', { stylingMinutes: '5' }],
  ['moods.1', { moods: ['cute', 'chic'] }],
  ['moods', { moods: ['cute', 'cute'] }],
  ['lenght', { lenght: 'short' }],
  ['name', { name: 'French bob ' }],
  ['era', { era: 1925 }],
  ['era', { categories: ['retro'] }],
  ['isCreative', { categories: ['creative'] }],
  ['upkeepWeeks', { upkeepWeeks: null }],
  ['thumbnail', { thumbnail: 'blunt-bob-front.webp' }],
  ['promptHints', { promptHints: 'A blonde bob.' }],
  ['ageGroups', { ageGroups: ['teens', '20s', '30s', '40s', '50plus'] }],
  ['ja.description', { ja: { ...bob.ja, description: '' } }],
  ['en.ageNotes.30s', { en: { ...bob.en, ageNotes: { '20s': 'Quick.' } } }],
])('a mistake in %s is reported with the id and the field', (field, mistake) => {
  expect(problemsIn([{ ...bob, ...mistake }])).toEqual([expect.stringContaining(`french-bob: ${field}: `)]);
});

test('a retro style must say where it came from, in both languages', () => {
  expect(problemsIn([{ ...bob, era: 1920, categories: ['retro'] }])).toEqual([
    expect.stringContaining('french-bob: en.origin: '),
    expect.stringContaining('french-bob: ja.origin: '),
  ]);
});

test('an entry copied without a new id is caught', () => {
  expect(problemsIn([bob, { ...bob, name: 'Italian bob' }])).toEqual(['french-bob: id: is used twice']);
});

test('an entry with no id is named by its place', () => {
  expect(problemsIn([bob, null])).toEqual([expect.stringContaining('entry 2: ')]);
});
