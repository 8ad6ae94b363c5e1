import { hasErrorReason } from '@sorrel/client';
import type { StaffSession } from '@sorrel/contracts';
import { flushSync } from 'react-dom';

import { staffApi } from '../../api/staff-api';
import { flushUnsavedWork } from './before-sign-out';
import { getRemainingIdleMs, resetIdleTimer } from './idle-timer';
import { suspendSession, useSessionStore } from './session-store';

// Tabs share one cookie, so each follows the others' sign-ins (a session) and sign-outs (null).
const sessionChannel = new BroadcastChannel('sorrel.session');
sessionChannel.onmessage = ({ data: session }: MessageEvent<StaffSession | null>) => {
  if (session) applySession(session);
  else suspendSession('signed_out');
};

/** Loads a new document, which erases every patient record and draft from memory. */
function resetPortal(): void {
  // Clearing the session first unmounts the editors, so no close warning can cancel the load.
  flushSync(() => useSessionStore.setState({ session: null, suspensionReason: null }));
  window.location.replace('/');
}

function applySession(session: StaffSession): void {
  const previousStaff = useSessionStore.getState().session?.staff;
  if (previousStaff && previousStaff.id !== session.staff.id) resetPortal();
  else useSessionStore.setState({ session, suspensionReason: null });
}

function ignoreExpiredSession(error: unknown): void {
  if (!hasErrorReason(error, 'session_expired')) throw error;
}

async function deleteServerSession(): Promise<void> {
  await staffApi.signOut().catch(ignoreExpiredSession);
}

/** Runs on page load. The idle timeout also applies while no tab is open. */
export async function restoreSession(): Promise<void> {
  if (getRemainingIdleMs() > 0)
    await staffApi.getSession().then(applySession, ignoreExpiredSession);
  else await deleteServerSession();
}

export function startSession(session: StaffSession): void {
  resetIdleTimer();
  sessionChannel.postMessage(session);
  applySession(session);
}

export async function signOut(): Promise<void> {
  await deleteServerSession();
  sessionChannel.postMessage(null);
  resetPortal();
}

export async function signOutWhenIdle(): Promise<void> {
  await flushUnsavedWork();
  suspendSession('idle');
  await deleteServerSession();
}
