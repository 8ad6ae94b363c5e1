import { rejectNewMessages } from '../support/message-faults';
import { createJpeg } from '../support/test-images';
import { connectSocket } from '../support/test-socket';
import {
  expect,
  expectNoAxeViolations,
  openWithLiveUpdates,
  signOut,
  test as base,
} from './support';

const test = base.extend({
  patientSocket: async ({ server, patient }, use) => {
    const socket = await connectSocket(server.url, patient);
    await use(socket);
    socket.webSocket.close();
  },
});

const getInput = (page) => page.getByRole('textbox', { name: 'Message' });
const getThread = (page) => page.getByRole('log', { name: 'Conversation' });

const openThread = (page, patient) => openWithLiveUpdates(page, `/patients/${patient.id}/messages`);

async function sendText(page, text) {
  await getInput(page).fill(text);
  await getInput(page).press('Enter');
}

async function attachFile(page, buffer) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await (await chooserPromise).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

test('Enter sends and Shift+Enter starts a new line', async ({ page, patient, patientSocket }) => {
  await openThread(page, patient);

  await getInput(page).fill('Good morning');
  await page.keyboard.press('Shift+Enter');
  await page.keyboard.type('Priya');
  await page.keyboard.press('Enter');

  expect((await patientSocket.waitForData('message.new')).text).toBe('Good morning\nPriya');
});

test('shows that the patient is typing', async ({ page, patient, patientSocket }) => {
  await openThread(page, patient);
  await page.getByText('No messages yet').waitFor();

  patientSocket.sendFrame('typing');

  await expect(page.getByText('Dana Whitfield is typing')).toBeVisible();
});

test('HTML and script in a message stay text', async ({ page, patient, patientSocket }) => {
  const text = '<script>alert(1)</script><img src=x onerror="alert(2)"> **bold**';
  await patientSocket.sendMessage({ text });

  await openThread(page, patient);

  await expect(getThread(page).getByText(text, { exact: true })).toBeVisible();
  await expect(getThread(page).locator('script, img')).toHaveCount(0);
});

test('a sent photo opens at full size', async ({ page, patient }) => {
  await openThread(page, patient);
  await attachFile(page, await createJpeg());
  await page.getByRole('button', { name: 'Send' }).click();
  await page.getByText('Sent', { exact: true }).waitFor();

  await page.getByRole('button', { name: 'View photo' }).click();

  await expect(page.getByAltText('The photo in this message')).toHaveJSProperty('naturalWidth', 40);
});

for (const [description, byteCount, errorText] of [
  ['over 10 MB', 10 * 1024 * 1024 + 1, 'over 10 MB'],
  ['that is not an image', 64, 'isn’t a photo'],
]) {
  test(`a file ${description} gets an error and the text stays`, async ({ page, patient }) => {
    await openThread(page, patient);
    await getInput(page).fill('Try this bowl');

    await attachFile(page, Buffer.alloc(byteCount));

    await expect(page.getByRole('alert')).toContainText(errorText);
    await expect(getInput(page)).toHaveValue('Try this bowl');
  });
}

test('text over 2,000 characters gets an error and stays', async ({ page, patient }) => {
  await openThread(page, patient);

  await sendText(page, 'a'.repeat(2_003));

  await expect(getInput(page)).toHaveAccessibleDescription(/2,000 characters.*by 3\./);
  await expect(getInput(page)).toHaveValue('a'.repeat(2_003));
});

test('a message that the server fails to store is sent by Retry', async ({
  page,
  server,
  patient,
  patientSocket,
}) => {
  await openThread(page, patient);
  const endFault = await rejectNewMessages(server.database);
  await sendText(page, 'Good morning');
  await page.getByText('Not sent').waitFor().finally(endFault);

  await page.getByRole('button', { name: 'Retry' }).click();

  expect((await patientSocket.waitForData('message.new')).text).toBe('Good morning');
});

test('a message sent offline is delivered on reconnect', async ({
  page,
  context,
  patient,
  patientSocket,
}) => {
  await openThread(page, patient);
  await getInput(page).waitFor();
  await context.setOffline(true);
  await page.getByText('Offline — message will send when connected').waitFor();
  await sendText(page, 'Good morning');

  await context.setOffline(false);

  expect((await patientSocket.waitForData('message.new')).text).toBe('Good morning');
});

test('a draft stays while another tab of the patient is open', async ({ page, patient }) => {
  await openThread(page, patient);
  await getInput(page).fill('I read your journal and');

  await page.getByRole('link', { name: 'Journal' }).click();
  await getInput(page).waitFor({ state: 'detached' });
  await page.getByRole('link', { name: 'Messages' }).click();

  await expect(getInput(page)).toHaveValue('I read your journal and');
});

test('signing out from another page warns about a draft', async ({ page, patient }) => {
  await openThread(page, patient);
  await getInput(page).fill('I read your journal and');
  await page.getByRole('link', { name: 'Templates' }).click();
  await getInput(page).waitFor({ state: 'detached' });

  await signOut(page);

  await expect(page.getByRole('dialog', { name: 'Sign out without saving?' })).toBeVisible();
});

test('scrolling up loads earlier messages and keeps the position', async ({
  page,
  patient,
  patientSocket,
}) => {
  await Promise.all(
    Array.from({ length: 80 }, (_, index) =>
      patientSocket.sendMessage({ text: `Note ${index + 1}.` }),
    ),
  );
  await openThread(page, patient);
  await expect(page.getByText('Note 80.')).toBeInViewport();

  await getThread(page).evaluate((thread) => thread.scrollBy(0, -thread.scrollHeight));

  await expect(page.getByText('Note 1.')).toBeAttached();
  await expect(page.getByText('Note 31.')).toBeInViewport();
});

test('the patient list counts a new message without a reload', async ({ page, patientSocket }) => {
  await openWithLiveUpdates(page, '/patients');
  await page.getByText('Dana Whitfield').waitFor();

  await patientSocket.sendMessage({ text: 'Hello' });

  await expect(page.getByRole('link', { name: '1 unread' })).toBeVisible();
});

test('the Messages tab counts a new message until it is opened', async ({
  page,
  patient,
  patientSocket,
}) => {
  await openWithLiveUpdates(page, `/patients/${patient.id}/journal`);
  await page.getByRole('link', { name: 'Messages' }).waitFor();
  await patientSocket.sendMessage({ text: 'Hello' });

  await page.getByRole('link', { name: 'Messages 1 unread' }).click();

  await expect(page.getByRole('link', { name: 'Messages', exact: true })).toBeVisible();
});

test('an empty thread passes axe', async ({ page, patient }) => {
  await openThread(page, patient);
  await page.getByText('No messages yet').waitFor();

  await expectNoAxeViolations(page);
});

test('a thread with a photo and a reply passes axe', async ({ page, patient, patientSocket }) => {
  const photo = await patient.api.uploadPhoto(await createJpeg());
  await patientSocket.sendMessage({ text: 'My lunch', photoId: photo.id });
  await openThread(page, patient);
  await sendText(page, 'That looks good');
  await page.getByText('Sent', { exact: true }).waitFor();

  await expectNoAxeViolations(page);
});
