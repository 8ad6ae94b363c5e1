import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { rejectNewMessages } from '../support/message-faults';
import { connectSocket } from '../support/test-socket';
import {
  expectSwitchValue,
  foregroundApp,
  launchEmptyThread,
  launchSignedIn,
  openRoute,
  openThread,
  pressControl,
  restartApp,
  sendStaffMessage,
  server,
  setAppState,
  setOnline,
  setSwitch,
  setUpServer,
} from './support';

const OFFLINE_NOTICE = 'Offline — message will send when connected';

setUpServer();

let patient;
let staffSocket;

beforeEach(async () => {
  patient = await server.createPatient();
  staffSocket = await connectSocket(server.url, server.admin);
});

afterEach(() => staffSocket.webSocket.close());

const getInput = () => screen.getByLabelText('Message your care team');
const listStoredMessages = async () => (await patient.api.listMessages({})).items;

async function sendText(text) {
  fireEvent.changeText(getInput(), text);
  await pressControl('button', 'Send');
}

describe('with the portal open in Chromium', () => {
  let browser;
  let portal;

  beforeAll(async () => {
    browser = await globalThis.launchChromium();
  });

  afterAll(() => browser.close());

  beforeEach(async () => {
    const [name, value] = server.admin.cookie.split('=');
    portal = await browser.newPage();
    await portal.context().addCookies([{ name, value, url: server.url }]);
    await portal.goto(`${server.url}/patients/${patient.id}/messages`);
    await portal.getByText('No messages yet').waitFor();
    await launchEmptyThread(patient);
  });

  test('acceptance check 10: a staff message appears within 3 s and its receipt updates', async () => {
    await portal.getByRole('textbox', { name: 'Message' }).fill('How did your walk feel?');

    await portal.getByRole('button', { name: 'Send' }).click();

    expect(
      await screen.findByText('How did your walk feel?', {}, { timeout: 3_000 }),
    ).toBeVisible();
    expect(await portal.getByRole('log').getByText('Read ').textContent()).toMatch(
      /^Read .*[AP]M$/,
    );
  });

  test('the phone shows who is typing in the portal', async () => {
    await sendText('Hello');
    await screen.findByText(/^Read /);

    await portal.getByRole('textbox', { name: 'Message' }).fill('Good morn');

    expect(await screen.findByText('Alex Morgan is typing')).toBeVisible();
  });
});

describe('the thread', () => {
  test('the tab counts a new message until she opens it', async () => {
    await launchSignedIn(patient);
    await sendStaffMessage(patient, 'Good morning');

    await pressControl('tab', 'Messages, 1 unread');

    expect(await screen.findByRole('tab', { name: 'Messages' })).toBeVisible();
    expect(screen.getByText(/^Alex Morgan, clinic staff · /)).toBeVisible();
  });

  test('a message stays unread while another tab is in front', async () => {
    await launchEmptyThread(patient);
    await pressControl('tab', 'Today');

    await sendStaffMessage(patient, 'Good morning');

    await screen.findByRole('tab', { name: 'Messages, 1 unread' });
    expect(await listStoredMessages()).toMatchObject([{ readAt: null }]);
  });

  test('a message sent while the app was in the background appears on return', async () => {
    await launchEmptyThread(patient);
    await setAppState('background');
    await sendStaffMessage(patient, 'Good morning');

    await setAppState('active');

    expect(await screen.findByText('Good morning')).toBeVisible();
  });

  test('a message stays unread while the app lock covers the thread', async () => {
    const device = await launchSignedIn(patient);
    await openRoute('/settings');
    await setSwitch('App lock', true);
    await expectSwitchValue('App lock', true);
    await openThread();
    device.biometrics.setResult('failed');
    await foregroundApp();

    await sendStaffMessage(patient, 'Good morning');

    await screen.findByLabelText('Messages, 1 unread', { includeHiddenElements: true });
    expect(await listStoredMessages()).toMatchObject([{ readAt: null }]);
  });

  test('scrolling to the oldest message loads earlier ones', async () => {
    await Promise.all(
      Array.from({ length: 55 }, (_, index) =>
        staffSocket.sendMessage({ patientId: patient.id, text: `Tip ${index + 1}` }),
      ),
    );
    await launchSignedIn(patient);
    await openThread();
    await screen.findByText('Tip 55');

    fireEvent(screen.getByTestId('message-list'), 'endReached');

    await waitFor(() => expect(screen.getByTestId('message-list').props.data).toHaveLength(55));
  });

  test('a message that the server fails to store is sent by Retry', async () => {
    await launchEmptyThread(patient);
    const endFault = await rejectNewMessages(server.database);
    await sendText('Thank you');
    await screen.findByText('Not sent').finally(endFault);

    await pressControl('button', 'Retry');

    await screen.findByText(/^Sent /);
    expect(await listStoredMessages()).toMatchObject([{ text: 'Thank you' }]);
  });

  test('text over 2,000 characters gets an error and stays in the input', async () => {
    await launchEmptyThread(patient);

    fireEvent.changeText(getInput(), 'a'.repeat(2_003));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent(/2,000 characters.*by 3\./);
    expect(getInput()).toHaveDisplayValue('a'.repeat(2_003));
  });
});

