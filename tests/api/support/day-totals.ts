export async function getDayTotals(staff, patientId, date) {
  const { items } = await staff.api.listDayTotals(patientId, { fromDate: date, toDate: date });
  return items[0];
}
