import { Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { Avatar } from './avatar';

interface PersonSummaryProps {
  person: { name: string; email: string };
  isInactive?: boolean;
  /** Replaces the plain name, for example with a link. */
  children?: ReactNode;
}

export function PersonSummary({
  person,
  isInactive,
  children = person.name,
}: PersonSummaryProps): ReactNode {
  return (
    <Group gap="sm" wrap="nowrap">
      <Avatar name={person.name} tone={isInactive ? 'neutral' : undefined} />
      <Stack gap={0} miw={0}>
        <Text size="lg" fw={600}>
          {children}
        </Text>
        <Text size="sm" c="dimmed" truncate>
          {person.email}
        </Text>
      </Stack>
    </Group>
  );
}
