import type { ReactNode } from 'react';
import { Outlet } from 'react-router';

import { useIsAdmin } from '../features/session/use-session';
import { NotFoundPage } from './not-found-page';

/** Explains a link that the server would refuse. The server enforces the role. */
export function AdminGuard(): ReactNode {
  const isAdmin = useIsAdmin();
  if (isAdmin) return <Outlet />;
  return (
    <NotFoundPage
      title="This page is for admins"
      message="Ask a clinic admin if you need access."
    />
  );
}
