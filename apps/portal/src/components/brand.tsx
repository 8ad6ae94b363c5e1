import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';

export function Brand(): ReactNode {
  return (
    <Group gap={10} wrap="nowrap" flex="none">
      <img src="/mark.svg" alt="" width={34} height={34} />
      <Text span c="accent" size="xl" fw={700} lts="-0.02em">
        Sorrel
      </Text>
    </Group>
  );
}
