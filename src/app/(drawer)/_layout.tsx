import { Drawer } from 'expo-router/drawer';
import type { ReactElement } from 'react';
import { FirstRunRedirect } from '@/components/consent/first-run-redirect';
import { DrawerMenu } from '@/components/shell/drawer-menu';
import { useMessages } from '@/hooks/use-messages';
import { usePalette } from '@/hooks/use-theme';
import { useViewport } from '@/hooks/use-viewport';
import { SHELL } from '@/i18n/shell';

const WIDTH = 320;
const ROOM_TO_TAP_OUT = 44;

export default function DrawerLayout(): ReactElement {
  const t = useMessages(SHELL);
  const palette = usePalette();
  const width = Math.min(WIDTH, useViewport().width - ROOM_TO_TAP_OUT);
  return (
    <>
      <Drawer
        drawerContent={({ navigation }) => <DrawerMenu onClose={navigation.closeDrawer} />}
        screenOptions={{
          headerShown: false,
          drawerType: 'front',
          // The edge belongs to the shelves and to the system's own back gesture.
          swipeEdgeWidth: 0,
          overlayAccessibilityLabel: t.closeMenu,
          drawerStyle: { width, backgroundColor: palette.surface },
        }}
      />
      <FirstRunRedirect />
    </>
  );
}
