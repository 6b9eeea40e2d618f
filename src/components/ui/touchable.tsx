import type { ReactElement, Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';
import { classNames } from '@/utils/class-names';

export interface TouchableProps extends PressableProps {
  ref?: Ref<View>;
}

/** The base of every control: a role, a thumb-sized target and a sign that it was pressed. */
export function Touchable({ className, disabled, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={classNames('min-h-11 min-w-11 active:opacity-70', disabled && 'opacity-50', className)}
      {...rest}
    />
  );
}
