import { RECOVERY_CODE_LENGTH } from '@contract/limits';
import { COMMON } from './common';
import { defineMessages } from './define';

/** How buying, restoring and recovering can turn out. */
export const PURCHASE = defineMessages(
  {
    pack: {
      unavailable: {
        title: 'Not available in this build',
        message: "This version doesn't sell packs.",
      },
      offline: {
        title: COMMON.en.offline,
        message: 'Connect to the internet to see the price and buy a pack.',
      },
      noPrice: { title: "The price didn't load", message: "The app store isn't answering just now." },
      pending: {
        title: 'Payment pending',
        message: "You needn't wait here. Your pack will be added once it's approved.",
      },
      cancelled: { title: 'Purchase cancelled', message: "You haven't been charged." },
      failed: {
        title: "The payment didn't go through",
        message: 'Try again, or pay another way.',
      },
      unreachable: {
        title: "We can't reach our server",
        message: "You haven't been charged. Please try again in a moment.",
      },
      unconfirmed: {
        title: 'Your pack is on its way',
        message: "We couldn't confirm the purchase yet. We'll keep trying, and you won't pay twice.",
      },
      refused: {
        title: "We couldn't verify a purchase",
        message: "We'll check it again each time you open Forelock. The app store can also refund it.",
      },
    },
    restore: {
      restored: 'Plus is restored on this device.',
      expired: "This account's Plus subscription has ended, so there is nothing to restore.",
      notFound: 'No Plus subscription was found for this store account.',
      unavailable: 'Restoring is not available in this build.',
      offline: `${COMMON.en.offline}. Connect to the internet, then try again.`,
      failed: "Plus couldn't be restored just now. Please try again.",
    },
    code: {
      title: 'Your recovery code',
      row: 'Keeps your pack if you change phones',
      why: 'Forelock has no accounts, so this recovery code is what brings your pack back on a new phone or after a reinstall.',
      keep: 'Keep it somewhere safe',
      secret: "Don't share it: anyone with it can move your pack.",
      copy: 'Copy code',
      copied: 'Copied',
      failed:
        "Your code couldn't be fetched just now. Your pack is safe, and the code waits for you in the Store.",
      done: 'Done',
    },
    recover: {
      title: 'Enter a recovery code',
      row: 'Bring a pack from another phone',
      why: 'Enter the code you got with your pack. What is left of the pack moves to this device.',
      field: 'Recovery code',
      submit: 'Recover credits',
      moved: (count: number): string =>
        count === 1 ? '1 pack credit recovered' : `${count} pack credits recovered`,
      problems: {
        empty: 'Enter your recovery code.',
        invalid: `That code isn't recognised. Check that you have all ${RECOVERY_CODE_LENGTH} letters and digits right.`,
        nothingToMove: 'That code has nothing to move. Its credits are used up or already here.',
        tooOften: 'Too many attempts. Wait a while, then try again.',
        unavailable: 'Recovery is not available in this build.',
        offline: `${COMMON.en.offline}. Connect to the internet, then try again.`,
        failed: "We can't reach our server. Please try again in a moment.",
      },
    },
  },
  {
    pack: {
      unavailable: {
        title: 'このビルドでは利用できません',
        message: 'このバージョンのForelockではパックを購入できません。',
      },
      offline: {
        title: COMMON.ja.offline,
        message: 'インターネットに接続すると、価格の確認と購入ができます。',
      },
      noPrice: { title: '価格を読み込めませんでした', message: 'アプリストアから応答がありません。' },
      pending: {
        title: 'お支払いの承認待ちです',
        message: '承認されしだいパックを追加します。この画面は閉じてもかまいません。',
      },
      cancelled: { title: '購入をキャンセルしました', message: '料金は発生していません。' },
      failed: {
        title: 'お支払いが完了しませんでした',
        message: 'お支払い方法を確認して、もう一度お試しください。',
      },
      unreachable: {
        title: 'サーバーに接続できません',
        message: '料金は発生していません。しばらくしてからお試しください。',
      },
      unconfirmed: {
        title: 'パックの追加をお待ちください',
        message: '購入をまだ確認できていません。自動で再確認します。二重に請求されることはありません。',
      },
      refused: {
        title: '購入を確認できませんでした',
        message: 'Forelockを開くたびに再確認します。アプリストアで返金を申請することもできます。',
      },
    },
    restore: {
      restored: 'この端末でPlusを復元しました。',
      expired: 'このアカウントのPlusは終了しているため、復元できません。',
      notFound: 'このストアアカウントにPlusの契約は見つかりませんでした。',
      unavailable: 'このビルドでは復元を利用できません。',
      offline: 'オフラインです。接続してからもう一度お試しください。',
      failed: 'Plusを復元できませんでした。もう一度お試しください。',
    },
    code: {
      title: '引き継ぎコード',
      row: '機種変更後もパックを使えます',
      why: 'Forelockにはアカウント登録がありません。機種変更や再インストールの際は、この引き継ぎコードでパックを移せます。',
      keep: '大切に保管してください',
      secret: 'コードがあれば誰でもパックを移せます。他の人には教えないでください。',
      copy: 'コードをコピー',
      copied: 'コピーしました',
      failed: 'コードを取得できませんでした。パックは追加済みです。コードはあとからストアで確認できます。',
      done: '完了',
    },
    recover: {
      title: '引き継ぎコードを入力',
      row: '別の端末のパックを移します',
      why: 'パックの購入時に受け取ったコードを入力してください。残りの回数をこの端末に移します。',
      field: '引き継ぎコード',
      submit: '引き継ぐ',
      moved: (count) => `パック${count}回分を引き継ぎました`,
      problems: {
        empty: '引き継ぎコードを入力してください。',
        invalid: `コードが正しくありません。${RECOVERY_CODE_LENGTH}文字の英数字をご確認ください。`,
        nothingToMove: '引き継げる回数がありません。使用済みか、すでにこの端末にあります。',
        tooOften: '試行回数が多すぎます。時間をおいてお試しください。',
        unavailable: 'このビルドでは引き継ぎを利用できません。',
        offline: 'オフラインです。接続してからもう一度お試しください。',
        failed: 'サーバーに接続できません。しばらくしてからお試しください。',
      },
    },
  },
);
