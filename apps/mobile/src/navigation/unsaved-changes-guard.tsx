import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { DiscardChangesSheet } from '../components';

/** Asks before the back button, the back gesture or Android's back button leaves the screen. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  onDiscard,
}: {
  hasUnsavedChanges: boolean;
  onDiscard?: () => void;
}): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <DiscardChangesSheet
      onDiscard={() => {
        setBlockedAction(null);
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
