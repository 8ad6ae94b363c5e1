import { expect, it } from 'vitest';

import { describePatient } from './describe-patient';

it.each([
  ['2027-01-12', 53],
  ['2027-01-13', 54],
])('gives the age on %s as %i for a birthday on January 13', (currentDate, expectedAge) => {
  const patient = { birthDate: '1973-01-13', currentDate, careTeam: [{ name: 'Priya Nair' }] };

  expect(describePatient(patient)).toBe(`Age ${expectedAge} · Care team: Priya Nair`);
});

it('says when no staff are assigned', () => {
  expect(describePatient({ birthDate: null, careTeam: [] })).toBe('No assigned staff');
});
