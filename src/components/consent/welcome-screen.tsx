import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { STYLES } from '@/catalogue/styles';
import { Wordmark } from '@/components/shell/wordmark';
import { Badge } from '@/components/ui/badge';
import { Picture } from '@/components/ui/picture';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { WELCOME_PICTURES } from '@/config/brand-pictures';
import { useMessages } from '@/hooks/use-messages';
import { COMMON } from '@/i18n/common';
import { CONSENT } from '@/i18n/consent';
import { SHELL } from '@/i18n/shell';
import { ConsentButtons, ConsentTerms } from './consent-terms';

function Example(): ReactElement {
  const common = useMessages(COMMON);
  return (
    <View
      accessible
      role="img"
      aria-label={useMessages(CONSENT).example}
      className="flex-row gap-0.5 overflow-hidden rounded-sheet"
    >
      {(['before', 'after'] as const).map((side) => (
        <View key={side} className="aspect-[5/8] flex-1">
          <Picture source={WELCOME_PICTURES[side]} className="flex-1" />
          <Badge label={common[side]} tint="on-scrim" className="absolute bottom-3 self-center px-3" />
        </View>
      ))}
    </View>
  );
}

/** The buttons follow the terms instead of floating, so nobody agrees to what has not scrolled past. */
export function WelcomeScreen(): ReactElement {
  const t = useMessages(CONSENT);
  const { welcomeTitle } = useMessages(SHELL);
  return (
    <Screen backdrop header={null} contentClassName="gap-4 pb-2">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Wordmark />
        <View className="flex-row gap-3">
          {(['privacy', 'terms'] as const).map((page) => (
            <Touchable
              key={page}
              role="link"
              onPress={() => router.push(`/about/${page}`)}
              className="items-center justify-center"
            >
              <Text variant="small" className="underline">
                {t[page]}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
      <View className="gap-1">
        <Text role="heading" variant="heading" className="text-[30px] leading-9">
          {welcomeTitle}
        </Text>
        <Text>{t.lead(STYLES.length)}</Text>
      </View>
      <Example />
      <ConsentTerms />
      <View className="grow justify-end">
        <ConsentButtons onAnswer={() => router.replace('/')} />
      </View>
    </Screen>
  );
}
