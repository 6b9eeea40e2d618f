import { CARD_PHRASES } from '@/i18n/card-phrases';
import { CARD_FIELDS, type CardField } from '@/types/order-card';
import { phrasesFor } from './card-phrases';
import { styleById, STYLES } from './styles';

const offered = (id: string, field: CardField) => phrasesFor(styleById(id)!, field).map(({ en }) => en);

it('offers at least three phrases under each field of every style', () => {
  const counts = STYLES.flatMap((style) => CARD_FIELDS.map((field) => phrasesFor(style, field).length));
  expect(Math.min(...counts)).toBeGreaterThanOrEqual(3);
});

it.each([
  ['avoid', 'No scalp showing.', 'crew-cut', 'hime-cut'],
  ['avoid', 'No fringe.', 'blunt-bob', 'french-bob'],
  ['avoid', 'No perm or bleach.', 'blunt-bob', 'digital-perm'],
  ['shape', 'Long enough to tie back.', 'high-ponytail', 'buzz-cut'],
] as const)('under %s, offers "%s" for %s and not for %s', (field, phrase, suited, unsuited) => {
  expect(offered(suited, field)).toContain(phrase);
  expect(offered(unsuited, field)).not.toContain(phrase);
});

it('has no phrase inside another, since a card finds them by their words', () => {
  const all = Object.values(CARD_PHRASES).flatMap(Object.values);
  expect(all.filter((phrase) => all.filter((other) => other.includes(phrase)).length > 1)).toEqual([]);
});
