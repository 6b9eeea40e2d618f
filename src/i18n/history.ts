import { defineMessages } from './define';

export const HISTORY = defineMessages(
  {
    empty: {
      title: 'No tries yet',
      message: 'Every style you try is kept on this device, ready to compare or take to the salon.',
    },
    today: 'Today',
    yesterday: 'Yesterday',
    retiredStyle: 'An earlier style',
    select: 'Select',
    done: 'Done',
    selected: (count: number) => `${count} selected`,
    compare: 'Compare',
    compareHint: 'Choose two to four to compare',
    delete: 'Delete',
    deleteOne: (name: string) => `Delete ${name}`,
    deleted: (count: number): string => (count === 1 ? 'Try-on deleted' : `${count} try-ons deleted`),
    undo: 'Undo',
  },
  {
    empty: {
      title: 'まだ試着がありません',
      message: '試したスタイルはこの端末に残ります。\n見比べたり、美容室で見せたりできます。',
    },
    today: '今日',
    yesterday: '昨日',
    retiredStyle: '以前のスタイル',
    select: '選択',
    done: '完了',
    selected: (count) => `${count}件を選択中`,
    compare: '比較',
    compareHint: '2〜4件を選ぶと比較できます',
    delete: '削除',
    deleteOne: (name) => `${name}を削除`,
    deleted: (count) => `${count}件を削除しました`,
    undo: '元に戻す',
  },
);
