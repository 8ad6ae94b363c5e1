import { randomUUID } from 'node:crypto';

import { ApiError } from '@sorrel/client';
import { describe, expect, it, vi } from 'vitest';

import { createChatFixture } from './chat-fixture';

function addStaffMessages(server, texts) {
  for (const text of texts) server.addMessage('staff', text);
}

describe('loading', () => {
  it('makes no request until the thread is visible', async () => {
    const { listMessages, startConnection } = await createChatFixture();

    await startConnection();

    expect(listMessages).not.toHaveBeenCalled();
  });

  it('prepends older pages until the first message', async () => {
    const { server, history, openThread, getTexts } = await createChatFixture();
    addStaffMessages(server, ['1', '2', '3', '4', '5']);
    await openThread();
    expect(getTexts()).toEqual(['3', '4', '5']);

    await history.loadOlderMessages();

    expect(getTexts()).toEqual(['1', '2', '3', '4', '5']);
    expect(history.store.getState().hasOlderMessages).toBe(false);
  });

  it('keeps its messages when a request fails', async () => {
    const { server, history, listMessages, openThread, getTexts } = await createChatFixture();
    addStaffMessages(server, ['1']);
    await openThread();
    listMessages.mockRejectedValueOnce(new ApiError('timeout', 'timeout of 15000ms exceeded'));

    await history.loadLatestMessages();

    expect(history.store.getState().latestStatus).toBe('failed');
    expect(getTexts()).toEqual(['1']);
  });

  it('discards its messages when the server no longer finds the conversation', async () => {
    const { server, history, listMessages, openThread, getTexts } = await createChatFixture();
    addStaffMessages(server, ['1']);
    await openThread();
    listMessages.mockRejectedValueOnce(new ApiError('not_found', 'patientId was not found'));

    await history.loadLatestMessages();

    expect(getTexts()).toEqual([]);
  });

  it("ignores another patient's message on a shared connection", async () => {
    const { server, openThread, flushFrames, getTexts } = await createChatFixture();
    const message = server.addMessage('staff', 'Hers');
    await openThread();

    const data = { ...message, id: randomUUID(), patientId: randomUUID(), text: 'Not hers' };
    server.broadcastFrame({ event: 'message.new', data });
    await flushFrames();

    expect(getTexts()).toEqual(['Hers']);
  });
});

describe('recovery after a dropped socket', () => {
  it('shows several pages of missed messages once and in order', async () => {
    const { server, openThread, getTexts } = await createChatFixture();
    addStaffMessages(server, ['1']);
    await openThread();

    server.dropSockets();
    addStaffMessages(server, ['2', '3', '4', '5', '6', '7', '8']);

    await expect.poll(getTexts).toEqual(['1', '2', '3', '4', '5', '6', '7', '8']);
  });

  it('fetches from before a sequence gap, not from the latest message', async () => {
    const { server, openThread, getTexts } = await createChatFixture();
    server.addMessage('patient', '1');
    await openThread();
    server.isDroppingReplies = true;
    addStaffMessages(server, ['2', '3', '4', '5']);
    server.isDroppingReplies = false;
    addStaffMessages(server, ['6']);
    await expect.poll(getTexts).toEqual(['1', '6']);

    server.dropSockets();

    await expect.poll(getTexts).toEqual(['1', '2', '3', '4', '5', '6']);
  });

  it('shows a read receipt that it missed', async () => {
    const { server, history, openThread } = await createChatFixture();
    const message = server.addMessage('patient', 'Is frozen salmon as good?');
    await openThread();

    server.dropSockets();
    server.markMessagesRead('staff', message.id);

    await expect.poll(() => history.store.getState().messages[0].readAt).toBe(message.readAt);
  });
});

describe('read receipts', () => {
  it('marks an incoming message as read while the thread is visible', async () => {
    const { server, openThread } = await createChatFixture();
    await openThread();

    const message = server.addMessage('staff', 'Good morning');

    await expect.poll(() => message.readAt).not.toBeNull();
  });

  it('leaves an incoming message unread while the thread is hidden', async () => {
    const { server, history, openThread, flushFrames, getTexts } = await createChatFixture();
    await openThread();
    history.setVisible(false);

    const message = server.addMessage('staff', 'Good morning');
    await expect.poll(getTexts).toEqual(['Good morning']);
    await flushFrames();

    expect(message.readAt).toBeNull();
  });

  it('applies a receipt that arrives before the page with its message', async () => {
    const { server, history, listMessages, openThread, flushFrames } = await createChatFixture();
    const message = server.addMessage('patient', 'Thank you');
    listMessages.mockImplementationOnce(async (query) => {
      const stalePage = server.listMessages(query);
      server.markMessagesRead('staff', message.id);
      await flushFrames();
      return stalePage;
    });

    await openThread();

    expect(history.store.getState().messages[0].readAt).toBe(message.readAt);
  });
});

describe('typing indicator', () => {
  it("ends when the sender's message arrives", async () => {
    const { server, typingIndicator, openThread, flushFrames } = await createChatFixture();
    await openThread();
    const senderNames = [];
    typingIndicator.store.subscribe((state) => senderNames.push(state.typingSender?.senderName));

    server.sendStaffTyping();
    server.addMessage('staff', 'Good morning');
    await flushFrames();

    expect(senderNames).toEqual(['Elena Brooks', undefined]);
  });

  it('ends five seconds after the last typing frame', async () => {
    const { server, typingIndicator, openThread, flushFrames } = await createChatFixture();
    await openThread();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    server.sendStaffTyping();
    await flushFrames();
    expect(typingIndicator.store.getState().typingSender).not.toBeNull();

    vi.advanceTimersByTime(5_000);

    expect(typingIndicator.store.getState().typingSender).toBeNull();
  });
});
