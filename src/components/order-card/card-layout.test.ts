import fc from 'fast-check';
import { STYLES } from '@/catalogue/styles';
import type { Generation } from '@/types/generation';
import { LANGUAGES, type Language } from '@/types/language';
import { EMPTY_DRAFT } from '@/utils/card-draft';
import { EVERYDAY_CARD, FULL_FIELDS } from '../../../test/support/card-texts';
import { cardContent } from './card-content';
import { CAPTION_HEIGHT, COMPACT_HEADER_HEIGHT, layOutCard, type CardLayout } from './card-layout';

jest.mock('@/config/style-pictures', () => ({ stylePicture: () => 1 }));

function layOut(styleId: string, language: Language, fields: object) {
  const generation = { styleId, colour: 'keep', createdAt: 0, width: 3, height: 4 } as Generation;
  return layOutCard(cardContent(generation, { ...EMPTY_DRAFT, ...fields }, language));
}

const thrice = (text: string) => ({ shape: text, avoid: text, styling: text });

function fits({ arrangement, referenceHeight, facts, leastPictureHeight, notes }: CardLayout) {
  const above =
    arrangement === 'compact' ? COMPACT_HEADER_HEIGHT : referenceHeight && referenceHeight + CAPTION_HEIGHT;
  return above + facts.height <= leastPictureHeight && leastPictureHeight >= 300 && notes.size >= 26;
}

const stylesWhere = (fields: object, isWrong: (layout: CardLayout) => boolean) =>
  STYLES.filter(({ id }) => LANGUAGES.some((language) => isWrong(layOut(id, language, fields)))).map(
    ({ id }) => id,
  );

it('keeps a large picture, the references and 30 px type on an everyday card of any style', () => {
  const isCramped = (layout: CardLayout) =>
    !fits(layout) || layout.pictureWidth < 430 || layout.referenceHeight === 0 || layout.notes.size < 30;
  expect(stylesWhere(EVERYDAY_CARD, isCramped)).toEqual([]);
});

it('fits every style’s facts beside three fields of the widest characters', () => {
  expect(stylesWhere(thrice(FULL_FIELDS.emoji), (layout) => !fits(layout))).toEqual([]);
});

it('fits any mix of 200 characters', () => {
  const run = fc.tuple(
    fc.constantFrom('W', 'i', ' ', '\n', '髪', '。', '😊', 'Ж'),
    fc.integer({ min: 1, max: 25 }),
  );
  const field = fc.array(run, { minLength: 20, maxLength: 40 }).map((runs) =>
    runs
      .flatMap(([character, count]) => Array(/\s/.test(character) ? 1 : count).fill(character))
      .slice(0, 200)
      .join(''),
  );
  fc.assert(
    fc.property(field, fc.constantFrom(...LANGUAGES), (text, language) =>
      fits(layOut('french-bob', language, thrice(text))),
    ),
    { seed: 6, numRuns: 40 },
  );
});

it('gives the room of empty fields to the pictures', () => {
  expect(layOut('afro', 'en', thrice(' \n'))).toMatchObject({ arrangement: 'gallery', notes: { items: [] } });
});

it('keeps line breaks while there is room, and folds them before the references give way', () => {
  expect(layOut('afro', 'en', { shape: 'Round\r\n\r\nSoft' }).notes.items[0].text).toBe('Round\nSoft');
  const crowded = layOut('afro', 'en', thrice('a\nb\nc\nd\ne\nf'));
  expect(crowded.notes.items[0].text).toBe('a / b / c / d / e / f');
  expect(crowded.referenceHeight).toBeGreaterThan(0);
});
