import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/shell/TabBar';

const TabsLayout = (): ReactElement => (
  <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }} />
);

export default TabsLayout;
