import type { ReactElement } from 'react';

import { IconButton } from '../components';
import { SIZE, SPACING, useLayout, useTheme } from '../theme';
import { useTabBarFrame } from './use-tab-bar-frame';

interface FloatingAddButtonProps {
  label: string;
  onPress: () => void;
}

/** Floats beside the tab bar where the list pane has room, and above it otherwise. */
export function FloatingAddButton({ label, onPress }: FloatingAddButtonProps): ReactElement {
  const { shadows } = useTheme();
  const { listPaneWidth, margin, bottomInset, tabBarInset } = useLayout();
  const tabBar = useTabBarFrame();
  const left = listPaneWidth - margin - SIZE.floatingButton;
  const isBesideTabBar = left >= tabBar.left + tabBar.width + SPACING.sm;
  const position = isBesideTabBar
    ? {
        left: tabBar.left + tabBar.width + SPACING.md,
        bottom: bottomInset + (SIZE.tabBar - SIZE.floatingButton) / 2,
      }
    : { left, bottom: tabBarInset + SPACING.md };
  return (
    <IconButton
      icon="add"
      variant="primary"
      size={SIZE.floatingButton}
      label={label}
      onPress={onPress}
      style={{ position: 'absolute', ...position, boxShadow: shadows.floating }}
    />
  );
}
