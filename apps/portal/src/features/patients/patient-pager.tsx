import { Button, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoChevronBack, IoChevronForward } from 'react-icons/io5';

import { usePatientListParams } from './use-patient-list-params';

interface PatientPagerProps {
  nextCursor: string | null;
  /** While true, `nextCursor` still belongs to the page that is being replaced. */
  isLoading: boolean;
}

export function PatientPager({ nextCursor, isLoading }: PatientPagerProps): ReactNode {
  const [{ cursors }, updateParams] = usePatientListParams();
  if (cursors.length === 0 && nextCursor === null) return null;

  function openPage(pageCursors: string[]): void {
    window.scrollTo({ top: 0 });
    updateParams({ cursors: pageCursors });
  }

  return (
    <Group
      component="nav"
      aria-label="Pages"
      justify="space-between"
      py="md"
      style={{ borderTop: 'var(--divider)' }}
    >
      <Button
        variant="default"
        leftSection={<IoChevronBack />}
        disabled={cursors.length === 0}
        onClick={() => openPage(cursors.slice(0, -1))}
      >
        Previous
      </Button>
      <Text c="dimmed" aria-live="polite">
        Page {cursors.length + 1}
      </Text>
      <Button
        variant="default"
        rightSection={<IoChevronForward />}
        disabled={nextCursor === null || isLoading}
        onClick={() => {
          if (nextCursor) openPage([...cursors, nextCursor]);
        }}
      >
        Next
      </Button>
    </Group>
  );
}
