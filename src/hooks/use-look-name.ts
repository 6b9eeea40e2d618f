import type { HairColour } from '@contract/hair-colours';
import { getStyleName } from '@/catalogue/style-name';
import { HAIR_COLOUR_NAMES } from '@/i18n/hair-colours';
import { useLanguage } from './use-messages';

/** Names a try-on by its style, and by its colour if that was changed. */
export function useLookName(): (look: { styleId: string; colour: HairColour }) => string {
  const language = useLanguage();
  return ({ styleId, colour }) => {
    const name = getStyleName(styleId, language);
    return colour === 'keep' ? name : `${name} · ${HAIR_COLOUR_NAMES[language][colour]}`;
  };
}
