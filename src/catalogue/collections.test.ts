import { stylesForAge, stylesIn, surprise } from './collections';
import { STYLES } from './styles';
import { AGE_GROUPS } from './types';

test.each(AGE_GROUPS)('the page for %s has all its styles, and opens on sitters of that age', (group) => {
  const styles = stylesForAge(group);
  expect(styles.length).toBe(STYLES.filter((style) => group in style.en.ageNotes).length);
  expect(styles.slice(0, 3).map((style) => style.ageGroups[0])).toEqual([group, group, group]);
});

test('a surprise can be any fun style but the last one', () => {
  const [previous, ...others] = stylesIn('fun');
  const rolls = Array.from(
    { length: 100 },
    (_, roll) => surprise([previous, ...others], previous, roll / 100).id,
  );
  expect([...new Set(rolls)]).toEqual(others.map((style) => style.id));
});
