import type { ReactElement, ReactNode } from 'react';
import { stylesIn } from '@/catalogue/collections';
import { leading } from '@/catalogue/order';
import { styleById, STYLES } from '@/catalogue/styles';
import type { Category } from '@/catalogue/types';
import { browse } from '@/components/catalogue/links';
import { Shelf } from '@/components/catalogue/shelf';
import { TagControl } from '@/components/catalogue/tag-control';
import { CollectionTheme } from '@/components/collections/collection-theme';
import { SurpriseButton } from '@/components/collections/surprise-button';
import { useMessages } from '@/hooks/use-messages';
import { useTaggedStyles } from '@/hooks/use-tagged-styles';
import { CATALOGUE } from '@/i18n/catalogue';
import { HOME } from '@/i18n/home';
import { usePreferences } from '@/stores/preferences';
import { CategorySection, HomeSection } from './home-section';

const ON_A_SHELF = 8;

export function OpeningShelf(): ReactElement {
  const t = useMessages(HOME);
  const styles = useTaggedStyles(STYLES);
  return (
    <HomeSection title={t.start} onSeeAll={() => browse()}>
      <TagControl className="mx-4 -mt-2" />
      <Shelf styles={styles.slice(0, ON_A_SHELF)} />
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
  category: Category;
  children?: ReactNode;
}): ReactElement {
  const opening = useTaggedStyles(STYLES).slice(0, ON_A_SHELF);
  const unseenFirst = leading(useTaggedStyles(stylesIn(category)), (style) => !opening.includes(style));
  return (
    <CategorySection category={category}>
      <Shelf styles={unseenFirst.slice(0, ON_A_SHELF)} />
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
