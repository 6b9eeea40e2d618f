import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Style } from '@/catalogue/types';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { useMessages } from '@/hooks/use-messages';
import { CATALOGUE } from '@/i18n/catalogue';
import { STYLE_TERMS } from '@/i18n/style-terms';
import { usePreferences } from '@/stores/preferences';

export function ForFunBadge(): ReactElement {
  return <Badge label={useMessages(STYLE_TERMS).forFun} tint="fun" icon="party-popper" className="shrink" />;
}

/** Lies along the foot of a card's picture, clear of the hair. Place it last, so that the name is read first. */
export function StyleMarks({ hairstyle }: { hairstyle: Style }): ReactElement | null {
  const t = useMessages(CATALOGUE);
  const favourite = usePreferences(({ favouriteIds }) => favouriteIds.includes(hairstyle.id));
  if (!favourite && !hairstyle.isCreative) return null;
  return (
    <View className="absolute left-0 top-0 aspect-[3/4] w-full justify-end p-1.5">
      <View className="flex-row flex-wrap-reverse gap-1">
        {hairstyle.isCreative && <ForFunBadge />}
        {favourite && (
          <View
            role="img"
            aria-label={t.favourite}
            className="ml-auto h-6 w-6 items-center justify-center rounded-full bg-surface"
          >
            <Icon name="heart" tone="danger" size={14} />
          </View>
        )}
      </View>
    </View>
  );
}
