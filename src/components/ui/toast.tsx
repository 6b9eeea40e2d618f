import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useAnnouncement } from '@/hooks/use-announcement';
import { TOAST_TYPE, type ToastContent } from '@/services/toast';
import { Button } from './button';
import { IconDisc } from './icon';
import { Text } from './text';

const LOOKS = {
  success: { name: 'check', tint: 'success' },
  error: { name: 'alert-circle-outline', tint: 'danger' },
  info: { name: 'information-outline', tint: 'info' },
} as const;

function ToastCard({ kind, message, action }: ToastContent): ReactElement {
  useAnnouncement(message);
  return (
    <View className="w-full max-w-app px-4">
      <View
        role="alert"
        className="min-h-14 flex-row items-center gap-3 rounded-card border border-line bg-surface px-3 py-2 shadow-lg shadow-scrim/15"
      >
        <IconDisc {...LOOKS[kind]} size={36} />
        <Text variant="small" weight="semibold" className="flex-1">
          {message}
        </Text>
        {action && (
          <Button
            compact
            variant="outline"
            label={action.label}
            onPress={() => {
              Toast.hide();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

// A hidden toast is only moved off the screen, where a screen reader would still find it.
const CONFIG: ToastConfig = {
  [TOAST_TYPE]: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

export function ToastHost(): ReactElement {
  return <Toast config={CONFIG} type={TOAST_TYPE} topOffset={useSafeAreaInsets().top + 8} />;
}
