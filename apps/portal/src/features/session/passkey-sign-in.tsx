import { Button, Divider } from '@mantine/core';
import { ApiError } from '@sorrel/client';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IoKeyOutline } from 'react-icons/io5';

import { describeError } from '../../api/describe-error';
import { staffApi } from '../../api/staff-api';
import { Callout } from '../../components/callout';
import { startSession } from './session-actions';

async function signInWithPasskey(): Promise<void> {
  // Imported on demand, because the sign-in page is part of the entry bundle.
  const { startAuthentication } = await import('@simplewebauthn/browser');
  const { challengeId, options } = await staffApi.createSignInChallenge();
  const credential = await startAuthentication({ optionsJSON: options });
  startSession(await staffApi.signInWithPasskey({ challengeId, credential }));
}

function describeSignInError(error: Error): string {
  // Browsers report a canceled prompt and a missing passkey with the same error.
  if (!(error instanceof ApiError))
    return 'No passkey was used. Try again, or sign in with a code and add one under Account.';
  if (error.reason === 'sign_in_failed')
    return 'That passkey doesn’t belong to a current staff account. Sign in with a code instead.';
  return describeError(error).message;
}

export function PasskeySignIn(): ReactNode {
  const signInMutation = useMutation({ mutationFn: signInWithPasskey });
  return (
    <>
      <Divider label="or" />
      <Button
        variant="default"
        leftSection={<IoKeyOutline />}
        loading={signInMutation.isPending}
        onClick={() => signInMutation.mutate()}
      >
        Use a passkey
      </Button>
      {signInMutation.isError && (
        <Callout tone="danger">{describeSignInError(signInMutation.error)}</Callout>
      )}
    </>
  );
}
