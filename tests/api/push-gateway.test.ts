import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { buildPlanItem, publishPlan } from '../support/builders';
import { startTestServer } from '../support/test-server';
import { createConversation } from './support/conversation';

const MESSAGE_FIELDS = {
  title: 'Sorrel',
  message: 'New message from your care team',
  priority: 'high',
  sound: 'default',
};

const server = await startTestServer({ IOS_BUNDLE_ID: 'org.example.sorrel' });
const { pushGateway } = server;
afterAll(() => server.stop());

async function createRegisteredConversation(platform = 'ios') {
  const conversation = await createConversation(server);
  const { patient, patientId, staffSocket } = conversation;
  const token = randomUUID();
  await patient.api.registerDeviceToken({ token, platform });
  const sendStaffMessage = (fields = {}) =>
    staffSocket.sendMessage({ patientId, text: 'How are the night sweats, Dana?', ...fields });
  return { ...conversation, token, sendStaffMessage };
}

/** Publishes a plan and waits for its push, so that any earlier push has arrived too. */
async function listPushTextsAfterPublishing({ staff, patientId, token }) {
  const listTexts = () =>
    pushGateway.notifications
      .filter(({ tokens }) => tokens.includes(token))
      .map(({ message }) => message);
  await publishPlan(staff, patientId, { items: [buildPlanItem()] });
  await expect.poll(listTexts).toContain('Your plan was updated');
  return listTexts();
}

describe('the Gorush request for a staff message', () => {
  it('holds the APNs topic and only the fixed text on iOS', async () => {
    const { token, sendStaffMessage } = await createRegisteredConversation('ios');

    await sendStaffMessage();

    expect(await pushGateway.waitForNotification(token)).toEqual({
      ...MESSAGE_FIELDS,
      tokens: [token],
      platform: 1,
      topic: 'org.example.sorrel',
      push_type: 'alert',
    });
  });

  it('holds the channel and only the fixed text on Android', async () => {
    const { token, sendStaffMessage } = await createRegisteredConversation('android');

    await sendStaffMessage();

    expect(await pushGateway.waitForNotification(token)).toEqual({
      ...MESSAGE_FIELDS,
      tokens: [token],
      platform: 2,
      android: { notification: { channel_id: 'care-team' } },
      data: { text: MESSAGE_FIELDS.message },
    });
  });
});

describe('no push is sent', () => {
  it("for the patient's own message", async () => {
    const conversation = await createRegisteredConversation();

    await conversation.patientSocket.sendMessage({ text: 'Thank you' });

    expect(await listPushTextsAfterPublishing(conversation)).toEqual(['Your plan was updated']);
  });

  it('for a resend', async () => {
    const conversation = await createRegisteredConversation();
    const { id } = await conversation.sendStaffMessage();

    await conversation.sendStaffMessage({ id });
    await conversation.staffSocket.flushFrames();

    expect(await listPushTextsAfterPublishing(conversation)).toHaveLength(2);
  });

  it('when message notifications are off', async () => {
    const conversation = await createRegisteredConversation();
    const notificationSettings = { plan: true, message: false, comment: true };
    await conversation.patient.api.updateProfile({ notificationSettings });

    await conversation.sendStaffMessage();

    expect(await listPushTextsAfterPublishing(conversation)).toEqual(['Your plan was updated']);
  });
});

describe('a stalled gateway', () => {
  async function stallPush() {
    const conversation = await createRegisteredConversation();
    pushGateway.setStalled(true);
    onTestFinished(() => pushGateway.setStalled(false));
    await conversation.sendStaffMessage();
    await pushGateway.waitForNotification(conversation.token);
    return conversation;
  }

  it('does not block the next message', async () => {
    const { sendStaffMessage } = await stallPush();

    expect(await sendStaffMessage()).toMatchObject({ sequence: 2 });
  });

  it('times out and is logged without the device token', async () => {
    const { token } = await stallPush();

    await expect.poll(() => server.getOutput()).toContain('"taskName":"sendPush"');
    expect(server.getOutput()).not.toContain(token);
  });
});
