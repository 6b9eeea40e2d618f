import { stylesForAge, stylesIn, stylesOnShelf, surprise } from './collections';
import { STYLES } from './styles';
import { AGE_GROUPS } from './types';

test.each(AGE_GROUPS)('the page for %s has all its styles, and opens on sitters of that age', (group) => {
  const styles = stylesForAge(group);
  expect(styles.length).toBe(STYLES.filter((style) => group in style.en.ageNotes).length);
  expect(styles.slice(0, 3).map((style) => style.ageGroups[0])).toEqual([group, group, group]);
});

test.each(['all', 'men', 'women', 'unisex'])(
  "under %s, no two of Home's shelves open on the same style",
  (tag) => {
    const inView = ['opening', 'impression', 'date', 'fun', 'classic'].flatMap((name) =>
      stylesOnShelf(name, tag).slice(0, tag === 'unisex' ? 1 : 3),
    );
    expect(new Set(inView).size).toBe(inView.length);
  },
);

test('a surprise can be any fun style but the last one', () => {
  const [previous, ...others] = stylesIn('fun');
  const rolls = Array.from(
    { length: 100 },
    (_, roll) => surprise([previous, ...others], previous, roll / 100).id,
  );
  expect([...new Set(rolls)]).toEqual(others.map((style) => style.id));
});
