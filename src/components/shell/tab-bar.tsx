import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { TAB_ROLE } from '@/components/ui/tab-role';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useMessages } from '@/hooks/use-messages';
import { SHELL } from '@/i18n/shell';

export const TAB_NAMES = ['index', 'styles', 'finder', 'history'] as const;

type TabName = (typeof TAB_NAMES)[number];

const ICONS: Record<TabName, { idle: IconName; current: IconName }> = {
  index: { idle: 'home-outline', current: 'home' },
  styles: { idle: 'view-grid-outline', current: 'view-grid' },
  finder: { idle: 'compass-outline', current: 'compass' },
  history: { idle: 'clock-outline', current: 'clock' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const t = useMessages(SHELL);
  return (
    <View
      role="tablist"
      className="-mx-px flex-row rounded-t-bar border border-b-0 border-line bg-surface px-3 pt-1.5"
      style={{ paddingBottom: Math.max(insets.bottom, 6) }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const current = index === state.index;
        const tone = current ? 'ink' : 'muted';

        function open(): void {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!current) navigation.navigate(name);
        }

        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-selected={current}
            onPress={open}
            className="min-h-[52px] flex-1 items-center justify-center gap-0.5"
          >
            <Icon name={ICONS[name][current ? 'current' : 'idle']} size={24} tone={tone} />
            <Text
              variant="caption"
              weight={current ? 'bold' : 'regular'}
              tone={tone}
              maxFontSizeMultiplier={1.4}
            >
              {t.tabs[name]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
