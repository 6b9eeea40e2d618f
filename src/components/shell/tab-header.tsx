import { useNavigation } from 'expo-router';
import type { DrawerNavigationProp } from 'expo-router/drawer';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { QuotaChip } from '@/components/store/quota-chip';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useMessages } from '@/hooks/use-messages';
import { APP_NAME, SHELL } from '@/i18n/shell';

export function TabHeader({ title, actions }: { title: string; actions?: ReactNode }): ReactElement {
  const t = useMessages(SHELL);
  const navigation = useNavigation<DrawerNavigationProp<Record<string, undefined>>>();
  return (
    <View className="min-h-14 flex-row items-center gap-0.5 py-1.5 pl-1.5 pr-3">
      <IconButton icon="menu" label={t.openMenu} onPress={() => navigation.openDrawer()} />
      <Text
        role="heading"
        variant="title"
        language={title === APP_NAME ? 'en' : undefined}
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </Text>
      <View className="flex-1 flex-row items-center justify-end gap-1 pl-2">{actions}</View>
    </View>
  );
}

export function HomeHeader(): ReactElement {
  return <TabHeader title={APP_NAME} actions={<QuotaChip />} />;
}
