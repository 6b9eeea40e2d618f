import { similarStyles } from './similar';
import { styleById, STYLES } from './styles';

test('every style has others like it, and real cuts never lead to fantasies', () => {
  for (const style of STYLES) {
    const similar = similarStyles(STYLES, style);
    expect(similar.length).toBeGreaterThanOrEqual(3);
    expect(similar.filter((other) => other === style || other.isCreative !== style.isCreative)).toEqual([]);
  }
});

test.each([
  ['blunt-bob', 'bob'],
  ['wolf-cut', 'wolf'],
  ['high-bun', 'updo'],
])('the styles most like %s are in the family %s', (id, family) => {
  for (const style of similarStyles(STYLES, styleById(id)!).slice(0, 2))
    expect(style.families).toContain(family);
});
