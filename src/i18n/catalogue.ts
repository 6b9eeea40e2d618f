import { defineMessages } from './define';

export const CATALOGUE = defineMessages(
  {
    search: 'Search styles',
    searchHint: 'Try “bob” or “80s”',
    tags: 'Style tag',
    allTags: 'All',
    unisexIncluded: (count: string) => `${count}, unisex included`,
    anyoneCanWear: 'Tags only suggest. Anyone can wear any style.',
    showOtherTags: (count: number) => `Show ${count} from other tags`,
    facets: { category: 'Category', era: 'Era', ageGroup: 'Age group', family: 'Shape', length: 'Length' },
    any: 'Any',
    favourites: 'Favourites',
    favourite: 'Favourite',
    clearFilters: 'Clear filters',
    noMatch: { title: 'No styles match', message: 'Try another word, or take a filter off.' },
    noFavourites: {
      title: 'No favourites yet',
      message: 'Tap the heart on any style and it will wait for you here.',
    },
    seeAll: 'See all',
  },
  {
    search: 'スタイルを検索',
    searchHint: 'ボブ、前髪、80年代など',
    tags: 'スタイルのタグ',
    allTags: 'すべて',
    unisexIncluded: (count) => `${count}（ユニセックス含む）`,
    anyoneCanWear: 'タグは目安です。どのスタイルも自由に選べます。',
    showOtherTags: (count) => `ほかのタグの${count}件を見る`,
    facets: { category: 'カテゴリー', era: '時代', ageGroup: '年齢', family: '形', length: '長さ' },
    any: '指定なし',
    favourites: 'お気に入り',
    favourite: 'お気に入り',
    clearFilters: '条件をクリア',
    noMatch: { title: '見つかりませんでした', message: '別の言葉で探すか、条件を減らしてみてください。' },
    noFavourites: {
      title: 'お気に入りはまだありません',
      message: 'スタイルのハートをタップすると、ここに集まります。',
    },
    seeAll: 'すべて見る',
  },
);
