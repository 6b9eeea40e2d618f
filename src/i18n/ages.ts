import { defineMessages } from './define';

export const AGES = defineMessages(
  {
    onlySuggestions: 'These are suggestions, never rules. Every style is open to every age.',
    tipTitle: 'Ask your hairdresser',
    groups: {
      teens: {
        title: 'In your teens',
        tagline: 'It always grows back.',
        introduction:
          'Cuts that get through school, sport and a late alarm, and a few for working out who you are.',
        tip: 'Have them show you how to style it before you leave the chair, and mention any school rules first.',
      },
      '20s': {
        title: 'In your 20s',
        tagline: 'Find your signature.',
        introduction:
          'The years for the big chop, the perm and the first interview, sometimes in the same month.',
        tip: 'Find out how it will look in three months. A cut that grows out well costs half as much.',
      },
      '30s': {
        title: 'In your 30s',
        tagline: 'Let the cut do the work.',
        introduction:
          'You know what you like and have less time for it. These look finished on the busiest morning.',
        tip: 'Say honestly how many minutes you will spend, and have it cut for the way it dries by itself.',
      },
      '40s': {
        title: 'In your 40s',
        tagline: 'Shape, lift and shine.',
        introduction:
          'Texture and hairlines start to change. These cuts work with that, and put the volume where it flatters.',
        tip: 'Try moving your parting. A centimetre or two lifts the roots and changes where the grey shows.',
      },
      '50plus': {
        title: 'At 50 and beyond',
        tagline: 'Wear what you love.',
        introduction:
          'Silver takes a sharp line beautifully, and nobody has to go short. These are kind to finer, drier hair.',
        tip: 'Go easy on the thinning scissors. Fuller ends and a little lift at the crown make hair look thicker.',
      },
    },
  },
  {
    onlySuggestions: '年齢はあくまで目安です。どのスタイルも、何歳でも楽しめます。',
    tipTitle: 'サロンでのひとこと',
    groups: {
      teens: {
        title: '10代の\nあなたへ',
        tagline: '髪はまた伸びる。試してみよう。',
        introduction: '学校にも部活にも寝坊した朝にも強いスタイルと、自分らしさを探すためのスタイル。',
        tip: '校則があれば最初に伝えて、帰る前にセットの仕方を教えてもらいましょう。',
      },
      '20s': {
        title: '20代の\nあなたへ',
        tagline: '自分の定番を見つける。',
        introduction: 'ばっさりカットも、初めてのパーマも、就職面接も。すべてが一度にやってくる年ごろです。',
        tip: '3か月後にどうなるか聞いてみましょう。伸びてもきれいなカットなら、通う回数は半分に。',
      },
      '30s': {
        title: '30代の\nあなたへ',
        tagline: '手間はカットに任せる。',
        introduction: '好みは決まってきたけれど、時間は足りない。忙しい朝でもきちんと見えるスタイルです。',
        tip: '朝にかけられる時間を正直に伝えて、乾かすだけで決まる形に切ってもらいましょう。',
      },
      '40s': {
        title: '40代の\nあなたへ',
        tagline: 'ふんわり、艶やか。',
        introduction: '髪質や生え際が変わり始めるころ。その変化を生かし、似合う位置にボリュームを作ります。',
        tip: '分け目を変える相談を。1〜2cmずらすだけで根元が立ち、白髪の見え方も変わります。',
      },
      '50plus': {
        title: '50代からの\nあなたへ',
        tagline: '好きな髪を、好きなように。',
        introduction:
          'グレイヘアには端正なラインがよく映えます。短くする決まりもありません。細く乾燥しやすい髪にやさしいスタイルです。',
        tip: '「すきすぎないで」と伝えましょう。毛先の厚みとトップの高さで、髪は豊かに見えます。',
      },
    },
  },
);
