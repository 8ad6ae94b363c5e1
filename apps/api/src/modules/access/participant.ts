import type { ConversationSide } from '@sorrel/contracts';

import type { PatientPrincipal, StaffPrincipal } from '../sessions/principals';

/** An authenticated account on either side of a conversation. */
export type Participant = Pick<PatientPrincipal, 'patient'> | Pick<StaffPrincipal, 'staff'>;

export function getSide(participant: Participant): ConversationSide {
  return 'staff' in participant ? 'staff' : 'patient';
}

export function getAccountId(participant: Participant): string {
  return 'staff' in participant ? participant.staff.id : participant.patient.id;
}
