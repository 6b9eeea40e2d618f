import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TAB_NAMES, TabBar } from '@/components/shell/tab-bar';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
