import type { ReactElement } from 'react';
import type { Gender, Style } from '@/catalogue/types';
import { Text } from '@/components/ui/text';
import type { Tint } from '@/components/ui/tones';
import { useMessages } from '@/hooks/use-messages';
import { STYLE_TERMS } from '@/i18n/style-terms';

export const GENDER_TINTS: Record<Gender, Tint> = { men: 'info', women: 'accent', unisex: 'success' };

/** The line under a style's name: its tag, and its decade if it has one. */
export function StyleTag({ hairstyle: { gender, era } }: { hairstyle: Style }): ReactElement {
  const terms = useMessages(STYLE_TERMS);
  return (
    <Text variant="caption" maxFontSizeMultiplier={1.5} tone="muted">
      <Text variant="caption" maxFontSizeMultiplier={1.5} weight="semibold" tone={GENDER_TINTS[gender]}>
        {terms.gender[gender]}
      </Text>
      {era !== null && ` · ${terms.era(era)}`}
    </Text>
  );
}
