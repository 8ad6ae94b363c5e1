import type { ReactNode } from 'react';

import { KeepAlive } from './keep-alive';
import { useSessionStore } from './session-store';
import { SignInPage } from './sign-in-page';

/** Shows the sign-in page at any URL, so a link leads to its page after signing in. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const { session, suspensionReason } = useSessionStore();
  const isSignedIn = session !== null && suspensionReason === null;
  return (
    <>
      {!isSignedIn && <SignInPage />}
      {session && <KeepAlive isActive={isSignedIn}>{children}</KeepAlive>}
    </>
  );
}
