import type { Page, Passkey } from '@sorrel/contracts';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDeviceAdapters } from '../../device/device-adapters-context';
import { useApi, useSessionActions } from '../../store';

const PASSKEYS_QUERY_KEY = ['passkeys'];

export function usePasskeysQuery(): UseQueryResult<Page<Passkey>> {
  const api = useApi();
  return useQuery({ queryKey: PASSKEYS_QUERY_KEY, queryFn: api.listPasskeys });
}

export function useRegisterPasskeyMutation(): UseMutationResult<Passkey, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { passkeys } = useDeviceAdapters();
  return useMutation({
    mutationFn: async () => {
      const { challengeId, options } = await api.createRegistrationChallenge();
      const credential = await passkeys.createCredential(options);
      return api.registerPasskey({ challengeId, credential, name: passkeys.deviceName });
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY }),
  });
}

export function useDeletePasskeyMutation(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: api.deletePasskey,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY }),
  });
}

export function usePasskeySignInMutation(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { signIn } = useSessionActions();
  const { passkeys } = useDeviceAdapters();
  return useMutation({
    mutationFn: async () => {
      const { challengeId, options } = await api.createSignInChallenge();
      const credential = await passkeys.getCredential(options);
      await signIn(await api.signInWithPasskey({ challengeId, credential }));
    },
  });
}
