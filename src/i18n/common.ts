import { defineMessages } from './define';

export const COMMON = defineMessages(
  {
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    retry: 'Try again',
    loading: 'Loading',
    clearText: 'Clear text',
    offline: "You're offline",
    before: 'Before',
    after: 'After',
    browseStyles: 'Browse styles',
    disclaimer: 'A reference image only. It may differ from reality and does not guarantee the final cut.',
  },
  {
    back: '戻る',
    close: '閉じる',
    cancel: 'キャンセル',
    retry: 'もう一度試す',
    loading: '読み込み中',
    clearText: '入力を消去',
    offline: 'オフラインです',
    before: 'ビフォー',
    after: 'アフター',
    browseStyles: 'スタイルを見る',
    disclaimer: '参考イメージです。実際とは異なる場合があり、仕上がりを保証するものではありません。',
  },
);
