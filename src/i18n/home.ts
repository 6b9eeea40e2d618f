import { defineMessages } from './define';

export const HOME = defineMessages(
  {
    catalogue: 'Catalogue',
    allResults: 'See all results',
    collections: 'Collections',
    previousCollection: 'Previous collection',
    nextCollection: 'Next collection',
    start: 'A good place to start',
    shapes: { title: 'Know the shape?', subtitle: 'Go straight to it' },
    finder: { label: 'Still undecided?', detail: 'Answer four questions and get ten ideas.' },
  },
  {
    catalogue: 'カタログ',
    allResults: '検索結果をすべて見る',
    collections: 'コレクション',
    previousCollection: '前のコレクション',
    nextCollection: '次のコレクション',
    start: 'まずはここから',
    shapes: { title: '形から探す', subtitle: 'イメージが決まっているなら' },
    finder: { label: 'まだ迷っていますか？', detail: '4つの質問から、10のスタイルをご提案。' },
  },
);
