import { randomUUID } from 'node:crypto';

import { ChatConnection, createChatThread } from '@sorrel/client';
import { expect, onTestFinished, vi } from 'vitest';
import WebSocket from 'ws';

import { FakeChatServer } from '../../dev/fakes/fake-chat-server';

// Node 20 has no global WebSocket.
vi.stubGlobal('WebSocket', WebSocket);

/** A patient's connection and thread against the in-memory server. The connection is stopped. */
export async function createChatFixture(connectionOptions = {}) {
  const server = await FakeChatServer.start();
  const onSessionError = vi.fn();
  const listMessages = vi.fn(async (query) => server.listMessages(query));
  const uploadPhoto = vi.fn(async () => ({ id: randomUUID(), imageUrl: '/v1/me/photos/1' }));
  const connection = new ChatConnection({
    baseUrl: server.baseUrl,
    getToken: () => server.token,
    onSessionError,
    ...connectionOptions,
  });
  const thread = createChatThread({
    connection,
    patientId: server.patientId,
    ownSide: 'patient',
    createId: randomUUID,
    listMessages,
    uploadPhoto,
  });
  onTestFinished(async () => {
    vi.useRealTimers();
    connection.stop();
    await server.stop();
  });

  async function startConnection() {
    connection.start();
    await expect.poll(() => connection.isReady).toBe(true);
  }

  return {
    ...thread,
    thread,
    server,
    connection,
    onSessionError,
    listMessages,
    uploadPhoto,
    startConnection,
    async openThread() {
      await startConnection();
      thread.history.setVisible(true);
      await expect.poll(() => thread.history.store.getState().hasLoaded).toBe(true);
    },
    /** Resolves once each side has handled every frame that the other sent before this call. */
    flushFrames() {
      return new Promise((resolve) => {
        connection.subscribe((frame) => frame.event === 'pong' && resolve());
        connection.sendPing();
      });
    },
    sendText(text) {
      thread.composer.setText(text);
      thread.composer.sendDraft();
    },
    getTexts: () => thread.history.store.getState().messages.map((message) => message.text),
    countFrames: (event) => server.receivedFrames.filter((frame) => frame.event === event).length,
  };
}
