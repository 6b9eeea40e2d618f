import { useLocales } from 'expo-localization';
import { useEffect, useLayoutEffect } from 'react';
import { appWindow } from '@/services/window';
import { useProfile } from '@/stores/profile';
import { LANGUAGES, type Language } from '@/types/language';
import { useLanguage } from './use-messages';
import { useScheme } from './use-theme';

/** Returns the first of the device's preferred languages that is in LANGUAGES, or English. */
function useDeviceLanguage(): Language {
  const supportedLanguages = useLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supportedLanguages[0] ?? 'en';
}

/** Keeps the language and colour scheme in sync with the profile and the device. */
export function useDisplaySettings(): void {
  const restored = useProfile((profile) => profile.restored);
  const appearance = useProfile((profile) => profile.appearance);
  const scheme = useScheme();
  const language = useLanguage();
  const deviceLanguage = useDeviceLanguage();

  useLayoutEffect(() => {
    if (restored) useProfile.setState({ deviceLanguage });
  }, [restored, deviceLanguage]);
  useLayoutEffect(() => {
    if (restored) appWindow.setAppearance(appearance, scheme);
  }, [restored, appearance, scheme]);
  useEffect(() => appWindow.setLanguage(language), [language]);
}
