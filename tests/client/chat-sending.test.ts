import { ApiError } from '@sorrel/client';
import { LIMITS } from '@sorrel/contracts';
import { describe, expect, it, vi } from 'vitest';

import { createChatFixture } from './chat-fixture';

describe('outbox', () => {
  it('holds a message until the server acknowledges it', async () => {
    const { outbox, openThread, sendText, getTexts } = await createChatFixture();
    await openThread();

    sendText('  Thank you  ');

    expect(outbox.store.getState().outgoingMessages).toMatchObject([{ text: 'Thank you' }]);
    await expect.poll(getTexts).toEqual(['Thank you']);
    expect(outbox.store.getState().outgoingMessages).toEqual([]);
  });

  it('resends with the same id when the acknowledgment was lost', async () => {
    const { server, openThread, sendText, getTexts, countFrames } = await createChatFixture();
    await openThread();
    server.isDroppingReplies = true;
    sendText('Thank you');
    await expect.poll(() => server.messages).toHaveLength(1);

    server.dropSockets();
    server.isDroppingReplies = false;

    await expect.poll(() => countFrames('message.send')).toBe(2);
    await expect.poll(getTexts).toEqual(['Thank you']);
    expect(server.messages).toHaveLength(1);
  });

  it('resends unacknowledged messages before a draft that waits for the connection', async () => {
    const { server, connection, openThread, startConnection, sendText, getTexts } =
      await createChatFixture();
    await openThread();
    server.dropSockets();
    sendText('1');
    sendText('2');
    connection.stop();
    sendText('3');

    await startConnection();

    await expect.poll(getTexts).toEqual(['1', '2', '3']);
  });

  it('delivers a rejected message on retry', async () => {
    const { server, outbox, openThread, sendText, getTexts } = await createChatFixture();
    await openThread();
    server.isRejectingMessages = true;
    sendText('Thank you');
    await expect.poll(() => outbox.store.getState().outgoingMessages[0].status).toBe('failed');
    server.isRejectingMessages = false;

    outbox.retryMessage(outbox.store.getState().outgoingMessages[0]);

    await expect.poll(getTexts).toEqual(['Thank you']);
  });
});

describe('a draft without a connection', () => {
  it('stays in the input after Send and is delivered on connect', async () => {
    const { composer, startConnection, sendText, getTexts } = await createChatFixture();
    sendText('Thank you');
    expect(composer.store.getState().draft.text).toBe('Thank you');

    await startConnection();

    await expect.poll(getTexts).toEqual(['Thank you']);
    expect(composer.store.getState().draft.text).toBe('');
  });

  it('is not delivered when Send was not pressed', async () => {
    const { server, composer, startConnection, flushFrames } = await createChatFixture();
    composer.setText('Thank you');

    await startConnection();
    await flushFrames();

    expect(server.messages).toEqual([]);
  });

  it('is not delivered when it was edited after Send', async () => {
    const { server, composer, startConnection, flushFrames, sendText } = await createChatFixture();
    sendText('Thank you');
    composer.setText('Thank you, but I do n');

    await startConnection();
    await flushFrames();

    expect(server.messages).toEqual([]);
  });
});

describe('composer', () => {
  it('keeps a draft that is over the length limit', async () => {
    const { composer, outbox, openThread, sendText } = await createChatFixture();
    await openThread();
    const text = 'a'.repeat(LIMITS.messageLength + 1);

    sendText(text);

    expect(composer.store.getState().draft.text).toBe(text);
    expect(outbox.store.getState().outgoingMessages).toEqual([]);
  });

  it('sends one typing frame for consecutive keystrokes', async () => {
    const { composer, openThread, flushFrames, countFrames } = await createChatFixture();
    await openThread();
    vi.useFakeTimers({ toFake: ['Date'] });

    for (const text of ['T', 'Th', 'Tha']) composer.setText(text);
    await flushFrames();

    expect(countFrames('typing')).toBe(1);
  });

  it('keeps a photo error while the caption is typed', async () => {
    const { composer } = await createChatFixture();
    composer.setPhotoError('upload_failed');

    composer.setText('My lunch');

    expect(composer.store.getState().photoError).toBe('upload_failed');
  });

  it('clears a photo error when the text is sent', async () => {
    const { composer, sendText } = await createChatFixture();
    composer.setPhotoError('upload_failed');

    sendText('My lunch');

    expect(composer.store.getState().photoError).toBeNull();
  });

  it('rejects a photo over 10 MB without uploading it', async () => {
    const { composer, uploadPhoto } = await createChatFixture();

    await composer.attachPhoto(new ArrayBuffer(LIMITS.photoBytes + 1));

    expect(composer.store.getState().photoError).toBe('too_large');
    expect(uploadPhoto).not.toHaveBeenCalled();
  });

  it.each([
    ['validation_failed', { photo: 'invalid_image' }, 'not_image'],
    ['validation_failed', { photo: 'too_many_pixels' }, 'too_many_pixels'],
    ['payload_too_large', {}, 'too_large'],
    ['network_error', {}, 'upload_failed'],
  ])('keeps the text when an upload fails with %s %j', async (reason, fieldErrors, photoError) => {
    const { composer, uploadPhoto } = await createChatFixture();
    uploadPhoto.mockRejectedValueOnce(new ApiError(reason, 'The upload failed', fieldErrors));
    composer.setText('My lunch');

    await composer.attachPhoto(new ArrayBuffer(1));

    expect(composer.store.getState()).toMatchObject({ photoError, draft: { text: 'My lunch' } });
  });
});
