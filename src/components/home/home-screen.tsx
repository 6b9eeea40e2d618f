import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { HomeHeader } from '@/components/shell/tab-header';
import { Screen } from '@/components/ui/screen';
import { CategoryCarousel } from './category-carousel';
import { SearchCard } from './search-card';
import { CategoryShelf, FavouritesShelf, FunShelf, OpeningShelf } from './shelves';
import {
  AgeSignposts,
  DecadeSignposts,
  FinderSignpost,
  IndividualSignpost,
  ShapeSignposts,
} from './signposts';

function Opening(): ReactElement {
  return (
    <>
      <SearchCard />
      <View className="rounded-t-sheet bg-canvas">
        <CategoryCarousel />
        <OpeningShelf />
        <FavouritesShelf />
      </View>
    </>
  );
}

/** Only the first is in the first frame. The list draws the others as they come near. */
const SECTIONS = [
  <Opening key="opening" />,
  <DecadeSignposts key="decades" />,
  <AgeSignposts key="ages" />,
  <CategoryShelf key="impression" category="impression" />,
  <IndividualSignpost key="individual" />,
  <CategoryShelf key="date" category="date" />,
  <FunShelf key="fun" />,
  <CategoryShelf key="classic" category="classic" />,
  <ShapeSignposts key="shapes" />,
  <FinderSignpost key="finder" />,
];

function renderSection({ item, index }: { item: ReactElement; index: number }): ReactElement {
  return index === 0 ? item : <View className="bg-canvas">{item}</View>;
}

export function HomeScreen(): ReactElement {
  const list = useRef<FlatList<ReactElement>>(null);
  useScrollToTop(list);
  return (
    <Screen inTabs backdrop scroll={false} header={<HomeHeader />}>
      <FlatList
        ref={list}
        data={SECTIONS}
        renderItem={renderSection}
        initialNumToRender={1}
        maxToRenderPerBatch={2}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      />
    </Screen>
  );
}
