import { FREE_PER_MONTH, PACK_CREDITS } from '@contract/limits';
import { defineMessages } from './define';

const DAY: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'long' };
const DAY_IN_TOKYO: Intl.DateTimeFormatOptions = { ...DAY, timeZone: 'Asia/Tokyo' };
const FULL_DATE: Intl.DateTimeFormatOptions = { ...DAY, year: 'numeric' };
const MOMENT: Intl.DateTimeFormatOptions = {
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
};

const en = (at: string, format: Intl.DateTimeFormatOptions): string =>
  new Intl.DateTimeFormat('en-GB', format).format(new Date(at));
const ja = (at: string, format: Intl.DateTimeFormatOptions): string =>
  new Intl.DateTimeFormat('ja-JP', format).format(new Date(at));

export const STORE = defineMessages(
  {
    title: 'Store',
    sources: { plus: 'Plus', free: 'Free', pack: 'Pack' },
    balance: {
      title: 'Try-ons left',
      share: (left: number, allowance: number): string => `${left} of ${allowance}`,
      noPlus: 'None',
      returnsOn: (at: string): string => `Free try-ons return on ${en(at, DAY_IN_TOKYO)}, Tokyo time`,
      returnsMonthly: `You get ${FREE_PER_MONTH} free try-ons every month`,
      stale: "We couldn't check your balance just now. This is the last one we know.",
    },
    paused: { title: 'Generation paused', message: "Your credits are safe until it's back." },
    waiting: {
      title: "You're out of try-ons",
      message: (style: string): string => `Add a pack and we'll take you straight back to ${style}.`,
      resume: (style: string): string => `Back to ${style}`,
    },
    pack: {
      name: `+${PACK_CREDITS} generations`,
      terms: 'A one-off pack. It never renews and never expires.',
      order: 'Used only after your free ones',
      refunds: 'A try-on that fails costs nothing',
      buy: (price: string): string => `Buy for ${price}`,
      buyUnpriced: 'See the price and buy',
      loadingPrice: 'Checking the price',
      paying: 'Waiting for payment',
      confirming: 'Adding your pack',
    },
    plus: {
      name: 'Forelock Plus',
      activeUntil: (at: string): string => `Active until ${en(at, FULL_DATE)}`,
      endedOn: (at: string): string => `Ended on ${en(at, FULL_DATE)}`,
      closed: 'Not active, and no longer on sale',
      restore: 'Restore Plus',
    },
    purchases: 'Your purchases',
    activity: {
      section: 'Recent activity',
      kinds: {
        tryOn: 'Try-on',
        refund: 'Credit refunded',
        purchase: 'Pack bought',
        recoveredIn: 'Credits recovered',
        recoveredOut: 'Moved to another device',
      },
      when: (at: string): string => en(at, MOMENT),
      showMore: 'Show more',
      emptyTitle: 'No activity yet',
      empty: 'Try-ons, refunds and purchases will be listed here.',
      withheldTitle: "Activity isn't shown",
      withheld: 'It comes from our server, so it appears once you agree to try-ons.',
      failedTitle: "Activity couldn't be loaded",
      failed: 'It will appear when we can reach the server.',
    },
  },
  {
    title: 'ストア',
    sources: { plus: 'Plus', free: '無料', pack: 'パック' },
    balance: {
      title: '試着できる回数',
      share: (left, allowance) => `${left}/${allowance}`,
      noPlus: 'なし',
      returnsOn: (at) => `無料分は${ja(at, DAY_IN_TOKYO)}（日本時間）に戻ります`,
      returnsMonthly: `毎月${FREE_PER_MONTH}回まで無料で試せます`,
      stale: '最新の残り回数を確認できませんでした。前回の内容を表示しています。',
    },
    paused: { title: '生成を一時停止中', message: 'まもなく再開します。残り回数はそのまま残ります。' },
    waiting: {
      title: '残り回数がありません',
      message: (style) => `パックを追加すると、すぐに「${style}」に戻れます。`,
      resume: (style) => `「${style}」に戻る`,
    },
    pack: {
      name: `生成 +${PACK_CREDITS}回`,
      terms: '買い切りです。自動更新も有効期限もありません。',
      order: '無料分を使い切ってから使われます',
      refunds: '生成に失敗しても回数は減りません',
      buy: (price) => `${price}で購入`,
      buyUnpriced: '価格を確認して購入',
      loadingPrice: '価格を確認中',
      paying: 'お支払いを待っています',
      confirming: 'パックを追加中',
    },
    plus: {
      name: 'Forelock Plus',
      activeUntil: (at) => `${ja(at, FULL_DATE)}まで有効`,
      endedOn: (at) => `${ja(at, FULL_DATE)}に終了しました`,
      closed: '未加入です。新規受付は終了しました。',
      restore: 'Plusを復元',
    },
    purchases: '購入の管理',
    activity: {
      section: '最近の利用履歴',
      kinds: {
        tryOn: '試着',
        refund: '回数の返却',
        purchase: 'パックを購入',
        recoveredIn: '回数を引き継ぎ',
        recoveredOut: '別の端末へ引き継ぎ',
      },
      when: (at) => ja(at, MOMENT),
      showMore: 'もっと見る',
      emptyTitle: '履歴はまだありません',
      empty: '試着・返却・購入の記録がここに並びます。',
      withheldTitle: '履歴は表示されていません',
      withheld: '履歴はサーバーから取得するため、試着に同意すると表示されます。',
      failedTitle: '履歴を読み込めませんでした',
      failed: 'サーバーに接続できると表示されます。',
    },
  },
);
