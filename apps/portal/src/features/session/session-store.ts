import type { Staff, StaffSession } from '@sorrel/contracts';
import { create } from 'zustand';

export type SuspensionReason = 'expired' | 'idle' | 'signed_out';

interface SessionState {
  /** Stays set during a suspension, to identify whose pages are in memory. */
  session: StaffSession | null;
  suspensionReason: SuspensionReason | null;
}

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  suspensionReason: null,
}));

/** Shows the sign-in page and keeps unsaved work. Requests that fail afterward keep the reason. */
export function suspendSession(reason: SuspensionReason): void {
  const { session, suspensionReason } = useSessionStore.getState();
  if (session && !suspensionReason) useSessionStore.setState({ suspensionReason: reason });
}

/** Applies an admin's edit of their own account. */
export function updateSessionStaff(staff: Staff): void {
  const { session } = useSessionStore.getState();
  if (session?.staff.id === staff.id) useSessionStore.setState({ session: { ...session, staff } });
}
