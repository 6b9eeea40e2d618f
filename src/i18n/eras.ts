import { defineMessages } from './define';

export const ERA_MESSAGES = defineMessages(
  {
    title: 'Through the decades',
    timeline: 'Decade',
    decadeSuffix: 's',
    next: 'What came next',
    again: 'Back to the start',
    decades: {
      1920: {
        title: 'The Jazz Age',
        introduction:
          "Women queued at barbers' shops to lose a lifetime of hair, and men polished theirs like shoes. Everything was small and shining, to survive the Charleston.",
      },
      1930: {
        title: 'The silver screen',
        introduction:
          'Money was short and the cinema was cheap, so everyone copied the stars. Hair softened into waves and low curls, and a good parting cost nothing at all.',
      },
      1940: {
        title: 'Duty and glamour',
        introduction:
          'By day hair was clipped for a uniform or rolled clear of the machines. By night it came down in long, gleaming waves. Looking your best counted as keeping up morale.',
      },
      1950: {
        title: 'Rock and roll',
        introduction:
          'Parents had a weekly set and a fortnightly trim. Their children had a comb, a tin of grease and other ideas. For the first time, teenagers had hair of their own.',
      },
      1960: {
        title: 'The swinging years',
        introduction:
          'It began with hair lacquered higher than ever before, and ended with boys refusing to cut theirs. In between, a fringe could make the front page.',
      },
      1970: {
        title: 'Let it grow',
        introduction:
          'The rollers went in the drawer. Natural texture was worn with pride, layers were made to move, and the first unisex salons gave everyone the same blow-dry.',
      },
      1980: {
        title: 'More is more',
        introduction:
          'Music television arrived, and so did mousse. Hair was permed, teased and sculpted until it filled the screen, and nobody asked whether it looked natural.',
      },
      1990: {
        title: 'Catwalks and pop',
        introduction:
          'The hairspray washed out and shine came back. People took magazine pages to the salon, and wanted hair that bounced, flopped or danced until morning.',
      },
      2000: {
        title: 'Straight into the millennium',
        introduction:
          'Ceramic irons reached every bedroom, and whatever was not pressed flat was gelled upright. Sharp angles looked best on a very small camera.',
      },
      2010: {
        title: 'Carefully undone',
        introduction:
          'Barbershops came back, and everyone learned to style from a phone. The aim was hair that looked effortless, however long that took.',
      },
    },
  },
  {
    title: '時代をめぐる',
    timeline: '時代',
    decadeSuffix: '年代',
    next: '次の時代へ',
    again: '最初の時代へ',
    decades: {
      1920: {
        title: 'ジャズ・エイジ',
        introduction:
          '女性は長い髪を切るために理髪店に並び、男性は髪を靴のように磨きました。クロッシェ帽に収まり、チャールストンを踊っても崩れない、小さく艶やかな髪の時代。',
      },
      1930: {
        title: '銀幕の時代',
        introduction:
          '不況のなかでも映画は身近な娯楽で、誰もがスターをまねました。髪はウェーブと低いカールでやわらかく。きれいな分け目なら、お金もかかりません。',
      },
      1940: {
        title: '規律と華やぎ',
        introduction:
          '昼は制服に合わせて刈り上げ、機械に巻き込まれないよう巻き上げる。夜は艶やかなウェーブを下ろす。身だしなみは、心の支えでもありました。',
      },
      1950: {
        title: 'ロックンロール',
        introduction:
          '親たちは毎週のセットと隔週の散髪。子どもたちは櫛とグリースを手に、別の道へ。10代が初めて自分たちの髪型を持った時代です。',
      },
      1960: {
        title: 'スウィンギング・エイジ',
        introduction:
          'かつてない高さに固めた髪で始まり、髪を切らない少年たちで終わった10年。前髪ひとつが新聞の一面を飾りました。',
      },
      1970: {
        title: '自由に、伸びるままに',
        introduction:
          'カーラーは引き出しの奥へ。生まれ持った髪質を誇り、レイヤーを風になびかせ、男女が同じサロンでブローを楽しむようになりました。',
      },
      1980: {
        title: 'もっと大きく、派手に',
        introduction:
          'ミュージックビデオとムースの登場。パーマと逆毛で画面いっぱいに広げた髪に、「自然かどうか」を気にする人はいませんでした。',
      },
      1990: {
        title: 'スーパーモデルの時代',
        introduction:
          'スプレーを洗い流すと、艶が戻ってきました。雑誌の切り抜きを手にサロンへ。弾む髪、さらりと落ちる髪、朝まで踊れる髪が人気でした。',
      },
      2000: {
        title: 'ミレニアム',
        introduction:
          'ヘアアイロンが一家に一台。まっすぐ伸ばすか、ジェルで立てるかの二択でした。小さな携帯カメラには、鋭いラインがよく映えました。',
      },
      2010: {
        title: '計算された無造作',
        introduction:
          'バーバーが復活し、誰もがスマホでアレンジを学びました。目指すのは、どれだけ時間をかけても「頑張っていない」ように見える髪。',
      },
    },
  },
);
