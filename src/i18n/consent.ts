import { defineMessages } from './define';

export const CONSENT = defineMessages(
  {
    lead: (styles: number) => `See any of ${styles} hairstyles on your own photo.`,
    example: 'The same person before and after a try-on',
    sheetTitle: 'Before you try a style',
    sent: {
      title: 'What is sent',
      text: 'The photo you confirm, your style and colour, an anonymous ID and a device check.',
    },
    kept: {
      title: 'No photo is kept on the server',
      text: 'Photos and results stay on this device. There is no account.',
    },
    reference: {
      title: 'Results are reference images',
      text: 'They are made by AI, may differ from reality and do not guarantee the final cut.',
    },
    agree: 'Agree',
    decline: 'Decline and just browse',
    privacy: 'Privacy',
    terms: 'Terms',
  },
  {
    lead: (styles) => `${styles}種類の髪型を、自分の写真で試せます。`,
    example: '同じ人の試着前と試着後',
    sheetTitle: '試着の前に',
    sent: {
      title: '送信されるもの',
      text: '確定した写真、選んだスタイルと髪色、匿名ID、端末の確認情報です。',
    },
    kept: {
      title: '写真はサーバーに残りません',
      text: '写真と結果はこの端末だけに保存されます。登録も不要です。',
    },
    reference: {
      title: '結果は参考イメージです',
      text: 'AIによる画像のため実際とは異なる場合があり、仕上がりを保証するものではありません。',
    },
    agree: '同意する',
    decline: '同意せずに見るだけ',
    privacy: 'プライバシー',
    terms: '利用規約',
  },
);
