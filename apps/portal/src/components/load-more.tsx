import { Button, Center } from '@mantine/core';
import type { ReactNode } from 'react';

interface LoadMoreProps {
  query: {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage: () => Promise<unknown>;
  };
  label?: string;
}

export function LoadMore({ query, label = 'Load more' }: LoadMoreProps): ReactNode {
  if (!query.hasNextPage) return null;
  return (
    <Center py="md">
      <Button
        variant="default"
        loading={query.isFetchingNextPage}
        onClick={() => void query.fetchNextPage()}
      >
        {label}
      </Button>
    </Center>
  );
}
