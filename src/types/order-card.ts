import type { Language } from './language';

export const CARD_FIELDS = ['shape', 'avoid', 'styling'] as const;
export type CardField = (typeof CARD_FIELDS)[number];

/** One sentence in each language that a card can be shown in. */
export type Phrase = Record<Language, string>;

/** What the user has put on a card. Each field holds its text exactly as the editor shows it. */
export type CardDraft = Record<CardField, string> & {
  /** The phrases that were tapped into each field, which alone are translated. */
  phrases: Record<CardField, Phrase[]>;
  /** Null follows the app's language. */
  language: Language | null;
};
