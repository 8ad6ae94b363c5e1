import { Group, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

import { usePageTitle } from './use-page-title';

interface PageProps {
  title: string;
  description?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, description, actions, children }: PageProps): ReactNode {
  usePageTitle(title);
  return (
    <Stack gap={20} p="var(--page-margin)">
      <Group justify="space-between">
        <Stack gap={0} flex={1} miw={0}>
          <Title>{title}</Title>
          <Text c="dimmed" mih="1lh">
            {description}
          </Text>
        </Stack>
        <Group gap="xs">{actions}</Group>
      </Group>
      {children}
    </Stack>
  );
}
