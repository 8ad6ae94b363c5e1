import {
  LIMITS,
  type CalendarDate,
  type LogEntryInput,
  type LogType,
  type PlanItemKind,
} from '@sorrel/contracts';
import { getDateAtOffset, isFutureTime } from '@sorrel/domain';

import { assertDeviceTime } from '../../common/device-times';
import { createFieldException } from '../../common/validation';

const LOG_TYPE_BY_ITEM_KIND: Partial<Record<PlanItemKind, LogType>> = {
  meal: 'food',
  exercise: 'activity',
};

export function assertEntrySource(
  entryId: string,
  { source, type, planItemId }: LogEntryInput,
): void {
  if (source === 'health' || type === 'active_energy') {
    throw createFieldException(
      'source',
      'read_only',
      'health data is written only by a health import',
    );
  }
  if (planItemId !== (source === 'plan' ? entryId : null)) {
    throw createFieldException(
      'planItemId',
      'invalid_value',
      "must equal the entry's id when source is plan, and be null otherwise",
    );
  }
}

export function assertEntryTimes(entry: LogEntryInput, now: Date): void {
  assertDeviceTime('updatedAt', entry.updatedAt, now);
  if (isFutureTime(entry.at, now)) {
    throw createFieldException('at', 'future_time', 'is more than 5 minutes in the future');
  }
  const latestInstant = new Date(now.getTime() + LIMITS.futureToleranceMs);
  if (entry.localDate > getDateAtOffset(latestInstant, entry.utcOffsetMinutes)) {
    throw createFieldException(
      'localDate',
      'future_time',
      'is after the current date at utcOffsetMinutes',
    );
  }
}

/** `publishedItems` are the occurrences of the entry's item in the patient's published versions. */
export function assertEntryMatchesPlan(
  entry: LogEntryInput,
  publishedItems: { kind: PlanItemKind; date: CalendarDate }[],
): void {
  const items = publishedItems.filter((item) => LOG_TYPE_BY_ITEM_KIND[item.kind] === entry.type);
  if (items.length === 0) {
    throw createFieldException(
      'planItemId',
      'unknown_item',
      `is not a published item that can be logged as ${entry.type}`,
    );
  }
  if (!items.some((item) => item.date === entry.localDate)) {
    throw createFieldException('localDate', 'plan_date_mismatch', "must be the plan item's date");
  }
}
