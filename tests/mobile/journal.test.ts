import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@sorrel/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { addJournalEntry } from '../support/records';
import {
  createDevice,
  enterText,
  launchSignedIn,
  pressControl,
  restartApp,
  server,
  setOnline,
  setUpServer,
  setWindowSize,
  WINDOW_SIZES,
} from './support';

setUpServer();

let patient;
let device;

beforeEach(async () => {
  patient = await server.createPatient();
  device = createDevice();
});

async function openJournal() {
  await launchSignedIn(patient, device);
  await pressControl('tab', 'Journal');
}

async function startEntry() {
  await pressControl('button', 'New entry');
  await enterText('Title', 'A calmer morning');
}

async function writeEntry(body = 'Slept until six.') {
  await startEntry();
  await pressControl('radio', 'Good');
  await enterText('What’s on your mind?', body);
  await pressControl('checkbox', 'Hot flashes');
  await pressControl('button', 'Save entry');
}

async function expectStaffEntries(expectedEntries) {
  await waitFor(async () => {
    const { items } = await server.admin.api.listJournalEntries(patient.id, {});
    expect(items).toMatchObject(expectedEntries);
  });
}

test('acceptance check 8: an entry written offline is pending, then reaches staff', async () => {
  await openJournal();
  await setOnline(device, false);

  await writeEntry();
  const badge = await screen.findByText('Pending');
  await expectStaffEntries([]);
  await setOnline(device, true);

  await waitFor(() => expect(badge).not.toBeOnTheScreen());
  await expectStaffEntries([
    { title: 'A calmer morning', body: 'Slept until six.', mood: 4, tags: ['Hot flashes'] },
  ]);
});

test('acceptance check 9: a staff comment appears, and its push has no entry text', async () => {
  const token = randomUUID();
  const entry = await addJournalEntry(patient, {
    title: 'Restless night',
    body: 'Too warm to settle.',
  });
  await patient.api.registerDeviceToken({ token, platform: 'android' });
  await openJournal();

  await server.admin.api.createJournalComment(patient.id, entry.id, { body: 'Try a cooler room.' });
  await pressControl('button', /1 comment/);

  expect(await screen.findByText('Try a cooler room.')).toBeOnTheScreen();
  const notification = await server.pushGateway.waitForNotification(token);
  expect(notification.message).toBe('New comment from your care team');
  expect(JSON.stringify(notification)).not.toMatch(/Restless|warm|cooler/);
});

test('a pending entry is still listed after a restart without a network', async () => {
  await openJournal();
  await setOnline(device, false);
  await writeEntry();
  await screen.findByText('Pending');

  await restartApp(device);
  await pressControl('tab', 'Journal');

  expect(await screen.findByText('A calmer morning')).toBeOnTheScreen();
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});

test('a pending entry that corrupt storage destroyed is reported on Today', async () => {
  await openJournal();
  await setOnline(device, false);
  await writeEntry();
  await screen.findByText('Pending');

  device.cacheStorage.corruptItems('/queue/');
  await restartApp(device);

  expect(await screen.findByText('1 change never reached your clinic')).toBeOnTheScreen();
});

test('editing an entry keeps its other fields and its creation time', async () => {
  const { createdAt, mood, tags } = await addJournalEntry(patient, { title: 'Restless night' });
  await openJournal();

  await pressControl('button', /Restless night/);
  await pressControl('button', 'Edit entry');
  await enterText('Title', 'Warm night');
  await pressControl('button', 'Save entry');

  await expectStaffEntries([{ title: 'Warm night', createdAt, mood, tags }]);
});

test('deleting an entry removes it for the patient and staff', async () => {
  await addJournalEntry(patient, { title: 'Restless night' });
  await openJournal();

  await pressControl('button', /Restless night/);
  await pressControl('button', 'Delete entry');
  await pressControl('button', 'Delete');

  expect(await screen.findByText('Your journal is empty')).toBeOnTheScreen();
  await expectStaffEntries([]);
});

test('an entry needs a mood', async () => {
  await openJournal();
  await startEntry();

  await pressControl('button', 'Save entry');

  expect(await screen.findByText('Choose how you’re feeling.')).toBeOnTheScreen();
});

test('a body over 5,000 characters shows an error and is not truncated', async () => {
  const body = 'x'.repeat(5001);
  await openJournal();

  await writeEntry(body);

  expect(await screen.findByText('Use 5,000 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(body)).toBeOnTheScreen();
});

test('a rejected entry can be sent again after the clock is corrected', async () => {
  await openJournal();
  device.clock.setNow(new Date(Date.now() + DAY_MS));
  await writeEntry();
  await pressControl('button', /Not saved/);

  device.clock.setNow(new Date());
  await pressControl('button', 'Send again');

  await expectStaffEntries([{ title: 'A calmer morning' }]);
});

describe('leaving the editor with unsaved text', () => {
  beforeEach(async () => {
    await openJournal();
    await startEntry();
    await pressControl('button', 'Back');
  });

  test('keeps the text after "Keep editing"', async () => {
    await pressControl('button', 'Keep editing');

    expect(await screen.findByDisplayValue('A calmer morning')).toBeOnTheScreen();
  });

  test('removes the text after "Discard"', async () => {
    await pressControl('button', 'Discard');
    await pressControl('button', 'New entry');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });
});

test('unsaved text returns after the system terminates the app', async () => {
  await openJournal();
  await startEntry();

  await restartApp(device);
  await pressControl('tab', 'Journal');
  await pressControl('button', 'New entry');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('A calmer morning');
});

test('the editor opens empty after an entry is saved', async () => {
  await openJournal();
  await writeEntry();

  await pressControl('button', 'New entry');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
});

test('a tablet shows the newest entry beside the list until another is selected', async () => {
  await addJournalEntry(patient, { title: 'Newer entry' });
  await addJournalEntry(patient, { title: 'Older entry' }, new Date(Date.now() - DAY_MS));
  setWindowSize(WINDOW_SIZES.tablet);
  await openJournal();
  expect(await screen.findByRole('heading', { name: 'Newer entry' })).toBeOnTheScreen();

  await pressControl('button', /Older entry/);

  expect(screen.getByRole('heading', { name: 'Older entry' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Newer entry/ })).toBeOnTheScreen();
});
