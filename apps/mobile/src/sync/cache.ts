import {
  calendarDateSchema,
  planUpdateSchema,
  profileSchema,
  targetsSchema,
  type JournalEntry,
  type LogEntry,
  type PlanItem,
  type Profile,
} from '@sorrel/contracts';
import type { PlanItemChange } from '@sorrel/domain';
import * as z from 'zod';

const planSummarySchema = planUpdateSchema.omit({ items: true, fromDate: true }).extend({
  /** False until she opens or dismisses "Your plan was updated". */
  isSeen: z.boolean(),
  /** The targets of the version that `planChanges` compares with. Null for the first plan. */
  previousTargets: targetsSchema.nullable(),
});
export type PlanSummary = z.infer<typeof planSummarySchema>;

export const cacheMetadataSchema = z.object({
  /** Null until the first page of changes has been applied. */
  cursor: z.string().nullable(),
  /** Log entries and plan items before this date have been pruned. */
  historyStart: calendarDateSchema.nullable(),
  profile: profileSchema,
  plan: planSummarySchema.nullable(),
});

/** The device's copy of what the server has confirmed. */
export interface Cache extends z.infer<typeof cacheMetadataSchema> {
  planItems: readonly PlanItem[];
  /** The difference between the version that she saw before and `planItems`. */
  planChanges: readonly PlanItemChange[];
  /** Includes deleted entries: marking a meal again must be stamped later than its deletion. */
  logEntries: readonly LogEntry[];
  journalEntries: readonly JournalEntry[];
}

export function createEmptyCache(profile: Profile): Cache {
  return {
    cursor: null,
    historyStart: null,
    profile,
    plan: null,
    planItems: [],
    planChanges: [],
    logEntries: [],
    journalEntries: [],
  };
}
