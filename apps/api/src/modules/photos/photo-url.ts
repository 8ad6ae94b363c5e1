import type { ConversationSide } from '@sorrel/contracts';

/** Patients and staff authenticate differently, so each side has its own route to a photo. */
export function getPhotoUrl(side: ConversationSide, patientId: string, photoId: string): string {
  const routePrefix = side === 'patient' ? '/v1/me' : `/v1/patients/${patientId}`;
  return `${routePrefix}/photos/${photoId}`;
}
