import { onlineManager } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import type { RouteObject } from 'react-router';

/** Waits for a connection first, because a failed import stays failed until the document reloads. */
export function createLazyRoute(
  importComponent: () => Promise<ComponentType>,
): RouteObject['lazy'] {
  return async () => {
    if (!onlineManager.isOnline()) {
      await new Promise((resolve) => window.addEventListener('online', resolve, { once: true }));
    }
    return { Component: await importComponent() };
  };
}
