import { MINUTE_MS } from '@sorrel/domain';
import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';

import { useDeviceAdapters } from '../../device/device-adapters-context';
import { isSystemPromptOpen } from '../../device/system-prompt';
import { usePersistedValue, useSession, useSessionActions } from '../../store';
import { APP_LOCK_SETTING } from './app-lock-setting';

// Android sends no event when she leaves the app from inside a prompt, so the exemption expires.
const SYSTEM_PROMPT_TIMEOUT_MS = 5 * MINUTE_MS;

interface AppLockState {
  isLocked: boolean;
  /** True while the lock is on and the app is not active, as in the app switcher. */
  isCovered: boolean;
  unlockApp: () => void;
}

/** Screens stay mounted under the lock, so they check this before treating content as seen. */
export function useIsAppLocked(): boolean {
  const [isEnabled] = usePersistedValue(APP_LOCK_SETTING);
  return !useSession().isUnlocked && isEnabled;
}

/** While the lock is on, locks whenever the app enters the background. */
export function useAppLock(): AppLockState {
  const { clock } = useDeviceAdapters();
  const { setUnlocked } = useSessionActions();
  const [isEnabled] = usePersistedValue(APP_LOCK_SETTING);
  const isLocked = useIsAppLocked();
  const [isCovered, setIsCovered] = useState(false);

  useEffect(() => {
    if (!isEnabled) return;
    let lockDeadlineMs = Infinity;
    const subscription = AppState.addEventListener('change', (appState) => {
      const nowMs = clock.getNow().getTime();
      setIsCovered(appState !== 'active');
      if (appState === 'background') {
        // On iOS a prompt only makes the app inactive, so `background` means that she left.
        const isOwnPrompt = Platform.OS === 'android' && isSystemPromptOpen();
        if (isOwnPrompt) lockDeadlineMs = nowMs + SYSTEM_PROMPT_TIMEOUT_MS;
        else setUnlocked(false);
      } else if (appState === 'active') {
        if (nowMs > lockDeadlineMs) setUnlocked(false);
        lockDeadlineMs = Infinity;
      }
    });
    return () => subscription.remove();
  }, [clock, isEnabled, setUnlocked]);

  return { isLocked, isCovered: isEnabled && isCovered, unlockApp: () => setUnlocked(true) };
}
