import { screen, waitFor } from '@testing-library/react-native';

import { buildPlanItem, publishPlan } from '../support/builders';
import {
  launchEmptyThread,
  launchSignedIn,
  sendStaffMessage,
  server,
  setUpServer,
} from './support';

setUpServer();

let patient;

beforeEach(async () => {
  patient = await server.createPatient();
});

test('a published plan appears without a tap', async () => {
  await launchSignedIn(patient);
  await sendStaffMessage(patient, 'Your plan is almost ready');
  await screen.findByRole('tab', { name: 'Messages, 1 unread' });

  await publishPlan(server.admin, patient.id, { items: [buildPlanItem()] });

  expect(await screen.findByText('Berry yogurt bowl')).toBeVisible();
});

test("a plan published between a pull and the socket's authentication is not missed", async () => {
  const { send } = WebSocket.prototype;
  const sendSpy = jest.spyOn(WebSocket.prototype, 'send').mockImplementationOnce(() => undefined);
  await launchSignedIn(patient);
  await waitFor(() => expect(sendSpy).toHaveBeenCalled());
  await publishPlan(server.admin, patient.id, { items: [buildPlanItem()] });

  send.apply(sendSpy.mock.contexts[0], sendSpy.mock.calls[0]);
  sendSpy.mockRestore();

  expect(await screen.findByText('Berry yogurt bowl')).toBeVisible();
});

test('deactivation signs the open app out', async () => {
  await launchEmptyThread(patient);

  await server.admin.api.deactivatePatient(patient.id);

  expect(
    await screen.findByText('This app is for current clinic patients. Contact your clinic.'),
  ).toBeVisible();
});
