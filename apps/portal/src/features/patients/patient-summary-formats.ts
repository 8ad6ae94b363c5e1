import type { CalendarDate, EntryTime, PatientFlag, PatientSummary } from '@sorrel/contracts';
import {
  countDaysBetween,
  formatDate,
  formatDateWithOptionalYear,
  formatEntryTime,
  getTimestampDate,
} from '@sorrel/domain';

export function formatLastLog(lastLog: EntryTime, currentDate: CalendarDate): string {
  const dayCount = countDaysBetween(lastLog.localDate, currentDate);
  if (dayCount === 0) return `Today, ${formatEntryTime(lastLog)}`;
  if (dayCount === 1) return `Yesterday, ${formatEntryTime(lastLog)}`;
  return formatDateWithOptionalYear(lastLog.localDate, currentDate, 'monthDay');
}

export function formatPlanDetail(
  { planEndDate, currentDate, invitation }: PatientSummary,
  clinicTimeZone: string,
): string | null {
  if (planEndDate) {
    return `${planEndDate < currentDate ? 'Ended' : 'Through'} ${formatDate(planEndDate, 'monthDay')}`;
  }
  if (!invitation) return null;
  const invitationDate = getTimestampDate(invitation.createdAt, clinicTimeZone);
  return `Invited ${formatDate(invitationDate, 'monthDay')}`;
}

function formatPlanEnding({ planEndDate, currentDate }: PatientSummary): string {
  if (!planEndDate || planEndDate < currentDate) return 'Plan has ended';
  const dayCount = countDaysBetween(currentDate, planEndDate);
  if (dayCount === 0) return 'Plan ends today';
  return dayCount === 1 ? 'Plan ends tomorrow' : `Plan ends in ${dayCount} days`;
}

export function formatFlag(flag: PatientFlag, patient: PatientSummary): string {
  switch (flag) {
    case 'invitation_failed':
      return 'Invitation not sent';
    case 'invitation_expired':
      return 'Invitation expired';
    case 'no_logs':
      return patient.lastLog
        ? `No logs ${countDaysBetween(patient.lastLog.localDate, patient.currentDate)} days`
        : 'No logs 3 days';
    case 'no_plan':
      return 'No plan yet';
    case 'plan_ending':
      return formatPlanEnding(patient);
    case 'unpublished_draft':
      return 'Unpublished draft';
    case 'unassigned':
      return 'No assigned staff';
  }
}
