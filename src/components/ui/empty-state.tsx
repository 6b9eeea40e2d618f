import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconDisc, type IconName } from './icon';
import { Text } from './text';
import type { Tint } from './tones';

interface EmptyStateProps {
  icon: IconName;
  tint?: Tint;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tint = 'accent',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-10">
      <IconDisc name={icon} tint={tint} size={80} />
      <Text role="heading" aria-level={2} variant="heading" className="mt-3 text-center">
        {title}
      </Text>
      <Text tone="muted" className="max-w-80 text-center">
        {message}
      </Text>
      {children !== undefined && <View className="mt-4 w-full max-w-72 gap-2">{children}</View>}
    </View>
  );
}
