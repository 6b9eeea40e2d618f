import type { ViewStyle } from 'react-native';
import { PALETTES } from '@/config/theme';
import { px } from '@/services/export';

/** A card is printed in the light colours, whatever the app's appearance. */
export const INKS = PALETTES.light;

export const row = (gap: number): ViewStyle => ({ flexDirection: 'row', gap: px(gap) });

export const ruleAbove = (): ViewStyle => ({ borderTopWidth: px(2), borderColor: INKS['paper-line'] });

export function disc(size: number, backgroundColor: string): ViewStyle {
  const side = px(size);
  return {
    width: side,
    height: side,
    borderRadius: side / 2,
    backgroundColor,
    alignItems: 'center',
    justifyContent: 'center',
  };
}
