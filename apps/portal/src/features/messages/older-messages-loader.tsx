import { Button, Stack, Text } from '@mantine/core';
import { useIntersection } from '@mantine/hooks';
import type { ChatHistory } from '@sorrel/client';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

/** Loads the previous page when it scrolls into view. After a failure, its button retries. */
export function OlderMessagesLoader({ history }: { history: ChatHistory }): ReactNode {
  const status = useStore(history.store, (state) => state.olderStatus);
  const { ref, entry } = useIntersection();
  const isInView = entry?.isIntersecting ?? false;

  useEffect(() => {
    if (isInView) void history.loadOlderMessages();
  }, [history, isInView]);

  return (
    <Stack ref={ref} align="center" gap="xs">
      {status === 'failed' && (
        <Text role="alert" size="sm" c="danger">
          Earlier messages didn’t load.
        </Text>
      )}
      <Button
        variant="subtle"
        loading={status === 'loading'}
        onClick={() => void history.loadOlderMessages()}
      >
        Load earlier messages
      </Button>
    </Stack>
  );
}
