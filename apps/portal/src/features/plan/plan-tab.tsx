import type { ReactNode } from 'react';

import { patientKeys } from '../../api/patients';
import { staffApi } from '../../api/staff-api';
import { useSnapshotQuery } from '../../api/use-snapshot-query';
import { QueryState } from '../../components/query-state';
import { usePatient } from '../patient-detail/use-patient';
import { loadDraft } from './draft/load-draft';
import { PlanEditor } from './plan-editor';

export function PlanTab(): ReactNode {
  const { id } = usePatient();
  const draftQuery = useSnapshotQuery([...patientKeys.all, id, 'draft'], () =>
    loadDraft(staffApi, id),
  );
  return (
    <QueryState query={draftQuery}>
      {(loadedDraft) => <PlanEditor loadedDraft={loadedDraft} />}
    </QueryState>
  );
}
