import { Box, Button } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IoAlertCircle } from 'react-icons/io5';

import { describeError } from '../api/describe-error';
import { Callout } from './callout';
import { EmptyState } from './empty-state';
import { LoadingState } from './loading-state';
import { OfflineState } from './offline-state';

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & {
    data: Data | undefined;
    isPlaceholderData?: boolean;
    refetch: () => Promise<unknown>;
  };
  /** 1 when the query's state is the whole page. */
  headingLevel?: 1 | 2;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, offline and error states. A failed refetch keeps the data mounted. */
export function QueryState<Data>({
  query,
  headingLevel,
  children,
}: QueryStateProps<Data>): ReactNode {
  const retryButton = (
    <Button variant="default" loading={query.isFetching} onClick={() => void query.refetch()}>
      Retry
    </Button>
  );

  // Placeholder data belongs to the previous filters, so it must not stay on screen while offline.
  if (query.data !== undefined && !(query.isPlaceholderData && query.isPaused)) {
    return (
      <>
        {query.error && (
          <Box my="xs">
            <Callout tone="warning" action={retryButton}>
              This may be out of date. {describeError(query.error).message}
            </Callout>
          </Box>
        )}
        {children(query.data)}
      </>
    );
  }
  if (query.isPaused) return <OfflineState headingLevel={headingLevel} />;
  if (query.error) {
    return (
      <div role="alert">
        <EmptyState
          icon={IoAlertCircle}
          tone="danger"
          title="This didn’t load"
          headingLevel={headingLevel}
          action={retryButton}
        >
          {describeError(query.error).message}
        </EmptyState>
      </div>
    );
  }
  return <LoadingState />;
}
