import { styleText } from '@/catalogue/styles';
import type { Style, StyleText } from '@/catalogue/types';
import { useLanguage } from './use-messages';

export function useStyleText(style: Style): StyleText {
  return styleText(style, useLanguage());
}
