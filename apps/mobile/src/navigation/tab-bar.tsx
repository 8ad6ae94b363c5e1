import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, useLayout, useTheme } from '../theme';
import { TabBarItem } from './tab-bar-item';
import { useTabBarFrame } from './use-tab-bar-frame';

const TABS = [
  { routeName: 'index', icon: 'sunny' },
  { routeName: 'progress', icon: 'stats-chart' },
  { routeName: 'journal', icon: 'book' },
  { routeName: 'messages', icon: 'chatbubble' },
  { routeName: 'settings', icon: 'settings' },
] as const;

type TabRouteName = (typeof TABS)[number]['routeName'];
export type TabBadgeCounts = Partial<Record<TabRouteName, number>>;

export function TabBar({
  state,
  navigation,
  badgeCounts,
}: BottomTabBarProps & { badgeCounts: TabBadgeCounts }): ReactElement {
  const { t } = useTranslation();
  const { isDark, colors, shadows } = useTheme();
  const { bottomInset } = useLayout();
  const { left, width } = useTabBarFrame();

  function openTab(routeName: TabRouteName): void {
    const route = state.routes.find(({ name }) => name === routeName);
    // `useScrollToTop` listens to this event.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View
      // iOS has no trait for a tab. VoiceOver derives it from the container's `tabbar` trait.
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      style={[
        styles.bar,
        { left, width, bottom: bottomInset },
        {
          backgroundColor: colors.surface,
          borderColor: isDark ? colors.divider : colors.surface,
          boxShadow: shadows.floating,
        },
      ]}
    >
      {TABS.map(({ routeName, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        return (
          <TabBarItem
            key={routeName}
            label={t(`navigation.tabs.${routeName}`)}
            icon={isSelected ? icon : `${icon}-outline`}
            badgeCount={badgeCounts[routeName] ?? 0}
            isSelected={isSelected}
            onPress={() => openTab(routeName)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    height: SIZE.tabBar,
    padding: 3,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
