import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/navigation/TabBar';
import { TabPage } from '@/components/navigation/TabPage';
import { useIsTablet } from '@/hooks/ui/use-is-tablet';

export default function TabsLayout(): ReactElement {
  const tabBarPosition = useIsTablet() ? 'left' : 'bottom';
  return (
    <Tabs
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      <Tabs.Screen name="stores" />
    </Tabs>
  );
}
