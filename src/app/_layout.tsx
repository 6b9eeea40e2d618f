import '../../global.css';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AppFrame } from '@/components/shell/app-frame';
import { appWindow } from '@/services/window';

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen';

appWindow.cover();

export default function RootLayout(): ReactElement {
  return (
    <AppFrame>
      {/* The full-screen back swipe, which iOS 26 enables by default, would compete with the pagers. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="(drawer)" />
        <Stack.Screen name="welcome" options={{ animation: 'none' }} />
        <Stack.Screen name="generating" options={{ gestureEnabled: false }} />
      </Stack>
    </AppFrame>
  );
}
