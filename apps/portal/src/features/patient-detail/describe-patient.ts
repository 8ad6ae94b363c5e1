import type { CalendarDate, Patient } from '@sorrel/contracts';

function calculateAge(birthDate: CalendarDate, currentDate: CalendarDate): number {
  const yearCount = Number(currentDate.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const isBeforeBirthday = currentDate.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearCount - 1 : yearCount;
}

export function describePatient({ birthDate, currentDate, careTeam }: Patient): string {
  const staffNames = careTeam.map((staff) => staff.name).join(', ');
  const careTeamText = staffNames ? `Care team: ${staffNames}` : 'No assigned staff';
  return birthDate ? `Age ${calculateAge(birthDate, currentDate)} · ${careTeamText}` : careTeamText;
}
