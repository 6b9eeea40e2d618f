import { useFonts, type FontSource } from 'expo-font';
import { useLocales } from 'expo-localization';
import { useEffect, useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { appWindow } from '@/services/window';
import { useProfile } from '@/stores/profile';
import { LANGUAGES, type Language } from '@/types/language';
import { useLanguage } from './use-messages';
import { useScheme } from './use-theme';

/** The first of the device's preferred languages that we speak. */
function useDeviceLanguage(): Language {
  const spoken = useLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((ours) => ours === languageCode),
  );
  return spoken[0] ?? 'en';
}

/** Applies the user's language and appearance, then uncovers the app. True once screens can be drawn. */
export function useLaunch(fonts: Record<string, FontSource>): boolean {
  const [fontsLoaded, fontError] = useFonts(fonts);
  const restored = useProfile((profile) => profile.restored);
  const appearance = useProfile((profile) => profile.appearance);
  const scheme = useScheme();
  const language = useLanguage();
  const deviceLanguage = useDeviceLanguage();
  // A browser redraws text when its font arrives; a phone does not.
  const drawable = Platform.OS === 'web' || (restored && (fontsLoaded || fontError !== null));

  useLayoutEffect(() => {
    if (restored) useProfile.setState({ deviceLanguage });
  }, [restored, deviceLanguage]);
  useLayoutEffect(() => {
    if (restored) appWindow.setAppearance(appearance, scheme);
  }, [restored, appearance, scheme]);
  useEffect(() => appWindow.setLanguage(language), [language]);
  useEffect(() => {
    if (restored && drawable) appWindow.reveal();
  }, [restored, drawable]);

  return drawable;
}
