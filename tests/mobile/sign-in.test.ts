import { screen } from '@testing-library/react-native';

import { buildPlanItem } from '../support/builders';
import {
  enterText,
  foregroundApp,
  launchApp,
  launchWithPlan,
  openRoute,
  pressControl,
  restartApp,
  server,
  setOnline,
  setUpServer,
} from './support';

const NOT_PATIENT_MESSAGE = 'This app is for current clinic patients. Contact your clinic.';

setUpServer();

async function openSignIn() {
  const device = await launchApp();
  await pressControl('button', 'I have an invitation');
  return device;
}

async function submitCredentials({ email, code }) {
  await enterText('Email', email);
  await enterText('8-character code', code);
  await pressControl('button', 'Sign in');
}

async function openDisclaimer() {
  const invitation = await server.invitePatient();
  const device = await openSignIn();
  await submitCredentials(invitation);
  await screen.findByRole('button', { name: 'I understand and accept' });
  return { invitation, device };
}

test('Welcome advises her to consult a doctor', async () => {
  await launchApp();

  expect(
    await screen.findByText(/Talk to your doctor before making any medical decision/),
  ).toBeOnTheScreen();
});

test('acceptance check 1: an address without a patient record gets the clinic patients message and no data', async () => {
  const device = await openSignIn();

  await submitCredentials({ email: 'stranger@example.com', code: 'K7MQ4TXP' });

  expect(await screen.findByRole('alert')).toHaveTextContent(NOT_PATIENT_MESSAGE, { exact: false });
  expect(screen.queryByRole('tab')).toBeNull();
  expect(device.network.requests).toEqual(['POST /auth/patient/sessions']);
});

test('acceptance check 2: accepting an invitation activates the patient and shows that her plan is being prepared', async () => {
  const { invitation } = await openDisclaimer();

  await pressControl('button', 'I understand and accept');
  await pressControl('button', 'Skip');

  expect(await screen.findByText('Your clinic is preparing your plan')).toBeOnTheScreen();
  expect(await server.admin.api.getPatient(invitation.id)).toMatchObject({ status: 'active' });
});

test('acceptance check 11: a deactivated patient is signed out with the not-a-patient message', async () => {
  const { patient } = await launchWithPlan([buildPlanItem({ title: 'Berry yogurt bowl' })]);
  await pressControl('button', /Berry yogurt bowl/);

  await server.admin.api.deactivatePatient(patient.id);
  await foregroundApp();

  expect(await screen.findByText(NOT_PATIENT_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByText('Berry yogurt bowl', { includeHiddenElements: true })).toBeNull();
});

test('an e-mailed code works in lowercase with a space, for an address in uppercase', async () => {
  const patient = await server.createPatient();
  const email = ` ${patient.email.toUpperCase()} `;
  await openSignIn();
  await enterText('Email', email);
  await pressControl('button', 'Email me a code');
  await screen.findByText('Check your email');
  const code = (await server.inbox.waitForCode(patient.email)).toLowerCase();

  await submitCredentials({ email, code: `${code.slice(0, 4)} ${code.slice(4)}` });

  expect(await screen.findByRole('heading', { name: 'Health access' })).toBeOnTheScreen();
});

test('a malformed address gets an inline error and sends no request', async () => {
  const device = await openSignIn();

  await enterText('Email', 'dana@example');
  await pressControl('button', 'Email me a code');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
  expect(device.network.requests).toEqual([]);
});

test('signing in offline names the connection and keeps the typed code', async () => {
  await setOnline(await openSignIn(), false);

  await submitCredentials({ email: 'dana@example.com', code: 'K7MQ4TXP' });

  expect(await screen.findByRole('alert')).toHaveTextContent(/Check your connection/);
  expect(screen.getByLabelText('8-character code')).toHaveDisplayValue('K7MQ4TXP');
});

test('restarting the app does not bypass the disclaimer', async () => {
  const { device } = await openDisclaimer();

  await restartApp(device);

  expect(await screen.findByRole('button', { name: 'I understand and accept' })).toBeOnTheScreen();
});

test('declining the disclaimer returns to Welcome and leaves her invited', async () => {
  const { invitation } = await openDisclaimer();

  await pressControl('button', 'Not now');

  expect(await screen.findByRole('button', { name: 'I have an invitation' })).toBeOnTheScreen();
  expect(await server.admin.api.getPatient(invitation.id)).toMatchObject({ status: 'invited' });
});

test('a patient route does not open while signed out', async () => {
  await openSignIn();

  await openRoute('/shopping-list');

  expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});
