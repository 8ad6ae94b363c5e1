import { Button } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { MINUTE_MS } from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { IoTime } from 'react-icons/io5';

import { Dialog } from '../../components/dialog';
import { getRemainingIdleMs, recordInput } from './idle-timer';
import { signOutWhenIdle } from './session-actions';

const WARNING_DURATION_MS = 2 * MINUTE_MS;
const CHECK_INTERVAL_MS = 1_000;
const LISTENER_OPTIONS = { capture: true, passive: true };

function formatCountdown(durationMs: number): string {
  const seconds = Math.ceil(durationMs / 1_000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function IdleSignOut(): ReactNode {
  const [countdownMs, setCountdownMs] = useState<number | null>(null);
  // If the server is unreachable, the page still locks and the next page load ends the session.
  const { mutate: startSignOut } = useMutation({ mutationFn: signOutWhenIdle });

  useWindowEvent('keydown', recordInput, LISTENER_OPTIONS);
  useWindowEvent('input', recordInput, LISTENER_OPTIONS);
  useWindowEvent('pointerdown', recordInput, LISTENER_OPTIONS);
  useWindowEvent('wheel', recordInput, LISTENER_OPTIONS);

  useEffect(() => {
    recordInput();
    const intervalId = setInterval(() => {
      const remainingMs = getRemainingIdleMs();
      setCountdownMs(remainingMs <= WARNING_DURATION_MS ? remainingMs : null);
      if (remainingMs > 0) return;
      clearInterval(intervalId);
      startSignOut();
    }, CHECK_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      setCountdownMs(null);
    };
  }, [startSignOut]);

  function dismissWarning(): void {
    recordInput();
    setCountdownMs(null);
  }

  if (countdownMs === null) return null;
  return (
    <Dialog
      title="Are you still there?"
      icon={IoTime}
      tone="warning"
      onClose={dismissWarning}
      footer={
        <Button data-autofocus onClick={dismissWarning}>
          Stay signed in
        </Button>
      }
    >
      To protect patient information, you’ll be signed out in{' '}
      <strong role="timer">{formatCountdown(countdownMs)}</strong>. Your work will be here when you
      sign in again.
    </Dialog>
  );
}
