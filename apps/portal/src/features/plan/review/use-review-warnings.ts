import { getReviewWarnings, type ReviewWarnings } from '@sorrel/domain';
import { useMemo } from 'react';

import { useDeliveredPlanQuery } from '../../../api/plans';
import { usePatient } from '../../patient-detail/use-patient';
import { getPlanContent, type DraftState } from '../draft/draft-state';

export function useReviewWarnings({ history, published, serverDraft }: DraftState): ReviewWarnings {
  const { id: patientId, allergens } = usePatient();
  const { fromDate, effectiveFrom } = serverDraft;
  // A future meal cannot be logged, so only the draft's first day can have log entries.
  const logEntries = useDeliveredPlanQuery(patientId, {
    fromDate: effectiveFrom,
    toDate: effectiveFrom,
  }).data?.logEntries;
  return useMemo(
    () =>
      getReviewWarnings({
        draft: getPlanContent(history.present, fromDate),
        publishedItems: published ? getPlanContent(published, fromDate).items : [],
        effectiveFrom,
        patientAllergens: allergens,
        loggedItemIds: new Set(logEntries?.map((entry) => entry.id)),
      }),
    [history.present, published, fromDate, effectiveFrom, allergens, logEntries],
  );
}
