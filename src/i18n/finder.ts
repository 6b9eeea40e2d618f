import { defineMessages } from './define';

export const FINDER = defineMessages(
  {
    heading: 'What are you hoping for?',
    promise:
      'The Finder goes only by your wishes. It never looks at your photo, and never judges face shape or age.',
    length: 'Length',
    veryShortLabel: 'Very short',
    mood: 'Mood',
    moodHint: 'Choose as many as you like',
    time: 'Styling time',
    timeLimit: (minutes: number): string => (minutes === Infinity ? 'Any' : `≤ ${minutes} min`),
    tag: 'Show me',
    tagHint: 'Unisex styles are always included',
    find: 'Find styles',
    results: (count: number) => `Your top ${count}`,
    changeWishes: 'Change wishes',
    summary: (flow: string, texture: string) => `${flow}. ${texture}.`,
    differs: (facts: string[]) => `Not quite as asked: ${facts.join(', ').toLowerCase()}`,
  },
  {
    heading: 'どんな髪型にしたい？',
    promise: 'ご希望だけをもとに提案します。写真は使わず、顔の形や年齢を判定することもありません。',
    length: '長さ',
    veryShortLabel: 'ベリー\nショート',
    mood: '雰囲気',
    moodHint: 'いくつでも選べます',
    time: 'セットの時間',
    timeLimit: (minutes) => (minutes === Infinity ? '指定なし' : `${minutes}分以内`),
    tag: 'タグ',
    tagHint: 'ユニセックスは常に含まれます',
    find: 'スタイルを探す',
    results: (count) => `おすすめトップ${count}`,
    changeWishes: '希望を変える',
    summary: (flow, texture) => `${flow}。${texture}。`,
    differs: (facts) => `希望と違う点：${facts.join('、')}`,
  },
);
