import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoPeople, IoSearch } from 'react-icons/io5';
import { Link } from 'react-router';

import { EmptyState } from '../../components/empty-state';
import { LoadingState } from '../../components/loading-state';
import { useIsAdmin } from '../session/use-session';
import { usePatientListParams } from './use-patient-list-params';

export function EmptyPatientList({ isLoading }: { isLoading: boolean }): ReactNode {
  const isAdmin = useIsAdmin();
  const [{ search, filter, status, staffId, cursors }] = usePatientListParams();
  const isFiltered = filter !== 'all' || [search, status, staffId, ...cursors].some(Boolean);

  if (isLoading) return <LoadingState />;
  if (isFiltered) {
    return (
      <EmptyState
        icon={IoSearch}
        tone="neutral"
        title="No matching patients"
        action={
          <Button component={Link} to="/patients" variant="default">
            Clear filters
          </Button>
        }
      >
        Check the spelling, or try fewer filters.
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={IoPeople} title="No patients yet">
      {isAdmin
        ? 'Invite your first patient. She’ll get an email with a code for the Sorrel app.'
        : 'Invite a patient, or ask a clinic admin to add you to a care team.'}
    </EmptyState>
  );
}
