import { HAIR_COLOURS } from '@contract/hair-colours';
import type { ImageRequireSource } from 'react-native';
import { getStyleName } from '@/catalogue/style-name';
import { styleById, styleText } from '@/catalogue/styles';
import type { IconName } from '@/components/ui/icon';
import { stylePicture } from '@/config/style-pictures';
import { COMMON } from '@/i18n/common';
import { formatDate } from '@/i18n/dates';
import { HAIR_COLOUR_NAMES } from '@/i18n/hair-colours';
import { CARD } from '@/i18n/order-card';
import type { Generation } from '@/types/generation';
import type { Language } from '@/types/language';
import { CARD_FIELDS, type CardDraft } from '@/types/order-card';
import { fieldInLanguage } from '@/utils/card-draft';

export interface Fact {
  label: string;
  value: string;
  swatch?: string;
}

export interface Note {
  label: string;
  text: string;
  icon: IconName;
  tint: 'success' | 'danger' | 'info';
}

/** All that a card says, in the card's language. */
export interface CardContent {
  language: Language;
  heading: string;
  styleName: string;
  /** Set for a creative style. */
  forFun: string | null;
  picture: { path: string; aspect: number; label: string };
  references: { source: ImageRequireSource; label: string }[];
  facts: Fact[];
  /** Only the fields that hold something. */
  notes: Note[];
  disclaimer: string;
}

const MARKS = {
  shape: { icon: 'content-cut', tint: 'success' },
  avoid: { icon: 'cancel', tint: 'danger' },
  styling: { icon: 'hair-dryer-outline', tint: 'info' },
} as const;

const REFERENCE_VIEWS = ['side', 'back'] as const;
const CUT_PARTS = ['top', 'sides', 'back'] as const;

export function cardContent(generation: Generation, draft: CardDraft, language: Language): CardContent {
  const t = CARD[language];
  const { colour } = generation;
  // A later release may drop a style that History still holds.
  const style = styleById(generation.styleId);
  const text = style && styleText(style, language);
  const lengths = text && [
    { label: t.facts.fringe, value: text.features.bangs },
    ...CUT_PARTS.map((part) => ({
      label: t.facts[part],
      value: text.cut[part].replaceAll(' mm', '\u00A0mm'),
    })),
  ];
  const colourFact = {
    label: t.facts.colour,
    value: colour === 'keep' ? t.ownColour : HAIR_COLOUR_NAMES[language][colour],
    swatch: HAIR_COLOURS.find(({ id }) => id === colour)?.swatch,
  };

  return {
    language,
    heading: `${t.title} · ${formatDate(generation.createdAt, 'date', language)}`,
    styleName: getStyleName(generation.styleId, language),
    forFun: style?.isCreative ? t.forFun : null,
    picture: { path: generation.afterPath, aspect: generation.width / generation.height, label: t.myTryOn },
    references: (style ? REFERENCE_VIEWS : []).map((view) => ({
      source: stylePicture(generation.styleId, view),
      label: t.references[view],
    })),
    facts: [...(lengths ?? []), colourFact],
    notes: CARD_FIELDS.map((field) => ({
      label: t.fields[field],
      text: fieldInLanguage(draft, field, language),
      ...MARKS[field],
    })).filter((note) => note.text !== ''),
    disclaimer: COMMON[language].disclaimer,
  };
}
