import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCompass } from 'react-icons/io5';
import { Link } from 'react-router';

import { EmptyState } from '../components/empty-state';
import { usePageTitle } from '../components/use-page-title';

interface NotFoundPageProps {
  title?: string;
  message?: string;
}

export function NotFoundPage({
  title = 'Page not found',
  message = 'The link may be incomplete or out of date.',
}: NotFoundPageProps): ReactNode {
  usePageTitle(title);
  return (
    <EmptyState
      icon={IoCompass}
      title={title}
      headingLevel={1}
      action={
        <Button component={Link} to="/patients">
          Go to patients
        </Button>
      }
    >
      {message}
    </EmptyState>
  );
}
