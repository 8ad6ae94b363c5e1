import type { CalendarDate } from '@sorrel/contracts';
import {
  addDays,
  DAYS_PER_WEEK,
  formatDate,
  formatDateRangeWithYear,
  getEarlierDate,
  getTargetsForDate,
  getWeekRange,
  replacePlanItemsFrom,
} from '@sorrel/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useDeliveredPlanQuery } from '../../api/plans';
import { usePatient } from '../patient-detail/use-patient';
import type { CalendarLabels, Editor } from '../plan-editor/editor-context';
import { getLastVisibleDate } from '../plan-editor/editor-weeks';
import { useEditorView } from '../plan-editor/use-editor-view';
import type { DraftSession } from './draft/draft-session';
import { getPlanContent } from './draft/draft-state';
import { getPlanChanges, type PlanChanges } from './plan-changes';

const PLAN_LABELS: CalendarLabels = {
  formatShortDay: (date) => `${formatDate(date, 'weekday')} ${formatDate(date, 'day')}`,
  formatDay: (date) => formatDate(date, 'medium'),
  formatWeek: (weekStart) => formatDateRangeWithYear(getWeekRange(weekStart)),
};

interface PlanEditorModel {
  editor: Editor;
  changes: PlanChanges;
  deliveredQuery: ReturnType<typeof useDeliveredPlanQuery>;
}

/** Joins the draft with the visible week's past days, which come from the published versions. */
export function usePlanEditor(session: DraftSession): PlanEditorModel {
  const patient = usePatient();
  const { serverDraft, published, history } = useStore(session.store);
  const { currentDate, effectiveFrom } = serverDraft;
  const content = history.present;
  const view = useEditorView(currentDate);

  const week = getWeekRange(view.selection.date);
  const deliveredQuery = useDeliveredPlanQuery(patient.id, {
    fromDate: week.fromDate,
    toDate: getEarlierDate(week.toDate, effectiveFrom),
  });
  const {
    items: deliveredItems = [],
    logEntries = [],
    targetPeriods = [],
  } = deliveredQuery.data ?? {};

  const changes = useMemo(
    () =>
      getPlanChanges(
        published && getPlanContent(published, effectiveFrom),
        getPlanContent(content, effectiveFrom),
      ),
    [published, content, effectiveFrom],
  );
  const isDateEditable = (date: CalendarDate): boolean => date >= effectiveFrom;

  const editor: Editor = {
    ...view,
    items: replacePlanItemsFrom(deliveredItems, content.items, effectiveFrom),
    // Whatever an edit does to past days is dropped here.
    setItems: (items) =>
      session.editContent({ items: replacePlanItemsFrom(content.items, items, effectiveFrom) }),
    isDateEditable,
    dateRange: {
      // Earlier versions may have days before the current start date, so paging back never ends.
      fromDate: [
        content.startDate,
        currentDate,
        addDays(week.fromDate, published ? -DAYS_PER_WEEK : 0),
      ].reduce(getEarlierDate),
      toDate: getLastVisibleDate(content.items, [
        content.startDate,
        currentDate,
        view.selection.date,
      ]),
    },
    labels: PLAN_LABELS,
    plan: {
      currentDate,
      patientAllergens: patient.allergens,
      // In a first version every item is new, so no item is marked as changed.
      changes: published ? changes.itemChanges : [],
      logEntries,
      getTargets: (date) =>
        isDateEditable(date) ? content.targets : getTargetsForDate(targetPeriods, date),
    },
  };
  return { editor, changes, deliveredQuery };
}
