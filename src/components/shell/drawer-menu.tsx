import { router, type Href } from 'expo-router';
import { useDrawerStatus } from 'expo-router/drawer';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BalanceSummary } from '@/components/store/balance-summary';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useMessages } from '@/hooks/use-messages';
import { SHELL } from '@/i18n/shell';
import { RecentTries } from './recent-tries';
import { Wordmark } from './wordmark';

const SLIDE_MS = 400;

/** True while any of the drawer is on screen. Closed, it costs Home nothing and holds no focus. */
function useInView(): boolean {
  const open = useDrawerStatus() === 'open';
  const [wasOpen, setWasOpen] = useState(open);
  useEffect(() => {
    const timer = setTimeout(() => setWasOpen(open), open ? 0 : SLIDE_MS);
    return () => clearTimeout(timer);
  }, [open]);
  return open || wasOpen;
}

export function DrawerMenu({ onClose }: { onClose: () => void }): ReactElement | null {
  const t = useMessages(SHELL);
  const { top, bottom } = useSafeAreaInsets();
  if (!useInView()) return null;

  function open(href: Href): void {
    onClose();
    router.navigate(href);
  }

  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingTop: top, paddingBottom: bottom }}>
      <View className="grow gap-4 p-4">
        <View className="gap-1 pt-2">
          <Wordmark />
          <Text variant="small" tone="muted">
            {t.tagline}
          </Text>
        </View>
        <BalanceSummary onOpen={onClose} />
        <RecentTries onOpen={open} />
        <View className="grow justify-end gap-2">
          <ListRow icon="storefront-outline" tint="credit" label={t.store} onPress={() => open('/store')} />
          <ListRow icon="cog-outline" tint="info" label={t.settings} onPress={() => open('/settings')} />
        </View>
      </View>
    </ScrollView>
  );
}
