import { Stack } from '@mantine/core';
import { hasErrorReason } from '@sorrel/client';
import { idSchema } from '@sorrel/contracts';
import type { ReactNode } from 'react';
import { Outlet, useParams } from 'react-router';

import { usePatientQuery } from '../../api/patients';
import { QueryState } from '../../components/query-state';
import { NotFoundPage } from '../../layout/not-found-page';
import { InvitationNotice } from './invitation-notice';
import { PatientHeader } from './patient-header';

function PatientDetail({ patientId }: { patientId: string }): ReactNode {
  const patientQuery = usePatientQuery(patientId);
  if (hasErrorReason(patientQuery.error, 'not_found')) {
    return (
      <NotFoundPage
        title="Patient not found"
        message="You may not be on her care team. A clinic admin can add you."
      />
    );
  }
  return (
    <QueryState query={patientQuery} headingLevel={1}>
      {(patient) => (
        <>
          <PatientHeader patient={patient} />
          <Stack flex={1} gap="sm" p="var(--page-margin)" pt={14}>
            <InvitationNotice patient={patient} />
            <Outlet context={patient} />
          </Stack>
        </>
      )}
    </QueryState>
  );
}

export function PatientLayout(): ReactNode {
  const { data: patientId } = idSchema.safeParse(useParams().patientId);
  if (!patientId) return <NotFoundPage />;
  // The key prevents one patient's unsaved input from appearing in another patient's tab.
  return <PatientDetail key={patientId} patientId={patientId} />;
}
