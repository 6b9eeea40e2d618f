import type { Messages } from '@/i18n/define';
import { useProfile } from '@/stores/profile';
import type { Language } from '@/types/language';

export function useLanguage(): Language {
  return useProfile(({ language, deviceLanguage }) => (language === 'system' ? deviceLanguage : language));
}

export function useMessages<T>(messages: Messages<T>): T {
  return messages[useLanguage()];
}
