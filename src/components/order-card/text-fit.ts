import { collectGraphemes } from 'unicode-segmenter/grapheme';

const ZERO_WIDTH_SPACE = '\u200B';

/** Widths in ems, on the generous side for Figtree and for the systems' faces. The first match counts. */
const WIDTHS: [RegExp, number][] = [
  [/^\u200B/, 0],
  [/\uFE0F/, 1.4],
  [/^[ \u00A0iljI.,:;!'’|]/, 0.3],
  [/^[ftr()/-]/, 0.43],
  [/^[mwMW@%]/, 1],
  [/^[a-zà-åç-ÿ]/, 0.59],
  [/^[0-9–]/, 0.66],
  [/^[!-~]/, 0.78],
  [/^[\u0080-\u052F\u2010-\u2027\u3000-\u9FFF\uAC00-\uD7AF\uFF00-\uFFEF]/, 1],
];

/** Emoji, and the scripts that are not listed. */
const WIDEST = 1.4;

/** A line may not start with these. */
const CLINGING = '、。，．）」』！？ー…ぁぃぅぇぉっゃゅょァィゥェォッャュョ';
const CJK = '\u3000-\u9FFF\uFF00-\uFFEF';

/** What a line cannot break inside: a Japanese character with its punctuation, a word, or a space. */
const UNBREAKABLE = new RegExp(`[（「『]*(?:[${CJK}]|[^ ${ZERO_WIDTH_SPACE}${CJK}]+)[${CLINGING}]*| `, 'g');

const widthOf = (character: string): number => WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? WIDEST;

export function widthInEms(text: string): number {
  return collectGraphemes(text).reduce((sum, character) => sum + widthOf(character), 0);
}

function linesOfParagraph(paragraph: string, room: number): number {
  let lines = 1;
  let used = 0;
  function place(piece: string, width: number): void {
    if (piece !== ' ' && used > 0 && used + width > room) {
      lines++;
      used = 0;
    }
    if (width <= room) used += width;
    else collectGraphemes(piece).forEach((character) => place(character, widthOf(character)));
  }
  paragraph.match(UNBREAKABLE)?.forEach((piece) => place(piece, widthInEms(piece)));
  return lines;
}

/** The lines that a text takes at most, known before it is drawn. */
export function countLines(text: string, size: number, width: number): number {
  return text.split('\n').reduce((sum, paragraph) => sum + linesOfParagraph(paragraph, width / size), 0);
}

function linesOf(text: string): string[] {
  return text
    .split(/[\n\r\v\f\u0085\u2028\u2029]/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/** Ways to set a text, each tighter than the last. */
export const SETTINGS = {
  asTyped: (text: string): string => linesOf(text).join('\n'),
  folded: (text: string): string => linesOf(text).join(' / '),
  /** Lines break anywhere, also inside words. */
  packed: (text: string): string => collectGraphemes(linesOf(text).join('/')).join(ZERO_WIDTH_SPACE),
};
