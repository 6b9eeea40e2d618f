import { defineMessages } from './define';

export const COLLECTIONS = defineMessages(
  {
    taglines: {
      classic: 'Cuts that never left',
      impression: 'For days that matter',
      date: 'Softer, up close',
      retro: 'Ten decades of hair',
      ageGroup: 'Ideas for where you are now',
      individual: 'Not for blending in',
      fun: "It's only hair",
      creative: 'Cat ears, hearts and more',
    },
    introductions: {
      classic:
        'Every hairdresser knows these by heart. They grow out well, suit most wardrobes, and will still look right in the photographs in twenty years.',
      impression:
        'For an interview, a first day or meeting the family: a clear face, tidy edges, and nothing that needs touching once you have left the house.',
      date: 'Hair that looks best from across a small table. These have movement and a soft outline, and are none the worse for the walk home.',
      individual:
        'Hard lines, shaved sides and layers that break the rules on purpose. Take a picture to the salon: words will not do.',
      fun: 'Some are real haircuts for the brave, and some defy gravity. Here you can try them all without waiting for anything to grow back.',
      creative:
        'Hair sculpted into shapes that no salon would book. They are made to be tried on, saved and sent to a friend.',
    },
    surpriseMe: 'Surprise me',
  },
  {
    taglines: {
      classic: 'ずっと愛される形',
      impression: '大切な日のために',
      date: '近づきたくなる、やわらかさ',
      retro: '髪でたどる100年',
      ageGroup: 'いまの自分に似合う形',
      individual: '人と同じじゃ\nつまらない',
      fun: '髪で遊ぼう',
      creative: '猫耳もハートも',
    },
    introductions: {
      classic:
        'どの美容師にも伝わる、基本のスタイル。伸びても崩れにくく、服を選ばず、20年後に写真を見返しても古びません。',
      impression:
        '面接、初出勤、家族へのごあいさつに。顔まわりは明るく、耳まわりと襟足はすっきり。外出先でのお直しもいりません。',
      date: '小さなテーブル越しに、いちばんきれいに見える髪。動きとやわらかさがあり、帰り道の風にも負けません。',
      individual:
        '鋭いライン、剃ったサイド、あえて常識を外したレイヤー。言葉では伝えきれないので、サロンには画像をお持ちください。',
      fun: '勇気があれば本当にできる髪型から、重力を無視した髪型まで。ここなら全部、気軽に試せます。',
      creative: 'サロンのメニューにはない、髪の造形作品。試して、保存して、友だちに送って楽しんでください。',
    },
    surpriseMe: 'おまかせで選ぶ',
  },
);
