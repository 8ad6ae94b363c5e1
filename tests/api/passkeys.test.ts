import { MINUTE_MS } from '@sorrel/domain';
import supertest from 'supertest';
import { beforeEach, expect, test } from 'vitest';

import { createSoftwareAuthenticator } from '../../dev/fakes/software-authenticator';
import { createUniqueEmail } from '../support/test-clinic';
import { startTestApp } from './support/test-app';

const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = 'android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s';
const SIGN_IN_FAILURE = { reason: 'sign_in_failed' };

const app = await startTestApp({
  environment: {
    IOS_TEAM_ID: 'TEAM123456',
    IOS_BUNDLE_ID: 'com.example.sorrel',
    ANDROID_PACKAGE_NAME: 'com.example.sorrel',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  },
});
let patient;
let authenticator;

beforeEach(async () => {
  patient = await app.createPatient();
  authenticator = createSoftwareAuthenticator(app.publicUrl);
});

async function enrollPasskey(account = patient) {
  const { challengeId, options } = await account.api.createRegistrationChallenge();
  return account.api.registerPasskey({
    challengeId,
    name: 'Phone',
    credential: authenticator.createCredential(options),
  });
}

async function createAssertion() {
  const { challengeId, options } = await patient.api.createSignInChallenge();
  return { challengeId, credential: authenticator.getCredential(options) };
}

async function signIn(account = patient) {
  return account.api.signInWithPasskey(await createAssertion());
}

test.each([app.publicUrl, ANDROID_ORIGIN])(
  'a patient enrolls and signs in from the origin %s',
  async (origin) => {
    authenticator = createSoftwareAuthenticator(origin);
    await enrollPasskey();

    expect((await signIn()).profile.id).toBe(patient.id);
  },
);

test('enrollment from another origin is rejected', async () => {
  authenticator = createSoftwareAuthenticator('https://other.example.com');

  await expect(enrollPasskey()).rejects.toMatchObject({
    fieldErrors: { credential: 'invalid_value' },
  });
});

test('a credential without a response is rejected', async () => {
  const { challengeId } = await patient.api.createRegistrationChallenge();

  await expect(
    patient.api.registerPasskey({ challengeId, name: 'Phone', credential: { id: 'AAAA' } }),
  ).rejects.toMatchObject({ reason: 'validation_failed' });
});

test('a challenge is single use', async () => {
  await enrollPasskey();
  const assertion = await createAssertion();
  await patient.api.signInWithPasskey(assertion);

  await expect(patient.api.signInWithPasskey(assertion)).rejects.toMatchObject(SIGN_IN_FAILURE);
});

test('a challenge expires after 5 minutes', async () => {
  await enrollPasskey();
  const assertion = await createAssertion();

  app.clock.advanceBy(5 * MINUTE_MS);

  await expect(patient.api.signInWithPasskey(assertion)).rejects.toMatchObject(SIGN_IN_FAILURE);
});

test('a signature over other data is rejected', async () => {
  await enrollPasskey();
  const assertion = await createAssertion();

  assertion.credential.response.signature = (await createAssertion()).credential.response.signature;

  await expect(patient.api.signInWithPasskey(assertion)).rejects.toMatchObject(SIGN_IN_FAILURE);
});

test("a patient's passkey does not sign in to the portal", async () => {
  await enrollPasskey();

  await expect(signIn(app.admin)).rejects.toMatchObject(SIGN_IN_FAILURE);
});

test.each([
  ['its removal', (passkey) => patient.api.deletePasskey(passkey.id)],
  ['deactivation', () => app.admin.api.deactivatePatient(patient.id)],
  [
    'a change of address',
    () => app.admin.api.updatePatient(patient.id, { email: createUniqueEmail() }),
  ],
])('a passkey does not sign in after %s', async (_description, revokeAccess) => {
  await revokeAccess(await enrollPasskey());

  await expect(signIn()).rejects.toMatchObject(SIGN_IN_FAILURE);
});

test("an account cannot remove another account's passkey", async () => {
  const passkey = await enrollPasskey();

  await app.admin.api.deletePasskey(passkey.id);

  expect((await patient.api.listPasskeys()).items).toEqual([passkey]);
});

test('the Apple association file names the app', async () => {
  const { body } = await supertest(app.url).get('/.well-known/apple-app-site-association');

  expect(body).toEqual({ webcredentials: { apps: ['TEAM123456.com.example.sorrel'] } });
});

test('the Android asset links name the package and its certificate', async () => {
  const { body } = await supertest(app.url).get('/.well-known/assetlinks.json');

  expect(body).toMatchObject([
    { target: { package_name: 'com.example.sorrel', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});
