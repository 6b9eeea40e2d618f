import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { classNames } from '@/utils/class-names';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TINTS, type Tint } from './tones';

interface NoticeProps {
  icon: IconName;
  tint?: Tint;
  title?: string;
  message: string;
  /** It answers something that the user just did, so a screen reader says it at once. */
  urgent?: boolean;
  /** Its buttons. */
  children?: ReactNode;
  className?: string;
}

export function Notice({
  icon,
  tint = 'ink',
  title,
  message,
  urgent,
  children,
  className,
}: NoticeProps): ReactElement {
  useAnnouncement(urgent ? [title, message].filter(Boolean).join(' ') : undefined);
  return (
    <View
      role={urgent ? 'alert' : undefined}
      className={classNames('gap-3 rounded-card p-4', TINTS[tint], className)}
    >
      <View className="flex-row gap-3">
        <Icon name={icon} tone={tint} size={title ? 22 : 20} />
        <View className="shrink grow gap-0.5">
          {title !== undefined && (
            <Text weight="semibold" tone={tint}>
              {title}
            </Text>
          )}
          <Text variant="small">{message}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}
