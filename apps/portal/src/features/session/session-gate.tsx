import { lazy, Suspense, type ReactNode } from 'react';

import { LoadingState } from '../../components/loading-state';
import { KeepAlive } from './keep-alive';
import { useSessionStore } from './session-store';
import { SignInPage } from './sign-in-page';

// The sign-in page is not lazy, because an idle sign-out must be able to show it while offline.
const AppLayout = lazy(async () => ({
  default: (await import('../../layout/app-layout')).AppLayout,
}));

/** Shows the sign-in page at any URL, so a link leads to its page after signing in. */
export function SessionGate(): ReactNode {
  const { session, suspensionReason } = useSessionStore();
  const isSignedIn = session !== null && suspensionReason === null;
  return (
    <>
      {!isSignedIn && <SignInPage />}
      {session && (
        <KeepAlive isActive={isSignedIn}>
          <Suspense fallback={<LoadingState />}>
            <AppLayout />
          </Suspense>
        </KeepAlive>
      )}
    </>
  );
}
