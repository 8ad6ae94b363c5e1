import type { ReactNode } from 'react';
import { IoCloudOffline } from 'react-icons/io5';

import { EmptyState } from './empty-state';

export function OfflineState({ headingLevel }: { headingLevel?: 1 | 2 }): ReactNode {
  return (
    <EmptyState
      icon={IoCloudOffline}
      tone="neutral"
      title="Waiting for a connection"
      headingLevel={headingLevel}
    >
      This will load as soon as you’re back online.
    </EmptyState>
  );
}
