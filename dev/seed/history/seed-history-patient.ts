import { LIMITS, type CalendarDate, type PlanItem } from '@sorrel/contracts';
import { getTrailingRange, getWeekStart, listDates } from '@sorrel/domain';

import type { Database, Transaction } from '../../../apps/api/src/database/database';
import { logEntries } from '../../../apps/api/src/modules/log-entries/log-entries.table';
import { incrementChangeSequence } from '../../../apps/api/src/modules/patients/patient-rows';
import { patients } from '../../../apps/api/src/modules/patients/patients.table';
import { CARE_TEAM_IDS, PATIENT_ACCOUNTS, STAFF_ACCOUNTS } from '../content/accounts';
import { PROGRAM_TARGETS } from '../content/program';
import { insertPlanVersion } from '../insert-plan-version';
import { getPastTimestamp, getSeedDate, type SeedTime } from '../seed-time';
import { createDayEntries } from './create-day-entries';
import { insertJournal } from './insert-journal';
import { insertMessages } from './insert-messages';

const patientId = PATIENT_ACCOUNTS.history.id;

const PLAN_VERSIONS = [
  { steps: 6_000, note: 'Welcome, Marisol. Here are your first four weeks.' },
  { steps: 6_500, note: 'The same meals, since you liked them, and 500 more steps a day.' },
  { steps: 7_000, note: 'You reach your step target on most days, so I raised it a little.' },
  { steps: 7_500, note: 'Four more weeks. We’ll review everything at your next visit.' },
];

// A trip, which the journal mentions, leaves a gap in every chart.
const DAY_INDEXES_WITHOUT_ENTRIES = [48, 49, 50, 51];

async function insertPlanVersions(
  transaction: Transaction,
  startDate: CalendarDate,
): Promise<PlanItem[]> {
  const items: PlanItem[] = [];
  for (const [index, { steps, note }] of PLAN_VERSIONS.entries()) {
    const versionItems = await insertPlanVersion(transaction, {
      patientId,
      staffId: STAFF_ACCOUNTS.provider.id,
      startDate,
      version: index + 1,
      targets: { ...PROGRAM_TARGETS, steps, weightGoalKg: 72 },
      note,
    });
    items.push(...versionItems);
  }
  return items;
}

async function insertPlanAndLogs(transaction: Transaction, seedTime: SeedTime): Promise<void> {
  const range = getTrailingRange(getSeedDate(seedTime), LIMITS.historyDayCount);
  const planItems = await insertPlanVersions(transaction, getWeekStart(range.fromDate));

  for (const [dayIndex, date] of listDates(range).entries()) {
    const entries = createDayEntries({ ...seedTime, date, dayIndex }, planItems).filter(
      (entry) => entry.updatedAt <= seedTime.now.toISOString(),
    );
    if (entries.length === 0 || DAY_INDEXES_WITHOUT_ENTRIES.includes(dayIndex)) continue;

    const changeSequence = await incrementChangeSequence(transaction, patientId);
    await transaction.insert(logEntries).values(
      entries.map((entry) => ({
        ...entry,
        patientId,
        changeSequence,
        healthStoreType: entry.source === 'health' ? ('healthkit' as const) : null,
      })),
    );
  }
}

/** Call after `seedClinic`. Returns false, and changes nothing, when the patient already exists. */
export function seedHistoryPatient(database: Database, seedTime: SeedTime): Promise<boolean> {
  return database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .insert(patients)
      .values({
        ...PATIENT_ACCOUNTS.history,
        timeZone: seedTime.timeZone,
        assignedStaffIds: CARE_TEAM_IDS,
        status: 'active',
        disclaimerAcceptedAt: getPastTimestamp(seedTime, LIMITS.historyDayCount, '19:00'),
        birthDate: '1970-09-02',
        heightCm: 163,
      })
      .onConflictDoNothing();
    if (rowCount === 0) return false;

    await insertPlanAndLogs(transaction, seedTime);
    await insertJournal(transaction, seedTime);
    await insertMessages(transaction, seedTime);
    return true;
  });
}
