import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsNarrowViewport } from '@/hooks/use-viewport';
import { classNames } from '@/utils/class-names';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
  className?: string;
}

export function SegmentedControl<T>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<T>): ReactElement {
  const isNarrow = useIsNarrowViewport();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={classNames('flex-row flex-wrap rounded-sheet bg-fill-strong', className)}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className="shrink grow p-1"
          >
            <View
              className={classNames(
                'grow items-center justify-center rounded-full px-1 py-1',
                chosen ? 'bg-primary' : 'bg-fill-strong',
              )}
            >
              <Text
                variant={isNarrow ? 'caption' : 'small'}
                maxFontSizeMultiplier={1.4}
                weight="semibold"
                tone={chosen ? 'on-primary' : 'ink'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
