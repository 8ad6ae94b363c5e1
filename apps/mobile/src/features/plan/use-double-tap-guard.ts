import { useRef } from 'react';

import { useDeviceAdapters } from '../../device/device-adapters-context';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Wraps the handler of a toggle, where the second tap of a double tap would undo the first. */
export function useDoubleTapGuard(onPress: () => void): () => void {
  const { clock } = useDeviceAdapters();
  const lastPressMsRef = useRef(0);

  return () => {
    const nowMs = clock.getNow().getTime();
    if (Math.abs(nowMs - lastPressMsRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressMsRef.current = nowMs;
    onPress();
  };
}
