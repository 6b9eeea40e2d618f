import { LATE_REFUNDS_PER_MONTH } from '@contract/limits';
import { defineMessages } from './define';

export const TRY_ON = defineMessages(
  {
    tryStyle: 'Try this style',
    costHint: 'Uses one credit',
    paused: 'Generation paused',
    pausedNote: 'Try-ons will be back soon. Your credits are safe.',
    unavailable: 'Try-ons are unavailable',
    unavailableNote: 'This version is for browsing only.',
    yourPhoto: 'Your photo',
    stages: { sending: 'Sending', styling: 'Styling', saving: 'Saving' },
    working: {
      sending: { title: 'Sending your photo', message: 'It is used for this try-on only, and is not kept.' },
      styling: { title: 'Styling your hair', message: 'This can take up to a minute. Keep the app open.' },
      saving: { title: 'Saving your new look', message: 'It stays on this device.' },
    },
    credit: {
      unused: 'No credit was used.',
      refunded: 'No credit was used.',
      checking: 'Checking your credit…',
      unknown: "We couldn't check your credit yet. We will as soon as you're back online.",
      spent: `One credit was used: the picture had already been sent, and we can refund only ${LATE_REFUNDS_PER_MONTH} of those a month.`,
    },
    unfinished: (credit: string) => `Your last try-on didn't finish. ${credit}`,
    steps: {
      retry: 'Try again',
      photo: 'Choose another photo',
      store: 'Open the Store',
      browse: 'Browse styles',
      settings: 'Go to Settings',
    },
    backToPhoto: 'Back to my photo',
    stops: {
      cancelled: { title: 'Try-on cancelled', message: 'Your photo is ready whenever you are.' },
      offline: {
        title: "You're offline",
        message: 'A try-on needs a connection. Reconnect, then try again.',
      },
      unreachable: {
        title: "We couldn't reach the server",
        message: 'The connection dropped or got no answer. Check it, then try again.',
      },
      unavailable: {
        title: 'Try-ons are unavailable',
        message: 'This version is for browsing only.',
      },
      paused: {
        title: 'Generation paused',
        message: 'We have paused try-ons for a while. Save a few favourites and come back later.',
      },
      attestationRefused: {
        title: "We couldn't verify this device",
        message:
          'Make sure that Forelock came from the App Store or Google Play and is up to date, then try again.',
      },
      safetyRefusal: {
        title: "This photo can't be styled",
        message: 'The safety check declined it. A plain head-and-shoulders photo works best.',
      },
      invalidPhoto: {
        title: "This photo didn't go through",
        message: 'The server could not use it. Please choose it again, or pick another.',
      },
      timeout: {
        title: 'That took too long',
        message: 'No picture came within a minute, so we stopped waiting.',
      },
      modelError: {
        title: "The style didn't come out",
        message: 'The image model made no picture this time. Another go often works.',
      },
      noCredits: {
        title: 'No credits left',
        message: 'Your free try-ons return next month, or you can add a pack now.',
      },
      rateLimited: { title: 'Too many tries at once', message: 'Wait a minute, then try again.' },
      serverError: {
        title: 'Something went wrong',
        message: 'The fault is ours. Please try again in a moment.',
      },
    },
  },
  {
    tryStyle: 'このスタイルを試す',
    costHint: '1回分を使います',
    paused: '生成を一時停止中',
    pausedNote: 'まもなく再開します。残り回数は減りません。',
    unavailable: '試着は利用できません',
    unavailableNote: 'このバージョンは閲覧専用です。',
    yourPhoto: 'あなたの写真',
    stages: { sending: '送信', styling: 'スタイリング', saving: '保存' },
    working: {
      sending: { title: '写真を送信しています', message: 'この試着だけに使い、保存はしません。' },
      styling: {
        title: 'スタイリングしています',
        message: '最長で1分ほどかかります。このままお待ちください。',
      },
      saving: { title: '仕上がりを保存しています', message: 'この端末だけに保存されます。' },
    },
    credit: {
      unused: '回数は減っていません。',
      refunded: '回数は減っていません。',
      checking: '残り回数を確認しています…',
      unknown: '残り回数をまだ確認できていません。オンラインに戻りしだい確認します。',
      spent: `1回分を使いました。送信済みの画像の返却は、月${LATE_REFUNDS_PER_MONTH}回までです。`,
    },
    unfinished: (credit) => `前回の試着は完了しませんでした。${credit}`,
    steps: {
      retry: 'もう一度試す',
      photo: '別の写真を選ぶ',
      store: 'ストアを開く',
      browse: 'スタイルを見る',
      settings: '設定へ',
    },
    backToPhoto: '写真に戻る',
    stops: {
      cancelled: { title: '試着をキャンセルしました', message: '同じ写真で、いつでもやり直せます。' },
      offline: {
        title: 'オフラインです',
        message: '試着には通信が必要です。接続してから、もう一度お試しください。',
      },
      unreachable: {
        title: 'サーバーに接続できません',
        message: '通信が切れたか、応答がありません。接続を確認して、もう一度お試しください。',
      },
      unavailable: {
        title: '試着は利用できません',
        message: 'このバージョンは閲覧専用です。',
      },
      paused: {
        title: '生成を一時停止中',
        message: '試着を一時的に止めています。お気に入りを選んで、後ほどお試しください。',
      },
      attestationRefused: {
        title: '端末を確認できませんでした',
        message: 'App StoreまたはGoogle Playの最新版であることを確認して、もう一度お試しください。',
      },
      safetyRefusal: {
        title: 'この写真は使えません',
        message: '安全チェックを通りませんでした。肩から上のシンプルな写真がおすすめです。',
      },
      invalidPhoto: {
        title: '写真を送れませんでした',
        message: 'サーバーで読み込めませんでした。選び直すか、別の写真をお使いください。',
      },
      timeout: {
        title: '時間がかかりすぎました',
        message: '1分以内に画像が届かなかったため、中止しました。',
      },
      modelError: {
        title: 'うまく仕上がりませんでした',
        message: '今回は画像を作れませんでした。もう一度試すと、うまくいくことがあります。',
      },
      noCredits: {
        title: '残り回数がありません',
        message: '無料分は来月に戻ります。今すぐパックを追加することもできます。',
      },
      rateLimited: {
        title: 'リクエストが集中しています',
        message: '1分ほど待ってから、もう一度お試しください。',
      },
      serverError: {
        title: '問題が発生しました',
        message: 'こちら側の不具合です。少し待ってから、もう一度お試しください。',
      },
    },
  },
);
