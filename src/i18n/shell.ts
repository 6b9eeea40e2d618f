import { defineMessages } from './define';

export const APP_NAME = 'Forelock';

export const SHELL = defineMessages(
  {
    tagline: 'Meet your next haircut',
    welcomeTitle: 'Meet your next haircut',
    tabs: { index: 'Home', styles: 'Styles', finder: 'Finder', history: 'History' },
    openMenu: 'Open menu',
    closeMenu: 'Close menu',
    recent: 'Recent tries',
    seeAll: 'See all',
    noRecent: 'The styles that you try will appear here.',
    store: 'Store',
    settings: 'Settings',
    goHome: 'Go to Home',
    notFound: { title: 'Nothing here', message: 'This link leads to a page that does not exist.' },
    crash: {
      title: 'Something went wrong',
      message: 'Forelock hit an unexpected problem. Your saved photos and credits are not affected.',
    },
  },
  {
    tagline: '次の髪型に、会いに行こう',
    welcomeTitle: '次の髪型に、\n会いに行こう',
    tabs: { index: 'ホーム', styles: 'スタイル', finder: 'さがす', history: '履歴' },
    openMenu: 'メニューを開く',
    closeMenu: 'メニューを閉じる',
    recent: '最近の試着',
    seeAll: 'すべて',
    noRecent: '試したスタイルがここに並びます。',
    store: 'ストア',
    settings: '設定',
    goHome: 'ホームへ',
    notFound: { title: 'ページが見つかりません', message: 'このリンク先のページは存在しません。' },
    crash: {
      title: '問題が発生しました',
      message: '予期しないエラーが起きました。保存済みの写真と残り回数に影響はありません。',
    },
  },
);
