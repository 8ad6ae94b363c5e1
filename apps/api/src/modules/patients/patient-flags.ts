import type { PatientFlag, Timestamp } from '@sorrel/contracts';
import { and, desc, eq, lte, not, sql, type SQL } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';

import { isPatientAuthored, logEntries } from '../log-entries/log-entries.table';
import { staffMembers } from '../staff/staff.table';
import { invitations, patients } from './patients.table';

const NO_LOGS_DAY_COUNT = 3;
const PLAN_ENDING_DAY_COUNT = 7;

/** A lateral subquery that reads one index entry per patient. */
export const lastLog = new QueryBuilder({ casing: 'snake_case' })
  .select({
    at: logEntries.at,
    localDate: logEntries.localDate,
    utcOffsetMinutes: logEntries.utcOffsetMinutes,
  })
  .from(logEntries)
  .where(and(eq(logEntries.patientId, patients.id), isPatientAuthored))
  .orderBy(desc(logEntries.localDate), desc(logEntries.at))
  .limit(1)
  .as('last_log');

function createInvitationCondition(condition: SQL | undefined): SQL {
  return sql`${patients.status} = 'invited'
    and ${patients.id} in (select ${invitations.patientId} from ${invitations} where ${condition})`;
}

/** The array of a patient's flags, for a query that joins `patients` with `lastLog`. */
export function createFlagsExpression(currentDate: SQL, now: Timestamp): SQL<PatientFlag[]> {
  // A patient who has never logged is counted from the day on which she joined.
  const lastActiveDate = sql`coalesce(${lastLog.localDate}, ${patients.disclaimerAcceptedAt}::date)`;
  const activeStaffIds = sql`array(select ${staffMembers.id} from ${staffMembers} where ${staffMembers.active})`;
  const hasDeliveryFailed = eq(invitations.deliveryStatus, 'failed');
  const conditions: Record<PatientFlag, SQL> = {
    invitation_failed: createInvitationCondition(hasDeliveryFailed),
    invitation_expired: createInvitationCondition(
      and(not(hasDeliveryFailed), lte(invitations.expiresAt, now)),
    ),
    no_logs: sql`${currentDate} - ${lastActiveDate} >= ${NO_LOGS_DAY_COUNT}`,
    no_plan: sql`${patients.planEndDate} is null`,
    plan_ending: sql`${patients.planEndDate} - ${currentDate} <= ${PLAN_ENDING_DAY_COUNT}`,
    unpublished_draft: sql`${patients.hasPlanDraft}`,
    unassigned: sql`not ${patients.assignedStaffIds} && ${activeStaffIds}`,
  };
  const flags = Object.entries(conditions).map(
    ([flag, condition]) => sql`case when ${condition} then ${flag} end`,
  );
  return sql`case when ${patients.status} = 'inactive' then '{}'
    else array_remove(array[${sql.join(flags, sql`, `)}], null) end`;
}
