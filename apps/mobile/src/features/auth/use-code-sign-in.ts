import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema, codeSignInSchema, type CodeSignIn } from '@sorrel/contracts';
import { useMutation } from '@tanstack/react-query';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useApi, useSessionActions } from '../../store';

interface CodeSignInState {
  form: UseFormReturn<CodeSignIn>;
  submitCode: () => void;
  requestCode: () => void;
  isSigningIn: boolean;
  isRequestingCode: boolean;
  /** The address of the last accepted code request. */
  requestedEmail: string | null;
  error: Error | null;
}

export function useCodeSignIn(): CodeSignInState {
  const api = useApi();
  const { signIn } = useSessionActions();
  const form = useForm({
    resolver: zodResolver(codeSignInSchema),
    defaultValues: { email: '', code: '' },
  });
  const codeRequest = useMutation({ mutationFn: api.requestCode });
  const signInRequest = useMutation({
    mutationFn: async (credentials: CodeSignIn) => signIn(await api.signInWithCode(credentials)),
  });

  const submitCode = form.handleSubmit((credentials) => {
    Keyboard.dismiss();
    codeRequest.reset();
    signInRequest.mutate(credentials);
  });

  async function requestCode(): Promise<void> {
    form.clearErrors('code');
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    Keyboard.dismiss();
    signInRequest.reset();
    codeRequest.mutate(codeRequestSchema.parse(form.getValues()));
  }

  return {
    form,
    submitCode: () => void submitCode(),
    requestCode: () => void requestCode(),
    isSigningIn: signInRequest.isPending,
    isRequestingCode: codeRequest.isPending,
    requestedEmail: codeRequest.isSuccess ? codeRequest.variables.email : null,
    error: signInRequest.error ?? codeRequest.error,
  };
}
