import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` when the app returns from the background, but not at launch. */
export function useOnForeground(callback: () => void): void {
  const onForeground = useEffectEvent(callback);

  useEffect(() => {
    // iOS also reports `active` after `inactive`, which a Face ID prompt or Control Center causes.
    let isInBackground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        isInBackground = true;
      } else if (appState === 'active' && isInBackground) {
        isInBackground = false;
        onForeground();
      }
    });
    return () => subscription.remove();
  }, []);
}
