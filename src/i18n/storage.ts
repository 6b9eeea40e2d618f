import type { Failure } from '@/types/failure';
import { defineMessages } from './define';

export const STORAGE = defineMessages(
  {
    pictureMissing: 'This picture is no longer on this device',
    saved: 'Saved to your photos',
    saveDenied: 'Forelock may not add to your photos. Allow it in Settings, then save again.',
    openSettings: 'Open Settings',
    exportFailed: 'The picture could not be made. Please try again.',
    troubles: {
      diskFull: {
        title: 'Your device is full',
        message: 'There is no room left to save. Free up some space, then try again.',
      },
      newerRecords: {
        title: 'Update Forelock to see your history',
        message:
          'Your history was saved by a newer version of the app. It is safe, and has not been changed.',
      },
      otherTab: {
        title: 'Forelock is open in another tab',
        message: 'Your history can be open in one tab at a time. Close the other one, then try again.',
      },
      damagedRecords: {
        title: 'Your history cannot be read',
        message:
          'Its file is damaged. Delete all history and photos in Settings to start afresh. Your credits are safe.',
      },
      storageUnavailable: {
        title: 'Your history did not open',
        message: "Forelock could not use this device's storage. Please try again.",
      },
    },
  },
  {
    pictureMissing: 'この画像は端末に見つかりません',
    saved: '写真に保存しました',
    saveDenied: '写真への追加が許可されていません。設定で許可してから、もう一度保存してください。',
    openSettings: '設定を開く',
    exportFailed: '画像を作成できませんでした。もう一度お試しください。',
    troubles: {
      diskFull: {
        title: '端末の空き容量がありません',
        message: '空き容量が足りず、保存できません。容量を空けてから、もう一度お試しください。',
      },
      newerRecords: {
        title: 'アプリの更新が必要です',
        message: 'この履歴は新しいバージョンで保存されています。内容は変更せず、そのまま残してあります。',
      },
      otherTab: {
        title: '別のタブで開いています',
        message: '履歴を開けるタブはひとつだけです。ほかのタブを閉じてから、もう一度お試しください。',
      },
      damagedRecords: {
        title: '履歴を読み込めません',
        message:
          'ファイルが破損しています。設定で履歴と写真をすべて削除すると、また使えるようになります。残り回数は減りません。',
      },
      storageUnavailable: {
        title: '履歴を開けませんでした',
        message: '端末のストレージを利用できませんでした。もう一度お試しください。',
      },
    },
  },
);

type Troubles = typeof STORAGE.en.troubles;

export function wordTrouble(troubles: Troubles, { kind }: Failure): Troubles['storageUnavailable'] {
  return kind in troubles ? troubles[kind as keyof Troubles] : troubles.storageUnavailable;
}
