import { Button, Group, Text } from '@mantine/core';
import type { PatientPage } from '@sorrel/contracts';
import { formatNumber } from '@sorrel/domain';
import type { ReactNode } from 'react';

import { FilterSelect } from '../../components/filter-select';
import { useIsAdmin } from '../session/use-session';
import { StaffFilter } from '../staff/staff-filter';
import { PatientSearch } from './patient-search';
import { PATIENT_STATUSES, STATUS_LABELS } from './patient-statuses';
import { usePatientListParams } from './use-patient-list-params';

const QUICK_FILTERS = [
  { filter: 'all', label: 'All' },
  { filter: 'flagged', label: 'Flagged' },
  { filter: 'unread', label: 'Unread' },
] as const;

const STATUS_OPTIONS = PATIENT_STATUSES.map((value) => ({ value, label: STATUS_LABELS[value] }));
const UNSELECTED_STYLE = { variant: 'light', color: 'neutral', c: 'var(--color-text-primary)' };

export function PatientFilters({ counts }: { counts?: PatientPage['counts'] }): ReactNode {
  const isAdmin = useIsAdmin();
  const [params, updateParams] = usePatientListParams();
  return (
    <Group mb="sm" gap="12px 16px">
      <PatientSearch />
      <Group gap="xs" mr="auto">
        {QUICK_FILTERS.map(({ filter, label }) => (
          <Button
            key={filter}
            aria-pressed={filter === params.filter}
            onClick={() => updateParams({ filter })}
            {...(filter !== params.filter && UNSELECTED_STYLE)}
          >
            {label}
            {counts && (
              <Text span inherit fw={400} ml={6}>
                {formatNumber(counts[filter])}
              </Text>
            )}
          </Button>
        ))}
      </Group>
      <Group gap="xs">
        <FilterSelect
          label="Status"
          emptyLabel="Any"
          options={STATUS_OPTIONS}
          value={params.status}
          onChange={(status) => updateParams({ status })}
        />
        {isAdmin && (
          <StaffFilter
            label="Care team"
            staffId={params.staffId}
            onChange={(staffId) => updateParams({ staffId })}
          />
        )}
      </Group>
    </Group>
  );
}
