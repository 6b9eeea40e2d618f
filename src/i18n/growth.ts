import { defineMessages } from './define';

export const GROWTH = defineMessages(
  {
    title: 'Can my hair do it?',
    invitation: 'Tell us your length once to check any style.',
    question: 'How long is your hair now?',
    basis: 'We go by your answer and average growth of 1.25 cm a month. Nothing is judged from a photo.',
    today: 'Possible today',
    months: (months: number): string =>
      months === 1 ? 'About 1 month of growth' : `About ${months} months of growth`,
    yours: (length: string) => `Your hair: ${length.toLowerCase()}`,
    change: 'Changes your length',
    forget: 'Forget my length',
    lengths: {
      shaved: 'Shaved',
      cropped: 'Cropped close',
      short: 'Short, ears showing',
      ears: 'Over the ears',
      chin: 'To the chin',
      shoulders: 'To the shoulders',
      chest: 'To the chest or longer',
    },
  },
  {
    title: 'いまの髪でできる？',
    invitation: '長さを一度選ぶだけで、全スタイルの目安がわかります。',
    question: 'いまの髪の長さは？',
    basis: 'お答えいただいた長さと、平均的な伸び（月1.25cm）から計算します。写真からは判断しません。',
    today: '今日からできます',
    months: (months) => `あと約${months}か月でOK`,
    yours: (length) => `いまの長さ：${length}`,
    change: 'いまの長さを変更します',
    forget: '長さの設定を消す',
    lengths: {
      shaved: '坊主',
      cropped: 'ごく短い',
      short: '耳が出るショート',
      ears: '耳にかかる',
      chin: 'あごまで',
      shoulders: '肩まで',
      chest: '胸まで、またはそれ以上',
    },
  },
);
