import {
  createPageSchema,
  passkeyChallengeSchema,
  passkeySchema,
  type CodeRequest,
  type CodeSignIn,
  type Page,
  type Passkey,
  type PasskeyChallenge,
  type PasskeyRegistration,
  type PasskeySignIn,
} from '@sorrel/contracts';
import type * as z from 'zod';

import type { HttpClient } from './http-client';

/** Sign-in and passkey routes, which have the same shape for patients and staff. */
export interface AuthApi<Session> {
  requestCode: (body: CodeRequest) => Promise<void>;
  signInWithCode: (body: CodeSignIn) => Promise<Session>;
  createSignInChallenge: () => Promise<PasskeyChallenge>;
  signInWithPasskey: (body: PasskeySignIn) => Promise<Session>;
  signOut: () => Promise<void>;
  createRegistrationChallenge: () => Promise<PasskeyChallenge>;
  registerPasskey: (body: PasskeyRegistration) => Promise<Passkey>;
  listPasskeys: () => Promise<Page<Passkey>>;
  deletePasskey: (passkeyId: string) => Promise<void>;
}

export function createAuthApi<Session>(
  http: HttpClient,
  { authPath, accountPath }: { authPath: string; accountPath: string },
  sessionSchema: z.ZodType<Session>,
): AuthApi<Session> {
  return {
    requestCode: (body) => http.execute('POST', `${authPath}/codes`, body),
    signInWithCode: (body) => http.send('POST', `${authPath}/sessions`, sessionSchema, body),
    createSignInChallenge: () =>
      http.send('POST', `${authPath}/passkey-challenges`, passkeyChallengeSchema),
    signInWithPasskey: (body) =>
      http.send('POST', `${authPath}/passkey-sessions`, sessionSchema, body),
    signOut: () => http.execute('DELETE', `${authPath}/sessions/current`),
    createRegistrationChallenge: () =>
      http.send('POST', `${accountPath}/passkey-challenges`, passkeyChallengeSchema),
    registerPasskey: (body) => http.send('POST', `${accountPath}/passkeys`, passkeySchema, body),
    listPasskeys: () => http.get(`${accountPath}/passkeys`, createPageSchema(passkeySchema)),
    deletePasskey: (passkeyId) => http.execute('DELETE', `${accountPath}/passkeys/${passkeyId}`),
  };
}
