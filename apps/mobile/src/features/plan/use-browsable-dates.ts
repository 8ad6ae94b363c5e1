import type { DateRange } from '@sorrel/contracts';
import { getHistoryStart, getLaterDate, getWeekRange } from '@sorrel/domain';

import { useCurrentDate, usePlan } from '../../store';

/** From the start of the cached history to the end of the plan's last week, or of this week. */
export function useBrowsableDates(): DateRange {
  const currentDate = useCurrentDate();
  const lastDate = getLaterDate(currentDate, usePlan()?.endDate ?? currentDate);
  return { fromDate: getHistoryStart(currentDate), toDate: getWeekRange(lastDate).toDate };
}
