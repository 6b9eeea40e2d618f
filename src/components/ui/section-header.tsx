import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classNames } from '@/utils/class-names';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function SectionHeader({ title, subtitle, action, className }: SectionHeaderProps): ReactElement {
  return (
    <View className={classNames('flex-row items-center gap-3', className)}>
      <View className="flex-1">
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {action && (
        <Touchable
          aria-label={`${action.label}: ${title}`}
          onPress={action.onPress}
          className="flex-row items-center justify-end"
        >
          <Text variant="small" weight="semibold" tone="muted">
            {action.label}
          </Text>
          <Icon name="chevron-right" tone="muted" size={20} />
        </Touchable>
      )}
    </View>
  );
}
