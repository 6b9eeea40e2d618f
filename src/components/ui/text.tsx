import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TYPEFACES, type Weight } from '@/config/fonts';
import { useLanguage } from '@/hooks/use-messages';
import type { Language } from '@/types/language';
import { classNames } from '@/utils/class-names';
import { TEXT_TONES, type Tone } from './tones';

const VARIANTS = {
  display: { size: 'text-4xl leading-[42px]', weight: 'bold' },
  heading: { size: 'text-2xl leading-[30px]', weight: 'bold' },
  title: { size: 'text-xl', weight: 'bold' },
  action: { size: 'text-lg leading-6', weight: 'semibold' },
  body: { size: 'text-base', weight: 'regular' },
  small: { size: 'text-sm', weight: 'regular' },
  caption: { size: 'text-xs', weight: 'regular' },
} satisfies Record<string, { size: string; weight: Weight }>;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: Weight;
  tone?: Tone;
  /** For text that is not in the app's language. */
  language?: Language;
}

export function Text({
  variant = 'body',
  weight,
  tone = 'ink',
  language,
  className,
  style,
  ...rest
}: TextProps): ReactElement {
  const appLanguage = useLanguage();
  const look = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={classNames(look.size, TEXT_TONES[tone], className)}
      style={[TYPEFACES[language ?? appLanguage][weight ?? look.weight], style]}
      {...rest}
    />
  );
}
