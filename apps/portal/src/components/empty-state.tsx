import { Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';

import type { Tone } from '../theme/tones';
import { IconTile } from './icon-tile';

interface EmptyStateProps {
  icon: IconType;
  tone?: Tone;
  title: string;
  /** 1 when the state is the whole page. */
  headingLevel?: 1 | 2 | 3;
  action?: ReactNode;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  headingLevel = 2,
  action,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <Stack
      align="center"
      justify="center"
      flex={1}
      px="md"
      py={56}
      ta="center"
      style={{ textWrap: 'balance' }}
    >
      <IconTile icon={icon} tone={tone} size={60} />
      <Stack gap={4} maw="min(26rem, 100%)">
        <Title order={headingLevel} size="h3">
          {title}
        </Title>
        {children && <Text c="dimmed">{children}</Text>}
      </Stack>
      {action}
    </Stack>
  );
}
