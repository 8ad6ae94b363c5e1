import type { Invitation } from '@sorrel/contracts';

export function getInvitationState(invitation: Invitation): 'sent' | 'failed' | 'expired' {
  if (invitation.deliveryStatus === 'failed') return 'failed';
  return Date.parse(invitation.expiresAt) <= Date.now() ? 'expired' : 'sent';
}
