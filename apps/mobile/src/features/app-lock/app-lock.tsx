import type { ReactElement } from 'react';

import { LockOverlay } from './lock-overlay';
import { UnlockPrompt } from './unlock-prompt';
import { useAppLock } from './use-app-lock';

/** Mount it once, after the navigator, while a patient is signed in. */
export function AppLock(): ReactElement | null {
  const { isLocked, isCovered, unlockApp } = useAppLock();
  if (!isLocked && !isCovered) return null;
  return (
    <LockOverlay>
      {isLocked && <UnlockPrompt isAppActive={!isCovered} onUnlock={unlockApp} />}
    </LockOverlay>
  );
}
