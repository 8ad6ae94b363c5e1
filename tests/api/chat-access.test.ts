import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { RealtimeGateway } from '../../apps/api/src/modules/realtime/realtime.gateway';
import { buildJournalEntry } from '../support/builders';
import { createUniqueEmail } from '../support/test-clinic';
import { createJpeg } from '../support/test-images';
import { connectSocket, openAccountSocket, openSocket } from '../support/test-socket';
import { createConversation } from './support/conversation';
import { startTestApp } from './support/test-app';

const app = await startTestApp();

describe('accounts outside a conversation', async () => {
  const { staff, patient, patientId, patientSocket } = await createConversation(app);
  const photo = await patient.api.uploadPhoto(await createJpeg());
  const message = await patientSocket.sendMessage({ text: 'My lunch', photoId: photo.id });

  const inactivePatient = await app.createPatient();
  await app.admin.api.deactivatePatient(inactivePatient.id);
  const removedStaff = await app.createStaff();
  await app.admin.api.putCareTeam(patientId, { staffIds: [staff.id, removedStaff.id] });
  await app.admin.api.deactivateStaff(removedStaff.id);
  const invitation = await app.invitePatient();

  const accounts = {
    anonymous: { headers: {} },
    'another patient': await app.createPatient({ staff }),
    'an inactive patient': inactivePatient,
    'a patient before the disclaimer': await app.signInPatient(invitation.email, invitation.code),
    'unassigned staff': await app.createStaff(),
    'removed staff': removedStaff,
    'a staff cookie used as a token': { token: staff.cookie.split('=')[1] },
    'a staff cookie from another origin': {
      headers: { ...staff.headers, Origin: 'https://blog.example.com' },
    },
  };
  const frameData = {
    'message.send': { patientId, id: randomUUID(), text: 'Intrusion' },
    typing: { patientId },
    read: { patientId, messageId: message.id },
  };

  describe.each(Object.keys(frameData))('%s', (event) => {
    it('closes a socket that has not authenticated', async () => {
      const socket = await openSocket(app.url, staff.headers);

      socket.sendFrame(event, frameData[event]);

      expect((await socket.waitForClose()).code).toBe(4401);
      expect((await patient.api.listMessages({})).items).toEqual([message]);
    });

    it.each([
      ['anonymous', 'session_expired'],
      ['an inactive patient', 'not_patient'],
      ['a patient before the disclaimer', 'disclaimer_required'],
      ['removed staff', 'session_expired'],
      ['a staff cookie used as a token', 'session_expired'],
      ['a staff cookie from another origin', 'forbidden'],
    ])('closes the socket of %s with %s', async (accountName, reason) => {
      const socket = await openAccountSocket(app.url, accounts[accountName]);

      socket.sendFrame(event, frameData[event]);

      expect(await socket.waitForClose()).toEqual({ code: 4401, reason });
      expect((await patient.api.listMessages({})).items).toEqual([message]);
    });

    it.each(['another patient', 'unassigned staff'])(
      'answers %s with not_found',
      async (accountName) => {
        const socket = await connectSocket(app.url, accounts[accountName]);

        socket.sendFrame(event, frameData[event]);

        expect((await socket.waitForData('error')).reason).toBe('not_found');
        expect((await patient.api.listMessages({})).items).toEqual([message]);
      },
    );
  });

  it.each([
    ['anonymous', 401, 401],
    ['another patient', 404, 401],
    ['an inactive patient', 401, 401],
    ['unassigned staff', 401, 404],
    ['removed staff', 401, 401],
  ])('denies the photo to %s', async (accountName, patientRouteStatus, staffRouteStatus) => {
    const getStatus = async (prefix) =>
      (await app.sendRequest(accounts[accountName], 'GET', `${prefix}/photos/${photo.id}`)).status;

    expect(await getStatus('/me')).toBe(patientRouteStatus);
    expect(await getStatus(`/patients/${patientId}`)).toBe(staffRouteStatus);
  });

  it("denies the photo to unassigned staff through their own patient's route", async () => {
    const otherStaff = accounts['unassigned staff'];
    const ownPatient = await app.invitePatient({ staff: otherStaff });

    const path = `/patients/${ownPatient.id}/photos/${photo.id}`;

    expect((await app.sendRequest(otherStaff, 'GET', path)).status).toBe(404);
  });
});

