import { Button } from '@mantine/core';
import type { Invitation, Patient } from '@sorrel/contracts';
import { formatDateTime } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoMail, IoTime } from 'react-icons/io5';

import { useResendInvitationMutation } from '../../api/patients';
import { Callout } from '../../components/callout';
import { showErrorToast, showToast } from '../../components/toast';
import { useSession } from '../session/use-session';

function getInvitationState(invitation: Invitation): 'sent' | 'failed' | 'expired' {
  if (invitation.deliveryStatus === 'failed') return 'failed';
  return Date.parse(invitation.expiresAt) <= Date.now() ? 'expired' : 'sent';
}

function confirmDelivery({ invitation }: Patient): void {
  if (invitation?.deliveryStatus === 'sent') showToast('A new invitation is on its way');
}

export function InvitationNotice({ patient }: { patient: Patient }): ReactNode {
  const { clinic } = useSession();
  const resendMutation = useResendInvitationMutation(patient.id);
  const { invitation, email } = patient;
  if (!invitation) return null;

  const resendButton = (
    <Button
      variant="default"
      loading={resendMutation.isPending}
      onClick={() =>
        resendMutation.mutate(undefined, { onSuccess: confirmDelivery, onError: showErrorToast })
      }
    >
      Resend invitation
    </Button>
  );

  switch (getInvitationState(invitation)) {
    case 'failed':
      return (
        <Callout tone="danger" action={resendButton}>
          The invitation to <strong>{email}</strong>{' '}
          {resendMutation.isSuccess
            ? 'failed again. Try later, or ask your admin to check the mail server.'
            : 'couldn’t be sent. Check the address, then resend it.'}
        </Callout>
      );
    case 'expired':
      return (
        <Callout tone="warning" icon={IoTime} action={resendButton}>
          The invitation to <strong>{email}</strong> has expired. She needs a new one to sign in.
        </Callout>
      );
    case 'sent':
      return (
        <Callout tone="sleep" icon={IoMail} action={resendButton}>
          Invitation sent to <strong>{email}</strong>. It’s valid until{' '}
          {formatDateTime(invitation.expiresAt, clinic.timeZone)}.
        </Callout>
      );
  }
}
