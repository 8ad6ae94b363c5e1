import { Notifications } from '@mantine/notifications';
import type { ReactNode } from 'react';
import { Outlet, ScrollRestoration, useNavigation } from 'react-router';

import { useLiveUpdates } from '../api/use-live-updates';
import { IdleSignOut } from '../features/session/idle-sign-out';
import { AppHeader } from './app-header';
import classes from './app-layout.module.css';
import { OfflineBanner } from './offline-banner';
import { useUnsentTextGuard } from './use-unsent-text-guard';

/** The frame of every signed-in page. */
export function AppLayout(): ReactNode {
  const isNavigating = useNavigation().state !== 'idle';
  useLiveUpdates();
  useUnsentTextGuard();
  return (
    <div className={classes.layout}>
      <a href="#main" className={classes.skipLink}>
        Skip to content
      </a>
      {isNavigating && <div className={classes.progressBar} />}
      <AppHeader />
      <OfflineBanner />
      <main id="main" className={classes.main}>
        <Outlet />
      </main>
      <Notifications position="bottom-center" />
      <IdleSignOut />
      <ScrollRestoration getKey={(location) => location.pathname} />
    </div>
  );
}
