import { expect, it } from 'vitest';

import { formatFlag, formatLastLog, formatPlanDetail } from './patient-summary-formats';

const currentDate = '2027-01-13';

it.each([
  ['2027-01-13', 'Today, 7:40 AM'],
  ['2027-01-12', 'Yesterday, 7:40 AM'],
  ['2027-01-10', 'Jan 10'],
  ['2026-11-20', 'Nov 20, 2026'],
])('formats a last log on %s as "%s"', (localDate, expectedText) => {
  const lastLog = { localDate, at: `${localDate}T12:40:00.000Z`, utcOffsetMinutes: -300 };

  expect(formatLastLog(lastLog, currentDate)).toBe(expectedText);
});

it.each([
  ['2027-01-17', 'Plan ends in 4 days'],
  ['2027-01-14', 'Plan ends tomorrow'],
  ['2027-01-13', 'Plan ends today'],
  ['2027-01-12', 'Plan has ended'],
])('flags a plan whose last date is %s as "%s"', (planEndDate, expectedText) => {
  expect(formatFlag('plan_ending', { planEndDate, currentDate })).toBe(expectedText);
});

it.each([
  ['no_plan', 'No plan yet'],
  ['unpublished_draft', 'Unpublished draft'],
  ['unassigned', 'No assigned staff'],
])('labels the %s flag "%s"', (flag, expectedText) => {
  expect(formatFlag(flag, { currentDate })).toBe(expectedText);
});

it('counts the days since the last log in its flag', () => {
  const patient = { lastLog: { localDate: '2027-01-08' }, currentDate };

  expect(formatFlag('no_logs', patient)).toBe('No logs 5 days');
});

it.each([
  ['2027-01-13', 'Through Jan 13'],
  ['2027-01-12', 'Ended Jan 12'],
])('describes a plan whose last date is %s as "%s"', (planEndDate, expectedText) => {
  expect(formatPlanDetail({ planEndDate, currentDate }, 'America/New_York')).toBe(expectedText);
});

it("dates an invitation in the clinic's time zone", () => {
  const patient = { planEndDate: null, invitation: { createdAt: '2027-01-13T02:00:00.000Z' } };

  expect(formatPlanDetail(patient, 'America/New_York')).toBe('Invited Jan 12');
});
