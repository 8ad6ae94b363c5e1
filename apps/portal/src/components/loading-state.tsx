import { Center, Loader } from '@mantine/core';
import type { ReactNode } from 'react';

export function LoadingState(): ReactNode {
  return (
    <Center role="status" aria-label="Loading" flex={1} py={96}>
      <Loader />
    </Center>
  );
}
