import { randomUUID } from 'node:crypto';

import { ChatConnection, createChatThread } from '@sorrel/client';
import getPort from 'get-port';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import WebSocket from 'ws';

import { startApiProcess } from '../support/api-process';
import { startTestServer } from '../support/test-server';
import { connectSocket } from '../support/test-socket';
import { waitUntil } from '../support/wait-until';
import { createConversation, createNumberedTexts } from './support/conversation';

// Node 20 has no global WebSocket.
vi.stubGlobal('WebSocket', WebSocket);

const server = await startTestServer();
const secondApi = await startApiProcess({ ...server.environment, PORT: String(await getPort()) });
afterAll(async () => {
  await secondApi.stop();
  await server.stop();
});

/** The chat client of a new patient's phone, with its thread open on the first instance. */
async function openPatientThread() {
  const patient = await server.createPatient();
  const connection = new ChatConnection({
    baseUrl: server.url,
    getToken: () => patient.token,
    onSessionError: (reason) => expect.unreachable(`The session ended with ${reason}`),
  });
  const { composer, history, outbox } = createChatThread({
    ...patient.api,
    connection,
    patientId: patient.id,
    ownSide: 'patient',
    createId: randomUUID,
  });
  connection.start();
  onTestFinished(() => connection.stop());
  await waitUntil('the connection is ready', () => connection.isReady);
  history.setVisible(true);

  return {
    patient,
    connection,
    outbox,
    getTexts: () => history.store.getState().messages.map(({ text }) => text),
    /** Resolves when the first is acknowledged, while the others are still in flight. */
    sendTexts(texts) {
      for (const text of texts) {
        composer.setText(text);
        composer.sendDraft();
      }
      return new Promise((resolve) => outbox.store.subscribe(resolve));
    },
  };
}

describe('two API instances', () => {
  it('relay a message and its read receipt', async () => {
    const { patient, patientId, staffSocket } = await createConversation(server);
    const patientSocket = await connectSocket(secondApi.url, patient);

    await staffSocket.sendMessage({ patientId, text: 'Good morning' });
    const { id: messageId } = await patientSocket.waitForData('message.new');
    patientSocket.sendFrame('read', { messageId });

    expect(await staffSocket.waitForData('read')).toMatchObject({ messageId });
  });

  it('close the socket of a patient who is deactivated on the other instance', async () => {
    const patient = await server.createPatient();
    const patientSocket = await connectSocket(secondApi.url, patient);

    await server.admin.api.deactivatePatient(patient.id);

    expect(await patientSocket.waitForClose()).toEqual({ code: 4401, reason: 'not_patient' });
  });
});

describe('an API restart', () => {
  it('stores messages that were in flight at SIGKILL once and in order', async () => {
    const { patient, sendTexts, getTexts } = await openPatientThread();
    const texts = createNumberedTexts(30);
    await sendTexts(texts);

    await server.stopApi('SIGKILL');
    await server.startApi();

    await expect.poll(getTexts).toEqual(texts);
    expect((await patient.api.listMessages({})).items.map(({ text }) => text)).toEqual(texts);
  });

  it('delivers messages that staff sent through another instance meanwhile', async () => {
    const { patient, sendTexts, getTexts } = await openPatientThread();
    await sendTexts(['Hello']);
    const staffSocket = await connectSocket(secondApi.url, server.admin);
    const texts = createNumberedTexts(60);

    await server.stopApi('SIGKILL');
    await Promise.all(
      texts.map((text) => staffSocket.sendMessage({ patientId: patient.id, text })),
    );
    await server.startApi();

    await expect.poll(getTexts).toEqual(['Hello', ...texts]);
  });

  it('exits cleanly on SIGTERM while sockets are open', async () => {
    await createConversation(server);
    onTestFinished(() => server.startApi());

    expect(await server.stopApi('SIGTERM')).toBe(0);
  });
});

describe('lost database connections', () => {
  it('leave each message in flight either stored once or failed with its text', async () => {
    const { patient, outbox, sendTexts } = await openPatientThread();
    const texts = createNumberedTexts(30, 'Confidential');
    const listOutgoingMessages = () => outbox.store.getState().outgoingMessages;
    await sendTexts(texts);

    await server.database.terminateConnections();

    await waitUntil('no message is in flight', () =>
      listOutgoingMessages().every(({ status }) => status === 'failed'),
    );
    await expect
      .poll(async () => {
        const { items } = await patient.api.listMessages({});
        return [...items, ...listOutgoingMessages()].map(({ text }) => text).sort();
      })
      .toEqual(texts.sort());
    expect(server.getOutput()).not.toContain('Confidential');
  });

  it('delay a message until the database returns, without ending the session', async () => {
    const { connection, sendTexts, getTexts } = await openPatientThread();
    await server.database.setConnectionsAllowed(false);
    await server.database.terminateConnections();
    await waitUntil('the connection is lost', () => !connection.isReady);
    void sendTexts(['Anyone there?']);

    await server.database.setConnectionsAllowed(true);

    await expect.poll(getTexts).toEqual(['Anyone there?']);
  });
});
