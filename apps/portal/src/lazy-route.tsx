import { onlineManager } from '@tanstack/react-query';
import { lazy, Suspense, type ComponentType, type ReactNode } from 'react';
import type { RouteObject } from 'react-router';

import { OfflineState } from './components/offline-state';

type ComponentImporter = () => Promise<ComponentType>;

async function waitUntilOnline(): Promise<void> {
  if (onlineManager.isOnline()) return;
  await new Promise((resolve) => window.addEventListener('online', resolve, { once: true }));
}

/** Waits for a connection first, because a failed import stays failed until the document reloads. */
function createDeferredPage(importComponent: ComponentImporter): ComponentType {
  const Page = lazy(async () => {
    await waitUntilOnline();
    return { default: await importComponent() };
  });
  return function DeferredPage(): ReactNode {
    return (
      <Suspense fallback={<OfflineState headingLevel={1} />}>
        <Page />
      </Suspense>
    );
  };
}

/** An offline navigation completes at once: a pending one would discard edits made after it. */
export function createLazyRoute(importComponent: ComponentImporter): RouteObject['lazy'] {
  return async () => ({
    Component: onlineManager.isOnline()
      ? await importComponent()
      : createDeferredPage(importComponent),
  });
}
