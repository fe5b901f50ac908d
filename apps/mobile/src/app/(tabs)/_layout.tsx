import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { LineScope } from '@/components/session/LineScope';
import { TabBar } from '@/components/TabBar';

export default function TabsLayout(): ReactNode {
  return (
    <LineScope>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tabs.Screen name="modem" />
        <Tabs.Screen name="support" />
        <Tabs.Screen name="more" />
      </Tabs>
    </LineScope>
  );
}
