import { randomUUID } from 'node:crypto';

import { LIMITS } from '@sorrel/contracts';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import {
  AUTHENTICATION_TIMEOUT_MS,
  RATE_LIMIT,
} from '../../apps/api/src/modules/realtime/client-socket';
import { connectSocket, openSocket } from '../support/test-socket';
import { createConversation } from './support/conversation';
import { startTestApp } from './support/test-app';

const SEED = 20_270_108;
const EVENTS = ['session.authenticate', 'message.send', 'typing', 'read', 'ping'];

const app = await startTestApp();

describe('invalid frames', () => {
  it.each([
    ['too_big', 'a'.repeat(LIMITS.messageLength + 1)],
    ['too_small', ' \n '],
    ['invalid_character', 'a\u0000b'],
  ])('reports text that is %s with the id of its message', async (code, text) => {
    const { patientSocket } = await createConversation(app);
    const id = randomUUID();

    patientSocket.sendFrame('message.send', { id, text });

    expect(await patientSocket.waitForData('error')).toMatchObject({
      reason: 'validation_failed',
      fieldErrors: { text: code },
      messageId: id,
    });
  });

  it('requires patientId from staff', async () => {
    const { staffSocket } = await createConversation(app);

    staffSocket.sendFrame('typing');

    expect((await staffSocket.waitForData('error')).fieldErrors).toHaveProperty('patientId');
  });

  it('answers arbitrary text, JSON and bytes with validation_failed', async () => {
    const { patientSocket } = await createConversation(app);
    const arbitrary = fc.oneof(fc.string({ unit: 'grapheme' }), fc.json(), fc.uint8Array());
    const payloads = [...fc.sample(arbitrary, { seed: SEED, numRuns: 150 }), '['.repeat(8_000)];

    for (const payload of payloads) patientSocket.webSocket.send(payload);
    await patientSocket.flushFrames();

    const reasons = patientSocket.listData('error').map(({ reason }) => reason);
    expect(reasons).toEqual(payloads.map(() => 'validation_failed'));
  });

  it.each(EVENTS)('causes no server error or partial write with random %s data', async (event) => {
    const { patientId, patientSocket, staffSocket } = await createConversation(app);
    const id = fc.oneof(fc.uuid(), fc.jsonValue());
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.constant('\ud800'), fc.jsonValue());
    const fields = { id, text, photoId: id, messageId: id, token: text };
    const data = fc.oneof(
      fc.jsonValue(),
      fc.record({ ...fields, patientId: id }, { requiredKeys: [] }),
      fc.record({
        id,
        text,
        patientId: fc.constant(patientId),
        photoId: fc.option(id, { freq: 2 }),
      }),
    );

    for (const socket of [patientSocket, staffSocket]) {
      for (const value of fc.sample(data, { seed: SEED, numRuns: 100 }))
        socket.sendFrame(event, value);
      await socket.flushFrames();
    }

    const errors = [...patientSocket.listData('error'), ...staffSocket.listData('error')];
    const clientReasons = ['validation_failed', 'not_found'];
    expect(errors.filter(({ reason }) => !clientReasons.includes(reason))).toEqual([]);
    const [counts] = await app.database.queryRows(
      `select message_sequence as sequence, unread_by_patient_count + unread_by_staff_count as unread,
        (select count(*)::int from messages where patient_id = $1) as stored
      from patients where id = $1`,
      [patientId],
    );
    expect(counts).toMatchObject({ sequence: counts.stored, unread: counts.stored });
  });
});

describe('limits', () => {
  it.each(EVENTS)('closes the socket after a %s frame over 16 kB', async (event) => {
    const socket = await connectSocket(app.url, app.admin);

    socket.sendFrame(event, { id: randomUUID(), text: 'a'.repeat(LIMITS.socketFrameBytes) });

    expect((await socket.waitForClose()).code).toBe(1009);
  });

  it('closes a socket that exceeds the frame rate limit', async () => {
    const socket = await connectSocket(app.url, app.admin);

    for (let index = 0; index <= 2 * RATE_LIMIT.frameCount; index += 1) socket.sendFrame('ping');

    expect(await socket.waitForClose()).toEqual({ code: 1008, reason: 'rate_limited' });
  });

  it('closes a socket that does not authenticate in time', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    const socket = await openSocket(app.url);

    vi.advanceTimersByTime(AUTHENTICATION_TIMEOUT_MS);

    expect((await socket.waitForClose()).code).toBe(1008);
  });
});
