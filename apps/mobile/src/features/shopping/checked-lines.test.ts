import { CHECKED_LINES_BY_WEEK } from './checked-lines';

test('check marks stored as bare keys stay checked', () => {
  const linesByWeek = CHECKED_LINES_BY_WEEK.schema.parse({ '2027-01-04': ['egg', 'onion'] });

  expect(linesByWeek).toEqual({ '2027-01-04': [{ key: 'egg' }, { key: 'onion' }] });
});
