import { LIMITS, type CalendarDate } from '@sorrel/contracts';
import { addDays, countDaysBetween, DAYS_PER_WEEK } from '@sorrel/domain';

import type { CalendarLabels } from '../plan-editor/editor-context';

/** The grid works with dates, so a template is edited as a plan that starts on this Monday. */
export const TEMPLATE_START_DATE: CalendarDate = '2001-01-01';
export const TEMPLATE_END_DATE = addDays(TEMPLATE_START_DATE, LIMITS.templateDayCount - 1);

function formatDay(date: CalendarDate): string {
  return `Day ${countDaysBetween(TEMPLATE_START_DATE, date) + 1}`;
}

export const TEMPLATE_LABELS: CalendarLabels = {
  formatDay,
  formatShortDay: formatDay,
  formatWeek: (weekStart) =>
    `Week ${countDaysBetween(TEMPLATE_START_DATE, weekStart) / DAYS_PER_WEEK + 1}`,
};
