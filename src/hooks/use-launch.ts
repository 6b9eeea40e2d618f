import { useFonts, type FontSource } from 'expo-font';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { appWindow } from '@/services/window';
import { useProfile } from '@/stores/profile';
import { useDisplaySettings } from './use-display-settings';

/** Loads `fonts` and the display settings, then hides the splash screen. True once screens can render. */
export function useLaunch(fonts: Record<string, FontSource>): boolean {
  const [fontsLoaded, fontError] = useFonts(fonts);
  const restored = useProfile((profile) => profile.restored);
  // A browser redraws text when its font arrives; a phone does not.
  const drawable = Platform.OS === 'web' || (restored && (fontsLoaded || fontError !== null));

  useDisplaySettings();
  useEffect(() => {
    if (restored && drawable) appWindow.reveal();
  }, [restored, drawable]);

  return drawable;
}
