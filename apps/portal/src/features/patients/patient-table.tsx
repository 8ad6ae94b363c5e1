import type { PatientSummary } from '@sorrel/contracts';
import type { ReactNode } from 'react';

import { DataTable } from '../../components/data-table';
import { PatientRow } from './patient-row';
import { SortHeader } from './sort-header';

interface PatientTableProps {
  patients: readonly PatientSummary[];
  isLoading: boolean;
}

export function PatientTable({ patients, isLoading }: PatientTableProps): ReactNode {
  return (
    <DataTable aria-label="Patients" aria-busy={isLoading}>
      <thead>
        <tr>
          <SortHeader label="Name" sort="name" width="24.6%" />
          <SortHeader label="Status" sort="status" width="9.7%" />
          <SortHeader label="Plan" sort="plan" width="13%" />
          <SortHeader label="Last log" sort="lastLog" width="13.8%" initialDirection="desc" />
          <SortHeader label="Unread" sort="unread" width="8.2%" initialDirection="desc" />
          <SortHeader label="Flags" sort="flags" initialDirection="desc" />
        </tr>
      </thead>
      <tbody>
        {patients.map((patient) => (
          <PatientRow key={patient.id} patient={patient} />
        ))}
      </tbody>
    </DataTable>
  );
}
