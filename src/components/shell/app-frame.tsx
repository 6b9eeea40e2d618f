import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ConsentSheet } from '@/components/consent/consent-sheet';
import { BillingHost } from '@/components/store/billing-host';
import { ICON_FONT } from '@/components/ui/icon';
import { ToastHost } from '@/components/ui/toast';
import { FONT_FILES } from '@/config/fonts';
import { PALETTES } from '@/config/theme';
import { useLaunch } from '@/hooks/use-launch';
import { useScheme } from '@/hooks/use-theme';
import { PageTitle } from './page-title';
import { Upkeep } from './upkeep';

const FONTS = { ...FONT_FILES, ...ICON_FONT };

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTES.light.canvas } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.canvas } },
};

/** What surrounds every screen. On a wide window it holds the app to a readable column. */
export function AppFrame({ children }: PropsWithChildren): ReactElement | null {
  const drawable = useLaunch(FONTS);
  const scheme = useScheme();
  if (!drawable) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
        <PageTitle />
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <View className="flex-1 bg-fill-strong">
          <View role="main" className="w-full max-w-app flex-1 self-center overflow-hidden bg-canvas">
            {children}
          </View>
        </View>
        <Upkeep />
        <ConsentSheet />
        <BillingHost />
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
