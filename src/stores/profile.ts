import type { Scheme } from '@/config/theme';
import type { Language } from '@/types/language';
import { persisted } from './persisted';

export type LanguageChoice = Language | 'system';
export type AppearanceChoice = Scheme | 'system';

interface Profile {
  /** The first-run page has been answered, either way. */
  welcomed: boolean;
  consentAt: string | null;
  anonId: string | null;
  language: LanguageChoice;
  /** What `system` means just now. */
  deviceLanguage: Language;
  appearance: AppearanceChoice;
  giveConsent: () => void;
  /** Declining and revoking are the same thing. */
  withholdConsent: () => void;
  setAnonId: (anonId: string) => void;
  setLanguage: (language: LanguageChoice) => void;
  setAppearance: (appearance: AppearanceChoice) => void;
}

export const useProfile = persisted<Profile>(
  'profile',
  ['welcomed', 'consentAt', 'anonId', 'language', 'appearance'],
  (set) => ({
    welcomed: false,
    consentAt: null,
    anonId: null,
    language: 'system',
    deviceLanguage: 'en',
    appearance: 'system',
    giveConsent: () => set({ welcomed: true, consentAt: new Date().toISOString() }),
    withholdConsent: () => set({ welcomed: true, consentAt: null }),
    setAnonId: (anonId) => set({ anonId }),
    setLanguage: (language) => set({ language }),
    setAppearance: (appearance) => set({ appearance }),
  }),
);

/** False for a user who has never consented, so that start-up work can leave the database closed. */
export function mayHaveRecords({ consentAt, anonId }: Profile): boolean {
  return consentAt !== null || anonId !== null;
}
