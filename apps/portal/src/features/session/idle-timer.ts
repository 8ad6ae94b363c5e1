import { MINUTE_MS } from '@sorrel/domain';

export const IDLE_TIMEOUT_MINUTES = 30;

const IDLE_TIMEOUT_MS = IDLE_TIMEOUT_MINUTES * MINUTE_MS;
// The deadline is in localStorage so that input in any tab extends it for all of them.
const DEADLINE_KEY = 'sorrel.idleDeadline';

export function resetIdleTimer(): void {
  localStorage.setItem(DEADLINE_KEY, String(Date.now() + IDLE_TIMEOUT_MS));
}

export function getRemainingIdleMs(): number {
  const deadline = localStorage.getItem(DEADLINE_KEY);
  return deadline === null ? IDLE_TIMEOUT_MS : Math.max(0, Number(deadline) - Date.now());
}

/** Input after the deadline, such as the key that wakes the computer, does not extend it. */
export function recordInput(): void {
  if (getRemainingIdleMs() > 0) resetIdleTimer();
}
