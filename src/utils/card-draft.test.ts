import fc from 'fast-check';
import { EMPTY_DRAFT, fieldInLanguage, hasPhrase, togglePhrase, typeInto } from './card-draft';

const RAZOR = { en: 'No razor.', ja: 'レザーは使わない。' };
const FRINGE = { en: 'No fringe.', ja: '前髪は作らない。' };

const typed = (text: string, draft = EMPTY_DRAFT) => typeInto(draft, 'avoid', text).draft;
const tapped = (phrase: typeof RAZOR, draft = EMPTY_DRAFT, language: 'en' | 'ja' = 'en') =>
  togglePhrase(draft, 'avoid', phrase, language).draft;

it.each(['a', 'か\u3099', '💇🏽‍♀️', '🇯🇵', '\n'])('takes 200 of %j, and no more', (character) => {
  const full = character.repeat(200);
  expect(typeInto(EMPTY_DRAFT, 'avoid', full)).toMatchObject({ draft: { avoid: full }, overflowed: false });
  expect(typeInto(EMPTY_DRAFT, 'avoid', full + character)).toMatchObject({
    draft: { avoid: full },
    overflowed: true,
  });
});

it('cuts a paste short wherever it lands, and keeps all that was there', () => {
  const text = (letters: string[], maxLength: number) =>
    fc.array(fc.constantFrom(...letters), { maxLength, size: 'max' });
  fc.assert(
    fc.property(
      text(['a', '髪'], 100),
      text(['x', '✂️'], 300),
      text(['b', '😊'], 100),
      (head, pasted, tail) => {
        const result = typed([...head, ...pasted, ...tail].join(''), typed([...head, ...tail].join('')));
        expect(result.avoid).toBe(
          [...head, ...pasted.slice(0, 200 - head.length - tail.length), ...tail].join(''),
        );
      },
    ),
    { seed: 6 },
  );
});

it('translates tapped phrases both ways, and leaves typed text alone, even the same words', () => {
  const english = tapped(RAZOR, typed('No fringe. $&'));
  expect(fieldInLanguage(english, 'avoid', 'en')).toBe('No fringe. $& No razor.');
  expect(fieldInLanguage(english, 'avoid', 'ja')).toBe('No fringe. $& レザーは使わない。');

  const japanese = tapped(FRINGE, tapped(RAZOR, EMPTY_DRAFT, 'ja'), 'ja');
  expect(japanese.avoid).toBe('レザーは使わない。前髪は作らない。');
  expect(fieldInLanguage(japanese, 'avoid', 'en')).toBe('No razor. No fringe.');
});

it('takes a phrase out on a second tap, also after the app has changed language', () => {
  const both = tapped(FRINGE, tapped(RAZOR));
  expect(tapped(RAZOR, both, 'ja')).toEqual(tapped(FRINGE));
  expect(tapped(FRINGE, both)).toEqual(tapped(RAZOR));
});

it('treats a reworded phrase as typed text', () => {
  const draft = typed('No razors.', tapped(RAZOR));
  expect(hasPhrase(draft, 'avoid', RAZOR)).toBe(false);
  expect(fieldInLanguage(draft, 'avoid', 'ja')).toBe('No razors.');
});

it('adds a phrase whole or not at all', () => {
  const draft = typed('a'.repeat(195));
  expect(togglePhrase(draft, 'avoid', RAZOR, 'en')).toEqual({ draft, overflowed: true });
});
