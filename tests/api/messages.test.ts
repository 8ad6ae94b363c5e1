import { randomUUID } from 'node:crypto';

import { LIMITS } from '@sorrel/contracts';
import { beforeAll, describe, expect, it } from 'vitest';

import { buildJournalEntry, buildPlanItem, publishPlan } from '../support/builders';
import { connectSocket, openAccountSocket } from '../support/test-socket';
import { createConversation, createNumberedTexts } from './support/conversation';
import { startTestApp } from './support/test-app';

const app = await startTestApp();

const getTexts = (messages) => messages.map(({ text }) => text);

describe('sending', () => {
  it("delivers a patient's message to her and to her provider", async () => {
    const { patientId, patientSocket, staffSocket } = await createConversation(app);

    const message = await patientSocket.sendMessage({ text: ' Is frozen salmon as good? 🐟 ' });

    expect(message).toMatchObject({
      sequence: 1,
      senderId: patientId,
      senderName: 'Dana Whitfield',
      senderRole: 'patient',
      text: 'Is frozen salmon as good? 🐟',
      readAt: null,
    });
    expect(await staffSocket.waitForData('message.new')).toEqual(message);
  });

  it('names the staff member who sent a message', async () => {
    const { staff, patientId, patientSocket, staffSocket } = await createConversation(app);

    await staffSocket.sendMessage({ patientId, text: 'Good morning' });

    expect(await patientSocket.waitForData('message.new')).toMatchObject({
      senderId: staff.id,
      senderName: 'Priya Nair',
      senderRole: 'provider',
    });
  });

  it('accepts 2,000 characters of three bytes each', async () => {
    const { patientSocket } = await createConversation(app);
    const text = '語'.repeat(LIMITS.messageLength);

    expect(await patientSocket.sendMessage({ text })).toMatchObject({ text });
  });

  it('acknowledges a resend with the stored message and stores nothing', async () => {
    const { staff, patient, patientSocket } = await createConversation(app);
    const message = await patientSocket.sendMessage({ text: 'Thank you' });
    const secondSocket = await connectSocket(app.url, patient);

    expect(await secondSocket.sendMessage({ id: message.id, text: 'Changed' })).toEqual(message);

    expect((await patient.api.listMessages({})).items).toEqual([message]);
    expect((await staff.api.getPatient(patient.id)).unreadMessageCount).toBe(1);
  });

  it("delivers to a patient's remaining socket after another one closes", async () => {
    const { patient, patientId, patientSocket, staffSocket } = await createConversation(app);
    const tabletSocket = await connectSocket(app.url, patient);
    tabletSocket.webSocket.close();
    await tabletSocket.waitForClose();

    const { id } = await staffSocket.sendMessage({ patientId, text: 'Good morning' });

    expect(await patientSocket.waitForData('message.new')).toMatchObject({ id });
  });

  it("rejects the id of another sender's message", async () => {
    const { patientId, patientSocket, staffSocket } = await createConversation(app);
    const { id } = await patientSocket.sendMessage({ text: 'Thank you' });

    staffSocket.sendFrame('message.send', { patientId, id, text: 'Good morning' });

    expect((await staffSocket.waitForData('error')).fieldErrors).toEqual({ id: 'id_in_use' });
  });

  it("numbers concurrent messages without gaps and keeps each sender's order", async () => {
    const { patientId, patientSocket, staffSocket } = await createConversation(app);
    const texts = createNumberedTexts(20);

    await Promise.all(
      texts.flatMap((text) => [
        patientSocket.sendMessage({ text }),
        staffSocket.sendMessage({ patientId, text }),
      ]),
    );

    await patientSocket.waitForData('message.new', ({ sequence }) => sequence === 40);
    const messages = patientSocket.listData('message.new');
    const expectedSequences = Array.from({ length: 40 }, (_, index) => index + 1);
    expect(messages.map(({ sequence }) => sequence)).toEqual(expectedSequences);
    expect(getTexts(messages.filter(({ senderId }) => senderId === patientId))).toEqual(texts);
  });

  it('stores a message whose sender closes the socket right after it', async () => {
    const { patient, staffSocket } = await createConversation(app);
    const socket = await openAccountSocket(app.url, patient);

    socket.sendFrame('message.send', { id: randomUUID(), text: 'Good night' });
    socket.webSocket.close();

    expect((await staffSocket.waitForData('message.new')).text).toBe('Good night');
  });
});

