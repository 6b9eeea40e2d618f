import { router } from 'expo-router';
import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '@/config/theme';
import { useMessages } from '@/hooks/use-messages';
import { COMMON } from '@/i18n/common';
import { classNames } from '@/utils/class-names';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Wash } from './wash';

/** A page opened by a link has nothing behind it, so Back leads Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface BackHeaderProps {
  title?: string;
  /** Controls at the right of the header. */
  actions?: ReactNode;
  onBack?: () => void;
}

function BackHeader({ title, actions, onBack = goBack }: BackHeaderProps): ReactElement {
  const t = useMessages(COMMON);
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-1.5">
      <IconButton icon="arrow-left" label={t.back} onPress={onBack} />
      <View className="flex-1">
        {title !== undefined && (
          <Text role="heading" variant="action" weight="bold" numberOfLines={2} className="text-center">
            {title}
          </Text>
        )}
      </View>
      <View className="min-w-11 flex-row items-center justify-end">{actions}</View>
    </View>
  );
}

interface ScreenProps extends BackHeaderProps {
  /** Replaces the header with its back button; null shows none. */
  header?: ReactNode;
  /** It stands above the tab bar, which already clears the home bar. */
  inTabs?: boolean;
  /** Drawn behind everything, from edge to edge. `true` is the app's wash. */
  backdrop?: ReactNode;
  /** Turn off for a screen that brings its own list. Its content then has no gutters. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Stays in view under the content. */
  footer?: ReactNode;
  contentClassName?: string;
  children: ReactNode;
}

export function Screen({
  header,
  inTabs,
  backdrop,
  scroll = true,
  scrollRef,
  footer,
  contentClassName,
  children,
  ...backHeader
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const homeBar = inTabs ? 0 : insets.bottom;
  return (
    <View className="flex-1 bg-canvas" style={{ paddingTop: insets.top }}>
      {backdrop === true ? <Wash /> : backdrop}
      {header === undefined ? <BackHeader {...backHeader} /> : header}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : homeBar }}
          >
            <View className={classNames('grow gap-6 px-4 pb-6 pt-2', contentClassName)}>{children}</View>
          </ScrollView>
        ) : (
          <View className={classNames('flex-1', contentClassName)}>{children}</View>
        )}
        {Boolean(footer) && (
          <View className="gap-2 px-4 pt-3" style={{ paddingBottom: Math.max(homeBar, GUTTER) }}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
