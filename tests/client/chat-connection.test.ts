import { describe, expect, it } from 'vitest';

import { createChatFixture } from './chat-fixture';

describe('ChatConnection', () => {
  it('sends the token in its first frame', async () => {
    const { server, startConnection } = await createChatFixture();

    await startConnection();

    expect(server.receivedFrames).toEqual([
      { event: 'session.authenticate', data: { token: server.token } },
    ]);
  });

  it('stops and reports the reason when the session is rejected', async () => {
    const { connection, onSessionError } = await createChatFixture({ getToken: () => 'revoked' });

    connection.start();

    await expect.poll(() => onSessionError).toHaveBeenCalledWith('session_expired');
    expect(connection.statusStore.getState()).toBe('stopped');
  });

  it('reconnects after the socket drops', async () => {
    const { server, connection, startConnection } = await createChatFixture();
    await startConnection();
    const statuses = [];
    connection.statusStore.subscribe((status) => statuses.push(status));

    server.dropSockets();

    await expect.poll(() => statuses).toEqual(['disconnected', 'ready']);
  });

  it('keeps one socket while pings are answered', async () => {
    const { startConnection, countFrames } = await createChatFixture({ pingIntervalMs: 10 });

    await startConnection();

    await expect.poll(() => countFrames('ping')).toBeGreaterThan(3);
    expect(countFrames('session.authenticate')).toBe(1);
  });

  it('replaces an open socket that stops answering pings', async () => {
    const { server, startConnection, countFrames } = await createChatFixture({
      pingIntervalMs: 10,
      replyTimeoutMs: 300,
    });
    await startConnection();
    const connectionCount = countFrames('session.authenticate');

    server.isDroppingReplies = true;

    await expect.poll(() => countFrames('session.authenticate')).toBeGreaterThan(connectionCount);
  });

  it('ignores an event from a newer server', async () => {
    const { server, connection, startConnection, flushFrames } = await createChatFixture();
    await startConnection();
    const events = [];
    connection.subscribe((frame) => events.push(frame.event));

    server.broadcastFrame({ event: 'message.edited', data: {} });
    await flushFrames();

    expect(events).toEqual(['pong']);
  });
});
