const characters = (text: string) => [...new Intl.Segmenter().segment(text)].map(({ segment }) => segment);
const filledWith = (text: string) => characters(text.repeat(200)).slice(0, 200).join('');

/** Texts that fill an order card's field, each hard to set in its own way. */
export const FULL_FIELDS = {
  english: filledWith(
    'Keep the length at the jaw and soften the ends, with a fringe that I can still sweep aside. ',
  ),
  japanese: filledWith(
    'あごラインの長さは残して、毛先だけ軽くしてください。前髪は「ちょっと長め」が好きです。',
  ),
  emoji: filledWith('💇🏽‍♀️✂️😊👨‍👩‍👧🇯🇵'),
  'line breaks': filledWith('髪\n'),
  'one word': filledWith('W'),
  'wide words': filledWith(`${'W'.repeat(20)} `),
};

export const EVERYDAY_CARD = {
  shape: 'As close to the picture as you can. Keep the ends full.',
  avoid: 'No fringe above the brows. Not too much thinning.',
  styling: 'I have five minutes in the morning, and I let it air-dry.',
};