describe('photos', () => {
  test('a sent photo opens at full size', async () => {
    await launchEmptyThread(patient);
    await pressControl('button', 'Add a photo');
    await screen.findByRole('button', { name: 'Remove photo' });
    await pressControl('button', 'Send');
    await screen.findByText(/^Sent /);

    await pressControl('button', 'View photo');

    const [{ imageUrl }] = await listStoredMessages();
    expect(screen.getByLabelText('Full-size photo').props.source).toMatchObject([
      { uri: server.url + imageUrl, headers: patient.headers },
    ]);
  });

  test('the input’s buttons are disabled until the picker returns its photo', async () => {
    const device = await launchEmptyThread(patient);
    jest.spyOn(device.photoPicker, 'pickPhoto').mockReturnValue(new Promise(jest.fn()));
    fireEvent.changeText(getInput(), 'My lunch');

    await pressControl('button', 'Add a photo');

    expect(screen.getByRole('button', { name: 'Add a photo' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test.each([
    ['over 10 MB', 10 * 1024 * 1024 + 1, /over 10 MB/],
    ['that is not an image', 64, /isn’t a photo/],
  ])('a file %s gets an error and the text stays', async (_description, byteCount, errorText) => {
    const device = await launchEmptyThread(patient);
    device.photoPicker.setResult(new ArrayBuffer(byteCount));
    fireEvent.changeText(getInput(), 'My lunch');

    await pressControl('button', 'Add a photo');

    expect(await screen.findByRole('alert')).toHaveTextContent(errorText);
    expect(getInput()).toHaveDisplayValue('My lunch');
  });
});

describe('offline', () => {
  test('the input shows the notice and holds the draft across a restart', async () => {
    const device = await launchEmptyThread(patient);
    await setOnline(device, false);
    fireEvent.changeText(getInput(), 'Is frozen salmon as good?');

    await restartApp(device);
    await openThread();

    expect(screen.getByText(OFFLINE_NOTICE)).toBeVisible();
    expect(getInput()).toHaveDisplayValue('Is frozen salmon as good?');
  });

  test('a draft that she sent is delivered after a restart, without opening the thread', async () => {
    const device = await launchEmptyThread(patient);
    await setOnline(device, false);
    await sendText('Thank you');
    await restartApp(device);
    await screen.findByRole('tab', { name: 'Today' });

    await setOnline(device, true);

    await staffSocket.waitForData('message.new');
    expect(await listStoredMessages()).toMatchObject([{ text: 'Thank you' }]);
  });

  test('signing out warns about a waiting message', async () => {
    const device = await launchEmptyThread(patient);
    await setOnline(device, false);
    await sendText('Thank you');
    await openRoute('/settings');

    await pressControl('button', 'Sign out');

    expect(await screen.findByText(/hasn’t reached your clinic yet/)).toBeOnTheScreen();
  });

  test('a waiting message that the device cannot store is reported', async () => {
    const device = await launchEmptyThread(patient);
    await setOnline(device, false);
    device.cacheStorage.setFull(true);

    await sendText('Thank you');

    expect(await screen.findByText(/This wasn’t saved/)).toBeOnTheScreen();
  });
});