describe('history', () => {
  const texts = createNumberedTexts(60);
  let patient;
  let messages;
  beforeAll(async () => {
    const conversation = await createConversation(app);
    patient = conversation.patient;
    messages = await Promise.all(
      texts.map((text) => conversation.patientSocket.sendMessage({ text })),
    );
  });

  it('starts with the latest 50 messages, oldest first, and pages backward', async () => {
    const latestPage = await patient.api.listMessages({});
    const olderPage = await patient.api.listMessages({ beforeId: latestPage.nextCursor });

    expect(getTexts(latestPage.items)).toEqual(texts.slice(10));
    expect(olderPage).toEqual({ items: messages.slice(0, 10), nextCursor: null });
  });

  it('pages forward from afterId', async () => {
    const firstPage = await patient.api.listMessages({ afterId: messages[1].id });
    const secondPage = await patient.api.listMessages({ afterId: firstPage.nextCursor });

    expect(getTexts(firstPage.items)).toEqual(texts.slice(2, 52));
    expect(secondPage).toEqual({ items: messages.slice(52), nextCursor: null });
  });

  it("answers not_found for an afterId from another patient's conversation", async () => {
    const otherPatient = await app.createPatient();

    await expect(otherPatient.api.listMessages({ afterId: messages[0].id })).rejects.toMatchObject({
      reason: 'not_found',
    });
  });
});

describe('read receipts', () => {
  it('marks messages up to messageId and lowers the unread count', async () => {
    const { patient, patientId, patientSocket, staffSocket } = await createConversation(app);
    const messages = await Promise.all(
      createNumberedTexts(3).map((text) => staffSocket.sendMessage({ patientId, text })),
    );

    patientSocket.sendFrame('read', { messageId: messages[1].id });

    const { readAt } = await staffSocket.waitForData('read');
    const { items } = await patient.api.listMessages({});
    expect(items.map((message) => message.readAt)).toEqual([readAt, readAt, null]);
    expect((await patient.api.getProfile()).unreadMessageCount).toBe(1);
  });

  it("leaves the reader's own messages unread", async () => {
    const { patient, patientSocket } = await createConversation(app);
    const message = await patientSocket.sendMessage({ text: 'Thank you' });

    patientSocket.sendFrame('read', { messageId: message.id });
    await patientSocket.flushFrames();

    expect((await patient.api.listMessages({})).items[0].readAt).toBeNull();
  });

  it('changes nothing when a second staff member reads the message', async () => {
    const { staff, patientId, patientSocket, staffSocket } = await createConversation(app);
    const adminSocket = await connectSocket(app.url, app.admin);
    const { id: messageId } = await patientSocket.sendMessage({ text: 'Thank you' });
    staffSocket.sendFrame('read', { patientId, messageId });
    const { readAt } = await patientSocket.waitForData('read');

    adminSocket.sendFrame('read', { patientId, messageId });
    await adminSocket.flushFrames();

    expect((await staff.api.listMessages(patientId, {})).items[0].readAt).toBe(readAt);
    expect((await staff.api.getPatient(patientId)).unreadMessageCount).toBe(0);
  });
});

describe('other events', () => {
  it('relays typing to the other participants only', async () => {
    const { patientId, patientSocket, staffSocket } = await createConversation(app);

    staffSocket.sendFrame('typing', { patientId });

    expect((await patientSocket.waitForData('typing')).senderName).toBe('Priya Nair');
    await staffSocket.flushFrames();
    expect(staffSocket.listData('typing')).toEqual([]);
  });

  it('announces a published plan to the patient', async () => {
    const { staff, patientId, patientSocket } = await createConversation(app);

    await publishPlan(staff, patientId, { items: [buildPlanItem()] });

    expect(await patientSocket.waitForData('changes.available')).toEqual({ patientId });
  });

  it("announces a patient's journal entry to her provider", async () => {
    const { patient, patientId, staffSocket } = await createConversation(app);

    await patient.api.putJournalEntry(randomUUID(), buildJournalEntry());

    expect(await staffSocket.waitForData('changes.available')).toEqual({ patientId });
  });

  it("announces a patient's deactivation to her provider", async () => {
    const { patientId, staffSocket } = await createConversation(app);

    await app.admin.api.deactivatePatient(patientId);

    expect(await staffSocket.waitForData('changes.available')).toEqual({ patientId });
  });

  it('reports the current cursor and unread count in session.ready', async () => {
    const { staff, patient, patientId, staffSocket } = await createConversation(app);
    await publishPlan(staff, patientId, { items: [buildPlanItem()] });
    await staffSocket.sendMessage({ patientId, text: 'Your plan is ready' });

    const socket = await connectSocket(app.url, patient);

    const { cursor } = await patient.api.getChanges({});
    expect(socket.listData('session.ready')).toEqual([{ cursor, unreadMessageCount: 1 }]);
  });
});

it('audits a staff message', async () => {
  const { staff, patientId, staffSocket } = await createConversation(app);

  await staffSocket.sendMessage({ patientId, text: 'Good morning' });

  const { items } = await app.admin.api.listAuditEvents({ patientId });
  expect(items[0]).toMatchObject({ action: 'messages.send', staffId: staff.id });
});
