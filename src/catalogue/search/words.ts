import { toKatakana } from 'wanakana';

/** Stands for "no fringe" in any wording, which must not find the styles that have one. */
export const NO_FRINGE = 'nofringe';

const REWRITES: [RegExp, string][] = [
  [/['’‘`]/g, ''],
  [/(\d)(年代|ネンダイ)/g, '$1s'],
  [/マエガミ/g, '前髪'],
  [/カミガタ/g, '髪型'],
  [/カリアゲ/g, '刈リ上ゲ'],
  [/\b(no|without)[\s-]+(fr|ba)[a-z]*|前髪(ナシ|無シ)/g, ` ${NO_FRINGE} `],
  [/前髪アリ/g, '前髪'],
];

const SAME_MEANING = [
  ['centre', 'center', 'middle'],
  ['fringe', 'bang'],
  ['part', 'parting', 'parted'],
  ['grey', 'gray', 'silver'],
  ['pixie', 'pixy'],
  ['braid', 'braided', 'plait'],
  ['curl', 'curly'],
  ['coil', 'coily'],
  ['wave', 'wavy'],
  ['spike', 'spiky'],
  ['layer', 'layered'],
  ['wolf', 'wolve'],
];
const SYNONYMS = new Map(SAME_MEANING.flatMap((group) => group.map((word) => [word, group])));

const WORD = /\d+代|[a-z\d]+|[ァ-ヺー々一-鿿]+/g;
const JAPANESE = /^[ァ-ヺー々一-鿿]/;
const HIRAGANA = /[ぁ-ゖ]+/g;
const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const PLURAL = /^([a-z]{2,}[a-rt-z])s$/;

export function isJapanese(word: string): boolean {
  return JAPANESE.test(word);
}

/** The words of a text, with case, width, accents, plurals and the kind of kana folded away. */
export function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .replace(LATIN_ACCENTS, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(HIRAGANA, (kana) => toKatakana(kana));
  const rewritten = REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    plain,
  );
  return (rewritten.match(WORD) ?? []).map((word) => word.replace(PLURAL, '$1'));
}

/** What a word is filed under. Japanese has no spaces, so each of its tails is filed, and a prefix finds any part. */
export function indexTermsOf(word: string): string[] {
  return isJapanese(word)
    ? Array.from(word, (_, start) => word.slice(start))
    : (SYNONYMS.get(word) ?? [word]);
}
