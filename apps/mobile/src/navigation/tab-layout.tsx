import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useProfile } from '../store';
import { TabBar, type TabBadgeCounts } from './tab-bar';

export function TabLayout(): ReactElement {
  const badgeCounts: TabBadgeCounts = { messages: useProfile().unreadMessageCount };
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} badgeCounts={badgeCounts} />}
    />
  );
}
