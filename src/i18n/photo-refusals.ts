import { defineMessages } from './define';

interface Wording {
  title: string;
  message: string;
}

export const PHOTO_REFUSALS = defineMessages(
  {
    noFace: {
      title: "We couldn't find a face",
      message: 'Face the camera in good light, close enough to show just your head and shoulders.',
    },
    severalFaces: {
      title: "There's more than one face",
      message: 'Choose a photo of one person, so that we know whose hair to style.',
    },
    faceTooSmall: {
      title: 'Your face is too small here',
      message: "Come closer, to about arm's length, so that the result still looks like you.",
    },
    photoTooSmall: (pixels: number): Wording => ({
      title: 'This photo is too small',
      message: `It needs at least ${pixels} px on its short side. Try the original, or take a new one.`,
    }),
    photoTooLarge: (megapixels: number, megabytes: number): Wording => ({
      title: 'This photo is too large',
      message: `Forelock opens photos of up to ${megapixels} megapixels and ${megabytes} MB. Choose a smaller copy.`,
    }),
    photoUnreadable: {
      title: "We can't read this photo",
      message:
        "It may be damaged, not fully downloaded, or in a format that this device can't open. JPEG, PNG and WebP work.",
    },
    camera: {
      title: 'Camera access is off',
      message:
        'To take a photo, allow Forelock to use the camera in Settings. Or choose one from your library.',
    },
    library: {
      title: 'Photo access is off',
      message: 'To choose a photo, allow access in Settings. Forelock only opens the one that you pick.',
    },
    cameraUnavailable: {
      title: "The camera didn't give us a photo",
      message: 'Another app may be using it. Try again, or choose a photo from your library.',
    },
    diskFull: {
      title: 'Your device is out of space',
      message: 'Free up a little storage, then choose the photo again.',
    },
    offline: {
      title: "You're offline",
      message: 'Reconnect, then choose the photo again.',
    },
    unexpected: {
      title: "We couldn't check this photo",
      message: 'Please choose it again, or try another.',
    },
    nothingSent: 'Nothing was sent, and no credit was used.',
    openSettings: 'Open Settings',
  },
  {
    noFace: {
      title: '顔が見つかりませんでした',
      message: '明るい場所で正面を向き、肩から上が写る距離で撮影してください。',
    },
    severalFaces: {
      title: '複数の顔が写っています',
      message: 'ひとりで写っている写真を選んでください。',
    },
    faceTooSmall: {
      title: '顔が小さく写っています',
      message: '自然な仕上がりにするため、腕を伸ばしたくらいの距離で撮影してください。',
    },
    photoTooSmall: (pixels) => ({
      title: '写真が小さすぎます',
      message: `短い辺が${pixels}px以上の写真が必要です。元の写真を選ぶか、新しく撮影してください。`,
    }),
    photoTooLarge: (megapixels, megabytes) => ({
      title: '写真が大きすぎます',
      message: `${megapixels}メガピクセル、${megabytes}MBまでの写真に対応しています。小さいサイズの写真を選んでください。`,
    }),
    photoUnreadable: {
      title: '写真を読み込めません',
      message:
        'ファイルが壊れているか、ダウンロード中か、未対応の形式の可能性があります。JPEG・PNG・WebPに対応しています。',
    },
    camera: {
      title: 'カメラの許可が必要です',
      message: '撮影するには、設定でカメラの使用を許可してください。ライブラリから選ぶこともできます。',
    },
    library: {
      title: '写真の許可が必要です',
      message: '設定で写真へのアクセスを許可してください。Forelockが開くのは、選んだ写真だけです。',
    },
    cameraUnavailable: {
      title: '撮影できませんでした',
      message: 'ほかのアプリがカメラを使用中かもしれません。もう一度試すか、ライブラリから選んでください。',
    },
    diskFull: {
      title: '空き容量が足りません',
      message: '端末の空き容量を増やしてから、もう一度写真を選んでください。',
    },
    offline: {
      title: 'オフラインです',
      message: 'インターネットに接続してから、もう一度写真を選んでください。',
    },
    unexpected: {
      title: '写真を確認できませんでした',
      message: 'もう一度選ぶか、別の写真をお試しください。',
    },
    nothingSent: '写真は送信されず、回数も減っていません。',
    openSettings: '設定を開く',
  },
);
