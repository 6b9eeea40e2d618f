import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '@/config/theme';
import { afterPaint } from '@/hooks/after-paint';
import { useMessages } from '@/hooks/use-messages';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { COMMON } from '@/i18n/common';
import { IconButton } from './icon-button';
import { Text } from './text';

interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  /** Stays in view under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

const RISE = 48;

function Panel({ title, onClose, footer, children }: Omit<SheetProps, 'open'>): ReactElement {
  const t = useMessages(COMMON);
  const { bottom } = useSafeAreaInsets();
  const still = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(RISE));
  useEffect(() => {
    Animated.timing(offset, {
      toValue: 0,
      duration: still ? 0 : 240,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [offset, still]);

  return (
    <Animated.View style={{ flexShrink: 1, transform: [{ translateY: offset }] }}>
      <View
        onAccessibilityEscape={onClose}
        className="shrink rounded-t-sheet bg-surface"
        style={{ paddingBottom: Math.max(bottom, GUTTER) }}
      >
        <View className="flex-row items-center gap-2 pb-1 pl-4 pr-2 pt-3">
          <Text role="heading" aria-level={2} variant="title" className="flex-1">
            {title}
          </Text>
          <IconButton icon="close" label={t.close} onPress={onClose} />
        </View>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-4 px-4 py-2"
        >
          {children}
        </ScrollView>
        {footer !== undefined && <View className="gap-2 px-4 pt-3">{footer}</View>}
      </View>
    </Animated.View>
  );
}

export function Sheet({ open, ...panel }: SheetProps): ReactElement | null {
  const { top } = useSafeAreaInsets();
  if (!open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panel.title}
      onRequestClose={panel.onClose}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim/50">
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={panel.onClose}
          className="grow"
          style={{ minHeight: top + GUTTER }}
        />
        <View className="w-full max-w-app shrink self-center">
          <Panel {...panel} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Await this between closing a Sheet and opening native UI. iOS must first dismiss the Sheet's Modal. */
export function waitForSheetDismissal(): Promise<void> {
  return new Promise((resolve) => afterPaint(resolve));
}
