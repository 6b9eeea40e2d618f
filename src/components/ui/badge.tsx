import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classNames } from '@/utils/class-names';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TINTS, type Tint } from './tones';

interface BadgeProps {
  label: string;
  /** On a picture, `on-scrim` is the dark pill and `paper-ink` the light one. */
  tint?: Tint;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tint = 'ink', icon, className }: BadgeProps): ReactElement {
  return (
    <View
      className={classNames(
        'flex-row items-center gap-1 self-start rounded-full px-2.5 py-1',
        TINTS[tint],
        className,
      )}
    >
      {icon && <Icon name={icon} tone={tint} size={14} />}
      <Text variant="caption" weight="semibold" tone={tint} maxFontSizeMultiplier={1.4} className="shrink">
        {label}
      </Text>
    </View>
  );
}
