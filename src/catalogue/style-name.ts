import { HISTORY } from '@/i18n/history';
import type { Language } from '@/types/language';
import { styleById, styleText } from './styles';

/** Returns a generic name when History holds a `styleId` that a later catalogue has removed. */
export function getStyleName(styleId: string, language: Language): string {
  const style = styleById(styleId);
  return style ? styleText(style, language).name : HISTORY[language].retiredStyle;
}
