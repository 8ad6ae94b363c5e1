import type { StaffSession } from '@sorrel/contracts';

import { useSessionStore } from './session-store';

export function useSession(): StaffSession {
  const session = useSessionStore((state) => state.session);
  if (!session) throw new Error('useSession must be called inside SessionGate');
  return session;
}

export function useIsAdmin(): boolean {
  return useSession().staff.role === 'admin';
}
