import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { classNames } from '@/utils/class-names';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ChoiceProps extends Omit<TouchableProps, 'children'> {
  label: string;
  detail?: string;
  selected: boolean;
  leading?: ReactNode;
}

/** An outlined answer with a tick. It is a radio button unless `role` says otherwise. */
export function Choice({ label, detail, selected, leading, className, ...rest }: ChoiceProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      className={classNames(
        'min-h-14 flex-row items-center gap-3 rounded-row border-2 px-3 py-2',
        selected ? 'border-primary bg-fill' : 'border-line bg-surface',
        className,
      )}
      {...rest}
    >
      {leading}
      <View className="flex-1">
        <Text weight="semibold">{label}</Text>
        {detail !== undefined && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      <Icon
        name={selected ? 'check-circle' : 'circle-outline'}
        className={selected ? 'text-primary' : 'text-muted'}
      />
    </Touchable>
  );
}
