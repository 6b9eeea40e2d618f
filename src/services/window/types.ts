import type { Scheme } from '@/config/theme';
import type { Language } from '@/types/language';

/** What lies around the app: a phone's splash screen and system bars, or a browser's document. */
export interface AppWindow {
  /** Keeps the app covered until `reveal`. */
  cover: () => void;
  reveal: () => void;
  setAppearance: (choice: Scheme | 'system', scheme: Scheme) => void;
  setLanguage: (language: Language) => void;
}
