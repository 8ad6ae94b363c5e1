import { Button } from '@mantine/core';
import { ApiError } from '@sorrel/client';
import type { ReactNode } from 'react';
import { IoAlertCircle } from 'react-icons/io5';
import { useRouteError } from 'react-router';

import { describeError } from '../api/describe-error';
import { EmptyState } from '../components/empty-state';
import { usePageTitle } from '../components/use-page-title';

const TITLE = 'This page didn’t load';

/** Retry reloads the document, which also replaces chunks that a deployment has removed. */
export function ErrorPage(): ReactNode {
  const error = useRouteError();
  usePageTitle(TITLE);
  return (
    <EmptyState
      icon={IoAlertCircle}
      tone="danger"
      title={TITLE}
      headingLevel={1}
      action={<Button onClick={() => window.location.reload()}>Retry</Button>}
    >
      {error instanceof ApiError
        ? describeError(error).message
        : 'Check your connection and try again. Everything you saved is safe.'}
    </EmptyState>
  );
}
