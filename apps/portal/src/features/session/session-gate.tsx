import type { ReactNode } from 'react';

import { AppLayout } from '../../layout/app-layout';
import { KeepAlive } from './keep-alive';
import { useSessionStore } from './session-store';
import { SignInPage } from './sign-in-page';

/**
 * Shows the sign-in page at any URL, so a link leads to its page after signing in.
 * That page is not lazy, because an idle sign-out must be able to show it while offline.
 */
export function SessionGate(): ReactNode {
  const { session, suspensionReason } = useSessionStore();
  const isSignedIn = session !== null && suspensionReason === null;
  return (
    <>
      {!isSignedIn && <SignInPage />}
      {session && (
        <KeepAlive isActive={isSignedIn}>
          <AppLayout />
        </KeepAlive>
      )}
    </>
  );
}
