import type { ReactElement, ReactNode } from 'react';
import { stylesIn, stylesOnShelf, type ShelfName } from '@/catalogue/collections';
import { styleById } from '@/catalogue/styles';
import type { Category } from '@/catalogue/types';
import { browse } from '@/components/catalogue/links';
import { Shelf } from '@/components/catalogue/shelf';
import { TagControl } from '@/components/catalogue/tag-control';
import { CollectionTheme } from '@/components/collections/collection-theme';
import { SurpriseButton } from '@/components/collections/surprise-button';
import { useMessages } from '@/hooks/use-messages';
import { CATALOGUE } from '@/i18n/catalogue';
import { HOME } from '@/i18n/home';
import { usePreferences } from '@/stores/preferences';
import { CategorySection, HomeSection } from './home-section';

function TaggedShelf({ name }: { name: ShelfName }): ReactElement {
  const tag = usePreferences((preferences) => preferences.tag);
  return <Shelf key={tag} styles={stylesOnShelf(name, tag)} />;
}

export function OpeningShelf(): ReactElement {
  const t = useMessages(HOME);
  return (
    <HomeSection title={t.start} onSeeAll={() => browse()}>
      <TagControl className="mx-4 -mt-2" />
      <TaggedShelf name="opening" />
    </HomeSection>
  );
}

export function FavouritesShelf(): ReactElement | null {
  const t = useMessages(CATALOGUE);
  const favouriteIds = usePreferences((preferences) => preferences.favouriteIds);
  const styles = favouriteIds.flatMap((id) => styleById(id) ?? []);
  if (styles.length === 0) return null;
  return (
    <HomeSection title={t.favourites} onSeeAll={() => browse({ favouritesOnly: true })}>
      <Shelf styles={styles} />
    </HomeSection>
  );
}

export function CategoryShelf({
  category,
  children,
}: {
  category: Category & ShelfName;
  children?: ReactNode;
}): ReactElement {
  return (
    <CategorySection category={category}>
      <TaggedShelf name={category} />
      {children}
    </CategorySection>
  );
}

export function FunShelf(): ReactElement {
  return (
    <CollectionTheme collection="fun" className="my-3 rounded-sheet py-1">
      <CategoryShelf category="fun">
        <SurpriseButton styles={stylesIn('fun')} className="mx-4 mt-1" />
      </CategoryShelf>
    </CollectionTheme>
  );
}
