import { describe, expect, it } from 'vitest';

import { createMessageRows } from './message-rows';

const PATIENT = { senderId: 'patient', senderRole: 'patient' };
const COACH = { senderId: 'coach', senderRole: 'coach' };
const PROVIDER = { senderId: 'provider', senderRole: 'provider' };

function createRows(messages, ownSide = 'patient') {
  return createMessageRows(messages, { ownSide, timeZone: 'America/Los_Angeles' });
}

describe('createMessageRows', () => {
  it("starts a day at the viewer's midnight, not at UTC midnight", () => {
    const rows = createRows([
      { ...COACH, sentAt: '2027-01-15T23:00:00Z' },
      { ...COACH, sentAt: '2027-01-16T07:59:00Z' },
      { ...COACH, sentAt: '2027-01-16T08:00:00Z' },
    ]);

    expect(rows.map((row) => row.isFirstOfDay)).toEqual([true, false, true]);
  });

  it('ends a group after a pause of five minutes', () => {
    const rows = createRows([
      { ...COACH, sentAt: '2027-01-15T18:00:00Z' },
      { ...COACH, sentAt: '2027-01-15T18:04:00Z' },
      { ...COACH, sentAt: '2027-01-15T18:09:00Z' },
    ]);

    expect(rows.map((row) => row.isLastOfGroup)).toEqual([false, true, true]);
  });

  it('starts a group when another staff member writes', () => {
    const rows = createRows([
      { ...COACH, sentAt: '2027-01-15T18:00:00Z' },
      { ...PROVIDER, sentAt: '2027-01-15T18:01:00Z' },
    ]);

    expect(rows.map((row) => row.isFirstOfGroup)).toEqual([true, true]);
  });

  it("puts the receipt on the viewing side's latest message", () => {
    const senders = [COACH, PROVIDER, PATIENT];
    const messages = senders.map((sender) => ({ ...sender, sentAt: '2027-01-15T18:00:00Z' }));

    expect(createRows(messages, 'staff').map((row) => row.hasReceipt)).toEqual([
      false,
      true,
      false,
    ]);
  });
});
