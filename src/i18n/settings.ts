import { defineMessages } from './define';

export const SETTINGS = defineMessages(
  {
    yourData: 'Your data',
    consent: {
      given: 'Consent given',
      givenOn: (date: string) => `Since ${date}. A photo is sent only when you confirm it.`,
      revoke: 'Revoke consent',
      revoked: 'Consent revoked. Nothing more will be sent.',
      withheld: 'Consent not given',
      browsingOnly: 'You can browse, and no photo is sent.',
      review: 'Review and agree',
    },
    storage: 'Storage used',
    tries: (count: number): string =>
      count === 1 ? '1 try-on on this device' : `${count} try-ons on this device`,
    preferences: 'Preferences',
    language: 'Language',
    appearance: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
    about: 'About',
    pages: { disclaimer: 'Disclaimer', terms: 'Terms of use', privacy: 'Privacy', licences: 'Licences' },
    version: 'Version',
    anonId: 'Anonymous ID',
    deleteAll: {
      label: 'Delete all history and photos',
      title: 'Delete everything?',
      message:
        'Every try-on, order card and photo in Forelock will be deleted from this device. This cannot be undone. Your credits stay, and so does anything you saved to your photo library.',
      confirm: 'Delete everything',
      done: 'History and photos deleted',
    },
  },
  {
    yourData: 'あなたのデータ',
    consent: {
      given: '同意済み',
      givenOn: (date) => `${date}に同意しました。写真は確定したときだけ送信されます。`,
      revoke: '同意を取り消す',
      revoked: '同意を取り消しました。今後は何も送信されません。',
      withheld: '未同意',
      browsingOnly: 'スタイルの閲覧はできます。写真は送信されません。',
      review: '内容を確認して同意',
    },
    storage: '使用中の容量',
    tries: (count) => `試着${count}件を保存中`,
    preferences: '表示',
    language: '言語',
    appearance: '外観',
    system: '自動',
    light: 'ライト',
    dark: 'ダーク',
    about: 'このアプリについて',
    pages: { disclaimer: '免責事項', terms: '利用規約', privacy: 'プライバシー', licences: 'ライセンス' },
    version: 'バージョン',
    anonId: '匿名ID',
    deleteAll: {
      label: '履歴と写真をすべて削除',
      title: 'すべて削除しますか？',
      message:
        'Forelock内の試着結果、オーダーカード、写真をこの端末からすべて削除します。元には戻せません。残り回数と、写真ライブラリに保存した画像は残ります。',
      confirm: 'すべて削除する',
      done: '履歴と写真を削除しました',
    },
  },
);
