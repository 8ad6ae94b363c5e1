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
          <SortHeader label="Name" sort="name" width="max(17.25rem, 23vw)" />
          <SortHeader label="Status" sort="status" width="max(5.5rem, 9vw)" />
          <SortHeader label="Plan" sort="plan" width="max(7.75rem, 11.8vw)" />
          <SortHeader
            label="Last log"
            sort="lastLog"
            width="max(10rem, 13.2vw)"
            initialDirection="desc"
          />
          <SortHeader
            label="Unread"
            sort="unread"
            width="max(4.75rem, 7.6vw)"
            initialDirection="desc"
          />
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
