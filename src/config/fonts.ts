import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Platform, type TextStyle } from 'react-native';
import type { Language } from '@/types/language';

export type Weight = 'regular' | 'semibold' | 'bold';

export const FONT_FILES = { Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold };

function family(name: keyof typeof FONT_FILES): TextStyle {
  return { fontFamily: Platform.select({ web: `${name}, system-ui, sans-serif`, default: name }) };
}

/** Figtree has no Japanese, and a mixed line looks uneven, so Japanese is all in the system face. */
export const TYPEFACES: Record<Language, Record<Weight, TextStyle>> = {
  en: {
    regular: family('Figtree_400Regular'),
    semibold: family('Figtree_600SemiBold'),
    bold: family('Figtree_700Bold'),
  },
  ja: { regular: { fontWeight: '400' }, semibold: { fontWeight: '600' }, bold: { fontWeight: '700' } },
};
