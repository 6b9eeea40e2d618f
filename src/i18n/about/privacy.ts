import { defineMessages } from '../define';

export const PRIVACY = defineMessages(
  {
    lead: 'Your photos and history live on this device. Forelock has no account, no adverts and no tracking.',
    sections: [
      {
        heading: 'Before you agree',
        body: 'Nothing is sent, unless you start a purchase or a restore yourself. Browsing, search and the Finder work on the device. So does the photo check, which only finds a face and judges nothing about it.',
      },
      {
        heading: 'What a try-on sends',
        body: 'The photo that you confirmed, made smaller and without its location or other hidden details. With it go your style and colour, an anonymous ID, and a proof from Apple or Google that the app is genuine. What you write on an order card is never sent.',
      },
      {
        heading: 'What happens to the photo',
        body: 'Our server passes it, without your ID, to the AI image service that draws the style, and passes the result back to you. The server holds both in memory only, and stores neither.',
      },
      {
        heading: 'What the server keeps',
        body: 'Under your anonymous ID: your credits and when they were used, your purchases, and a key for checking this device. Its log notes the ID, the style, the outcome and the time taken. Like any online service, its host also sees your IP address and may log it.',
      },
      {
        heading: 'What this device keeps',
        body: 'Your results, the photos that they came from, your order cards and the last photo you used. They are left out of iCloud and Android backups, so save the ones you love to your photo library.',
      },
      {
        heading: 'You are in control',
        body: 'In Settings you can revoke consent, after which nothing more is sent, and delete all history and photos. Your anonymous ID and credits stay. Pictures that you have saved or shared are outside the app, and are not deleted.',
      },
    ],
  },
  {
    lead: '写真と履歴は、この端末だけに保存されます。アカウント登録も、広告も、トラッキングもありません。',
    sections: [
      {
        heading: '同意する前は',
        body: 'ご自身で購入や復元を始めない限り、何も送信されません。閲覧や検索、スタイル探しは端末内で動きます。写真のチェックも端末内で顔の位置を探すだけで、顔立ちや年齢は判定しません。',
      },
      {
        heading: '試着で送信されるもの',
        body: '確定した写真を縮小し、位置情報などを取り除いて送信します。あわせて、スタイルと髪色、匿名ID、正規のアプリであることを示すAppleまたはGoogleの証明を送ります。オーダーカードに書いた内容は送信されません。',
      },
      {
        heading: '写真の扱い',
        body: 'サーバーは写真を、匿名IDを付けずにAI画像サービスへ渡し、できあがった画像をお返しします。サーバーはどちらもメモリ上で扱うだけで、保存しません。',
      },
      {
        heading: 'サーバーに残るもの',
        body: '匿名IDごとに、クレジットの残数と利用日時、購入の記録、端末確認用の鍵を保存します。ログに残るのは、ID、スタイル、成否、所要時間です。一般のオンラインサービスと同じく、IPアドレスがホスティング事業者に記録されることがあります。',
      },
      {
        heading: 'この端末に残るもの',
        body: '試着の結果と元の写真、オーダーカード、最後に使った写真です。iCloudやAndroidのバックアップには含まれないため、残したい画像は写真ライブラリに保存してください。',
      },
      {
        heading: 'いつでも管理できます',
        body: '設定から同意を取り消すと、それ以降は何も送信されません。履歴と写真をすべて削除することもでき、その場合も匿名IDとクレジットは残ります。保存や共有をした画像はアプリの外にあるため、削除されません。',
      },
    ],
  },
);
