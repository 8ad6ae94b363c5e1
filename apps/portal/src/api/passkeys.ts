import {
  startRegistration,
  type PublicKeyCredentialCreationOptionsJSON,
} from '@simplewebauthn/browser';
import type { Page, Passkey } from '@sorrel/contracts';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { queryClient } from './query-client';
import { staffApi } from './staff-api';

const passkeyKeys = { list: ['passkeys'] as const };

function invalidatePasskeys(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: passkeyKeys.list });
}

async function registerPasskey(name: string): Promise<Passkey> {
  const { challengeId, options } = await staffApi.createRegistrationChallenge();
  const optionsJSON = options as PublicKeyCredentialCreationOptionsJSON;
  const credential = await startRegistration({ optionsJSON });
  return staffApi.registerPasskey({ challengeId, credential, name });
}

export function usePasskeysQuery(): UseQueryResult<Page<Passkey>> {
  return useQuery({ queryKey: passkeyKeys.list, queryFn: staffApi.listPasskeys });
}

export function useRegisterPasskeyMutation(): UseMutationResult<Passkey, Error, string> {
  return useMutation({ mutationFn: registerPasskey, onSuccess: invalidatePasskeys });
}

export function useDeletePasskeyMutation(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: staffApi.deletePasskey, onSuccess: invalidatePasskeys });
}
