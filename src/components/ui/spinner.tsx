import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { ColourToken } from '@/config/theme';
import { useMessages } from '@/hooks/use-messages';
import { usePalette } from '@/hooks/use-theme';
import { COMMON } from '@/i18n/common';

export function Spinner({ colour = 'muted' }: { colour?: ColourToken }): ReactElement {
  return <ActivityIndicator aria-label={useMessages(COMMON).loading} color={usePalette()[colour]} />;
}

/** Fills a screen whose content is on its way. */
export function LoadingState(): ReactElement {
  return (
    <View className="flex-1 items-center justify-center p-8">
      <Spinner />
    </View>
  );
}
