import { Group, UnstyledButton } from '@mantine/core';
import type { PatientListQuery } from '@sorrel/contracts';
import type { ReactNode } from 'react';
import { IoArrowDown, IoArrowUp } from 'react-icons/io5';

import { usePatientListParams } from './use-patient-list-params';

const DIRECTIONS = {
  asc: { ariaSort: 'ascending', Icon: IoArrowUp, reversed: 'desc' },
  desc: { ariaSort: 'descending', Icon: IoArrowDown, reversed: 'asc' },
} as const;

interface SortHeaderProps {
  label: string;
  sort: PatientListQuery['sort'];
  initialDirection?: PatientListQuery['direction'];
  width?: string;
}

export function SortHeader({
  label,
  sort,
  initialDirection = 'asc',
  width,
}: SortHeaderProps): ReactNode {
  const [params, updateParams] = usePatientListParams();
  const isSorted = params.sort === sort;
  const { ariaSort, Icon, reversed } = DIRECTIONS[params.direction];
  return (
    <th scope="col" aria-sort={isSorted ? ariaSort : undefined} style={{ width }}>
      <UnstyledButton
        fz="inherit"
        c={isSorted ? 'accent' : undefined}
        miw="var(--control-height)"
        h="var(--control-height)"
        bdrs="xs"
        style={{ outlineOffset: -2 }}
        px={6}
        mx={-6}
        onClick={() => updateParams({ sort, direction: isSorted ? reversed : initialDirection })}
      >
        <Group component="span" gap={4} wrap="nowrap">
          {label}
          {isSorted && <Icon size={15} />}
        </Group>
      </UnstyledButton>
    </th>
  );
}
