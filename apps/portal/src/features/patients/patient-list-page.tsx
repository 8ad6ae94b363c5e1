import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { PatientPage } from '@sorrel/contracts';
import { formatNumber } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoPersonAddOutline } from 'react-icons/io5';

import { usePatientListQuery } from '../../api/patients';
import { Card } from '../../components/card';
import { Page } from '../../components/page';
import { QueryState } from '../../components/query-state';
import { EmptyPatientList } from './empty-patient-list';
import { InvitePatientDialog } from './invite-patient-dialog';
import { PatientFilters } from './patient-filters';
import { PatientPager } from './patient-pager';
import { PATIENT_STATUSES } from './patient-statuses';
import { PatientTable } from './patient-table';
import { usePatientListParams } from './use-patient-list-params';

function formatStatusCounts(counts: PatientPage['counts']): string {
  return PATIENT_STATUSES.map((status) => `${formatNumber(counts[status])} ${status}`).join(' · ');
}

export function PatientListPage(): ReactNode {
  const [{ cursors, ...query }] = usePatientListParams();
  const listQuery = usePatientListQuery({ ...query, cursor: cursors.at(-1) });
  const [isInviteOpen, inviteDialog] = useDisclosure();
  const counts = listQuery.data?.counts;

  return (
    <Page
      title="Patients"
      description={counts && formatStatusCounts(counts)}
      actions={
        <Button leftSection={<IoPersonAddOutline />} onClick={inviteDialog.open}>
          Invite patient
        </Button>
      }
    >
      <Card pt={20} pb={4}>
        <PatientFilters counts={counts} />
        <QueryState query={listQuery}>
          {({ items, nextCursor }) => (
            <>
              {items.length > 0 ? (
                <PatientTable patients={items} isLoading={listQuery.isPlaceholderData} />
              ) : (
                <EmptyPatientList isLoading={listQuery.isPlaceholderData} />
              )}
              <PatientPager nextCursor={nextCursor} isLoading={listQuery.isPlaceholderData} />
            </>
          )}
        </QueryState>
      </Card>
      {isInviteOpen && <InvitePatientDialog onClose={inviteDialog.close} />}
    </Page>
  );
}
