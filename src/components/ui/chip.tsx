import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { classNames } from '@/utils/class-names';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Leave out for a chip that only acts. With it the chip is a checkbox, unless `role` says otherwise. */
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  count?: number;
}

export function Chip({
  label,
  selected,
  icon,
  trailingIcon,
  count,
  role = selected === undefined ? 'button' : 'checkbox',
  className,
  ...rest
}: ChipProps): ReactElement {
  const tone = selected ? 'on-primary' : 'ink';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'checkbox' || role === 'radio' ? selected : undefined}
      className={classNames(
        'flex-row items-center justify-center gap-1.5 rounded-full border px-4 py-1.5',
        selected ? 'border-primary bg-primary' : 'border-line bg-surface',
        className,
      )}
      {...rest}
    >
      {icon && <Icon name={icon} tone={tone} size={18} />}
      <Text variant="small" weight="semibold" tone={tone} className="shrink">
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="small" tone={selected ? tone : 'muted'}>
          {count}
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} tone={tone} size={18} />}
    </Touchable>
  );
}

/** A line of chips that scrolls from edge to edge. It brings its own gutters. */
export function ChipRow({ children, className }: { children: ReactNode; className?: string }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className={classNames('shrink-0 grow-0', className)}
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
