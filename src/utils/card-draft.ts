import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';
import { LANGUAGES, type Language } from '@/types/language';
import type { CardDraft, CardField, Phrase } from '@/types/order-card';

/** In characters as people see them: an emoji with its skin tone is one. */
export const FIELD_LIMIT = 200;

export const EMPTY_DRAFT: CardDraft = {
  shape: '',
  avoid: '',
  styling: '',
  phrases: { shape: [], avoid: [], styling: [] },
  language: null,
};

export interface Edit {
  draft: CardDraft;
  /** Some of the edit did not fit. */
  overflowed: boolean;
}

/** The phrase as it stands in the text, which is in whichever language the app had when it was tapped. */
function wordingIn(text: string, phrase: Phrase): string | undefined {
  return LANGUAGES.map((language) => phrase[language]).find((wording) => text.includes(wording));
}

/** A phrase that the user has reworded is their own text from then on. */
function withText(
  draft: CardDraft,
  field: CardField,
  text: string,
  tapped = draft.phrases[field],
): CardDraft {
  const intact = tapped.filter((phrase) => wordingIn(text, phrase));
  return { ...draft, [field]: text, phrases: { ...draft.phrases, [field]: intact } };
}

/** Past the limit, what was just typed or pasted is cut short, never the text after it. */
export function typeInto(draft: CardDraft, field: CardField, text: string): Edit {
  const characters = collectGraphemes(text);
  const excess = characters.length - FIELD_LIMIT;
  if (excess > 0) {
    const earlier = collectGraphemes(draft[field]);
    let end = characters.length;
    while (end > excess && earlier.pop() === characters[end - 1]) end--;
    characters.splice(end - excess, excess);
  }
  return { draft: withText(draft, field, characters.join('')), overflowed: excess > 0 };
}

export function hasPhrase(draft: CardDraft, field: CardField, phrase: Phrase): boolean {
  return draft.phrases[field].some((tapped) => tapped.en === phrase.en);
}

/** English sentences have a space between them, and Japanese ones none. */
function joinSentences(first: string, second: string): string {
  const needsSpace = /[^\s。、！？]$/.test(first) && /^\S/.test(second);
  return needsSpace ? `${first} ${second}` : first + second;
}

function replacePhrase(text: string, phrase: Phrase, replacement: string): string {
  const wording = wordingIn(text, phrase);
  if (wording === undefined || wording === replacement) return text;
  // A tap appends, so the same words further up were typed.
  const start = text.lastIndexOf(wording);
  const rest = text.slice(start + wording.length).replace(/^ /, '');
  return text.slice(0, start) + joinSentences(replacement, rest);
}

/** Adds the phrase at the end, whole or not at all, or takes it out again. */
export function togglePhrase(draft: CardDraft, field: CardField, phrase: Phrase, language: Language): Edit {
  if (hasPhrase(draft, field, phrase)) {
    const others = draft.phrases[field].filter((tapped) => tapped.en !== phrase.en);
    const shorter = replacePhrase(draft[field], phrase, '').replace(/ $/, '');
    return { draft: withText(draft, field, shorter, others), overflowed: false };
  }
  const text = joinSentences(draft[field], phrase[language]);
  if (countGraphemes(text) > FIELD_LIMIT) return { draft, overflowed: true };
  return { draft: withText(draft, field, text, [...draft.phrases[field], phrase]), overflowed: false };
}

/** The field as the card prints it: tapped phrases in the card's language, and the rest as typed. */
export function fieldInLanguage(draft: CardDraft, field: CardField, language: Language): string {
  return draft.phrases[field]
    .reduce((text, phrase) => replacePhrase(text, phrase, phrase[language]), draft[field])
    .trim();
}
