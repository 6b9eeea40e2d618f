import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classNames } from '@/utils/class-names';
import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const VARIANTS = {
  primary: { ground: 'bg-primary', tone: 'on-primary' },
  accent: { ground: 'bg-accent', tone: 'on-accent' },
  outline: { ground: 'border border-line bg-surface', tone: 'ink' },
  quiet: { ground: '', tone: 'ink' },
  destructive: { ground: 'border border-danger-line bg-danger-soft', tone: 'danger' },
} as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Credits that it spends, shown at the right. */
  cost?: number;
  compact?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  cost,
  compact,
  busy,
  disabled,
  className,
  ...rest
}: ButtonProps): ReactElement {
  const { ground, tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={classNames(
        'flex-row items-center justify-center gap-2 rounded-full py-2',
        compact ? 'px-4' : 'min-h-[52px] px-5',
        cost !== undefined && 'px-14',
        busy && 'opacity-80',
        ground,
        className,
      )}
      {...rest}
    >
      {busy ? <Spinner colour={tone} /> : icon && <Icon name={icon} tone={tone} size={20} />}
      <Text
        variant={compact ? 'body' : 'action'}
        weight="semibold"
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
      {cost !== undefined && (
        <View className="absolute right-5 flex-row items-center gap-1">
          <Icon name="star" tone={tone} size={18} />
          <Text weight="bold" tone={tone}>
            {cost}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