describe('event delivery', () => {
  /** Causes every type of event in the conversation and returns those that `socket` received. */
  async function listReceivedEvents(socket, { patient, patientId, patientSocket }) {
    const adminSocket = await connectSocket(app.url, app.admin);
    const { id: messageId } = await adminSocket.sendMessage({ patientId, text: 'Good morning' });
    await app.admin.api.updatePatient(patientId, { allergens: ['soy'] });
    await patient.api.putJournalEntry(randomUUID(), buildJournalEntry());
    patientSocket.sendFrame('read', { messageId });
    patientSocket.sendFrame('typing');
    // One patient's events are relayed in order, so all have been once this is acknowledged.
    await patientSocket.sendMessage({ text: 'Thank you' });
    await socket.flushFrames();
    const events = socket.frames.filter(({ data }) => data.patientId).map(({ event }) => event);
    return [...new Set(events)];
  }

  it('reaches assigned staff', async () => {
    const conversation = await createConversation(app);

    expect(await listReceivedEvents(conversation.staffSocket, conversation)).toEqual([
      'message.new',
      'changes.available',
      'read',
      'typing',
    ]);
  });

  it.each([
    ['another patient', () => app.createPatient()],
    ['unassigned staff', () => app.createStaff()],
  ])('skips %s', async (_description, createAccount) => {
    const socket = await connectSocket(app.url, await createAccount());

    expect(await listReceivedEvents(socket, await createConversation(app))).toEqual([]);
  });

  it('stops on the open socket of a staff member who is unassigned', async () => {
    const conversation = await createConversation(app);

    await app.admin.api.putCareTeam(conversation.patientId, { staffIds: [] });

    expect(await listReceivedEvents(conversation.staffSocket, conversation)).toEqual([]);
  });

  it('stops on the open socket of an admin who becomes a coach', async () => {
    const conversation = await createConversation(app);
    const secondAdmin = await app.createStaff({ role: 'admin' });
    const socket = await connectSocket(app.url, secondAdmin);

    await app.admin.api.updateStaff(secondAdmin.id, { role: 'coach' });

    expect(await listReceivedEvents(socket, conversation)).toEqual([]);
  });
});

describe('an open socket', () => {
  it.each([
    ['deactivation', 'not_patient', ({ id }) => app.admin.api.deactivatePatient(id)],
    ['sign-out', 'session_expired', (patient) => patient.api.signOut()],
    [
      'a new address',
      'session_expired',
      ({ id }) => app.admin.api.updatePatient(id, { email: createUniqueEmail() }),
    ],
  ])('of a patient closes on %s with %s', async (_description, reason, revokeSession) => {
    const { patient, patientSocket } = await createConversation(app);

    await revokeSession(patient);

    expect(await patientSocket.waitForClose()).toEqual({ code: 4401, reason });
  });

  it.each([
    ['removal', ({ id }) => app.admin.api.deactivateStaff(id)],
    ['sign-out', (staff) => staff.api.signOut()],
  ])('of a staff member closes on %s', async (_description, revokeSession) => {
    const { staff, staffSocket } = await createConversation(app);

    await revokeSession(staff);

    expect(await staffSocket.waitForClose()).toEqual({ code: 4401, reason: 'session_expired' });
  });

  it('of a staff member closes at the periodic check after the session expires', async () => {
    const { staff, staffSocket } = await createConversation(app);
    await app.database.queryRows(
      "update sessions set expires_at = '2020-01-01' where account_id = $1",
      [staff.id],
    );

    await app.nestApp.get(RealtimeGateway).checkSockets();

    expect(await staffSocket.waitForClose()).toEqual({ code: 4401, reason: 'session_expired' });
  });

  it('stays open when the patient signs out on another device', async () => {
    const { patient, patientSocket } = await createConversation(app);
    const tablet = await app.signInPatient(patient.email);
    const tabletSocket = await connectSocket(app.url, tablet);

    await tablet.api.signOut();
    await tabletSocket.waitForClose();

    expect(await patientSocket.sendMessage({ text: 'Still here' })).toMatchObject({ sequence: 1 });
  });
});
