import type { CalendarDate } from '@sorrel/contracts';
import { formatDateWithOptionalYear } from '@sorrel/domain';

import { i18n } from './i18n';

/** "Today", a date in `style`, or a date with its year when that is not the current one. */
export function formatRelativeDate(
  date: CalendarDate,
  currentDate: CalendarDate,
  style: 'short' | 'monthDay',
): string {
  if (date === currentDate) return i18n.t('common.today');
  return formatDateWithOptionalYear(date, currentDate, style);
}
