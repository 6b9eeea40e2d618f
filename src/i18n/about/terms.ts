import { defineMessages } from '../define';

export const TERMS = defineMessages(
  {
    lead: 'Forelock lets you preview hairstyles on a photo. By using it, you accept these terms.',
    sections: [
      {
        heading: 'Your photos',
        body: 'Use photos of yourself, or of someone who has agreed to it. Do not use Forelock to deceive, embarrass or harm anyone. Your photos remain yours, and you may save and share your results.',
      },
      {
        heading: 'Credits',
        body: 'Each try-on uses one credit. You get 3 free every month, renewed on the 1st, Japan time, and unused ones do not carry over. A pack adds 5 that never expire. It is a one-off purchase and does not renew.',
      },
      {
        heading: 'Plus',
        body: 'Plus is closed to new subscribers. Existing subscribers get 30 try-ons a month while subscribed. These are used first, then free credits, then pack credits.',
      },
      {
        heading: 'When a try-on fails',
        body: 'If no picture is made, or you cancel before it is sent, the credit comes back. If a finished picture is lost on its way to you, or you cancel just too late, the credit comes back up to 3 times a month.',
      },
      {
        heading: 'Purchases',
        body: "Payments and their refunds are handled by the App Store or Google Play, under their terms. Pack credits belong to this device's anonymous ID, so keep the recovery code from the Store before you change phones or reinstall.",
      },
      {
        heading: 'What we cannot promise',
        body: 'Results are reference images and do not guarantee the final cut. The AI may refuse a photo, and try-ons may be paused at times. Nothing here limits the rights that consumer law gives you.',
      },
    ],
  },
  {
    lead: 'Forelockは、写真で髪型を試せるアプリです。ご利用いただくと、この規約に同意したものとみなされます。',
    sections: [
      {
        heading: '写真について',
        body: 'ご自身の写真か、本人の同意を得た写真をお使いください。人をだましたり、傷つけたりする目的では使えません。写真の権利はあなたのもので、結果は保存や共有ができます。',
      },
      {
        heading: 'クレジット',
        body: '試着1回につき1クレジットを使います。無料分は毎月3回で、日本時間の毎月1日に更新され、繰り越しはできません。パックは有効期限のない5回分です。買い切りで、自動更新はありません。',
      },
      {
        heading: 'Plus',
        body: 'Plusの新規受付は終了しました。ご契約中の方は、契約期間中、毎月30回まで試着できます。Plus、無料分、パックの順に使われます。',
      },
      {
        heading: '試着に失敗したとき',
        body: '画像が作られなかった場合や、画像の送信前にキャンセルした場合、クレジットは戻ります。完成した画像が届かなかった場合や、キャンセルが間に合わなかった場合は、あわせて月3回まで戻ります。',
      },
      {
        heading: '購入について',
        body: 'お支払いと返金は、App StoreまたはGoogle Playがそれぞれの規約に沿って行います。パックのクレジットはこの端末の匿名IDに結びついています。機種変更や再インストールの前に、ストアで引き継ぎコードを控えてください。',
      },
      {
        heading: 'お約束できないこと',
        body: '結果は参考イメージで、仕上がりを保証するものではありません。AIが写真を受け付けない場合や、試着を一時停止する場合があります。この規約は、法令で認められた消費者の権利を制限しません。',
      },
    ],
  },
);
