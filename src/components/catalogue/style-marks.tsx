import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Style } from '@/catalogue/types';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { useMessages } from '@/hooks/use-messages';
import { CATALOGUE } from '@/i18n/catalogue';
import { STYLE_TERMS } from '@/i18n/style-terms';
import { usePreferences } from '@/stores/preferences';

export function ForFunBadge({ className }: { className?: string }): ReactElement {
  return (
    <Badge label={useMessages(STYLE_TERMS).forFun} tint="fun" icon="party-popper" className={className} />
  );
}

/** Lies over the top corners of a card's picture. Place it last, so that the name is read first. */
export function StyleMarks({ hairstyle }: { hairstyle: Style }): ReactElement {
  const t = useMessages(CATALOGUE);
  const favourite = usePreferences(({ favouriteIds }) => favouriteIds.includes(hairstyle.id));
  return (
    <>
      {hairstyle.isCreative && <ForFunBadge className="absolute left-1.5 top-1.5" />}
      {favourite && (
        <View
          role="img"
          aria-label={t.favourite}
          className="absolute right-1.5 top-1.5 h-6 w-6 items-center justify-center rounded-full bg-surface"
        >
          <Icon name="heart" tone="danger" size={14} />
        </View>
      )}
    </>
  );
}
