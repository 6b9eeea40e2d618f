import { monthsOfGrowth, OWN_LENGTHS } from './growth';
import { styleById, STYLES } from './styles';

test.each([
  ['buzz-cut', 'shaved', 0],
  ['crew-cut', 'shaved', 3],
  ['blunt-bob', 'chin', 0],
  ['blunt-bob', 'short', 16],
  ['sleek-centre-part', 'chest', 0],
  // A bob has plenty on top, but a mullet is made at the nape.
  ['mullet', 'chin', 7],
])('%s from %s hair takes %i months', (id, length, months) => {
  expect(monthsOfGrowth(styleById(id)!, length)).toBe(months);
});

test('longer hair never waits longer, and the longest can have any real style today', () => {
  for (const style of STYLES.filter(({ isCreative }) => !isCreative)) {
    const waits = OWN_LENGTHS.map((length) => monthsOfGrowth(style, length));
    expect([style.id, ...waits]).toEqual([style.id, ...waits.toSorted((a, b) => b - a).with(-1, 0)]);
  }
});
