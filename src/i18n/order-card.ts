import { defineMessages } from './define';

/** What is printed on the card, in the card's own language. */
export const CARD = defineMessages(
  {
    title: 'Order card',
    fields: { shape: 'Desired shape', avoid: 'Avoid', styling: 'Styling wishes' },
    facts: { fringe: 'Fringe', top: 'Top', sides: 'Sides', back: 'Back', colour: 'Colour' },
    ownColour: 'Keep my own colour',
    myTryOn: 'My try-on',
    references: { side: 'Side reference', back: 'Back reference' },
    forFun: 'Just for fun',
  },
  {
    title: 'オーダーカード',
    fields: { shape: 'なりたい形', avoid: '避けたいこと', styling: 'セットの希望' },
    facts: { fringe: '前髪', top: 'トップ', sides: 'サイド', back: 'バック', colour: 'カラー' },
    ownColour: '今のまま',
    myTryOn: 'なりたいイメージ',
    references: { side: '横（参考）', back: '後ろ（参考）' },
    forFun: 'お楽しみ用',
  },
);

export const CARD_EDITOR = defineMessages(
  {
    preview: (style: string) => `Preview of your order card for ${style}`,
    show: 'Show to hairdresser',
    language: 'Card language',
    languageHint: 'Labels and tapped phrases are translated. What you type stays as it is.',
    placeholders: {
      shape: 'What do you like most about this look?',
      avoid: 'What has gone wrong before?',
      styling: 'How do you style your hair each day?',
    },
    full: (limit: number) => `You've reached the ${limit}-character limit.`,
    notSaved: 'Your latest changes are not saved',
    doneTyping: 'Done',
    save: 'Save',
    share: 'Share',
    gone: {
      title: 'This try-on is gone',
      message: 'To make an order card, choose another result from your history.',
    },
    openHistory: 'Open History',
  },
  {
    preview: (style) => `${style}のオーダーカードのプレビュー`,
    show: '美容師さんに見せる',
    language: 'カードの言語',
    languageHint: '見出しと、タップで選んだフレーズが翻訳されます。入力した文章はそのままです。',
    placeholders: {
      shape: 'このスタイルの好きなところは？',
      avoid: 'これまでに困ったことは？',
      styling: 'ふだんのセットの仕方は？',
    },
    full: (limit) => `入力できるのは${limit}文字までです。`,
    notSaved: '最新の変更を保存できていません',
    doneTyping: '完了',
    save: '保存',
    share: '共有',
    gone: { title: 'この結果は見つかりません', message: 'オーダーカードは、履歴にある結果から作れます。' },
    openHistory: '履歴を開く',
  },
);
