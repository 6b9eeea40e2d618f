import type { ReactElement } from 'react';
import { classNames } from '@/utils/class-names';
import { Icon, type IconName } from './icon';
import { TINTS, type Tint, type Tone } from './tones';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  /** Puts the icon on a disc. */
  tint?: Tint;
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  tint,
  tone = tint,
  className,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className={classNames(
        'h-11 w-11 items-center justify-center rounded-full',
        tint && TINTS[tint],
        className,
      )}
      {...rest}
    >
      <Icon name={icon} tone={tone} size={tint ? 22 : 24} />
    </Touchable>
  );
}
