import fc from 'fast-check';
import { expect, test } from 'vitest';

import { startTestApp } from '../api/support/test-app';
import {
  buildJournalDraft,
  buildLogDraft,
  fetchServerRecords,
  startSignedInDevice,
} from './test-device';

const app = await startTestApp();

const RECORD_KINDS = {
  log: {
    buildDraft: buildLogDraft,
    listRecords: (device) => device.listLogEntries(),
    saveRecord: (device, record, note) => device.actions.saveLogEntry({ ...record, note }),
    deleteRecord: (device, recordId) => device.actions.deleteLogEntry(recordId),
  },
  journal: {
    buildDraft: buildJournalDraft,
    listRecords: (device) => device.listJournalEntries(),
    saveRecord: (device, record, body) => device.actions.saveJournalEntry({ ...record, body }),
    deleteRecord: (device, recordId) => device.actions.deleteJournalEntry(recordId),
  },
};

function selectRecord({ device, kind, recordIndex }) {
  const records = kind.listRecords(device);
  return records[recordIndex % records.length];
}

// `expectedTexts` maps a record id to the text of its latest write, whichever device made it.
const COMMANDS = {
  async create({ device, kind, text, expectedTexts }) {
    const record = kind.buildDraft();
    await kind.saveRecord(device, record, text);
    expectedTexts.set(record.id, text);
  },
  async edit({ text, expectedTexts, ...step }) {
    const record = selectRecord(step);
    if (!record) return;
    await step.kind.saveRecord(step.device, record, text);
    expectedTexts.set(record.id, text);
  },
  async delete({ expectedTexts, ...step }) {
    const record = selectRecord(step);
    if (!record) return;
    await step.kind.deleteRecord(step.device, record.id);
    expectedTexts.delete(record.id);
  },
  setFault: ({ device, fault }) => device.network.setFault(fault),
  disconnect: ({ device }) => device.network.setOnline(false),
  reconnect: ({ device }) => device.reconnect(),
  sync: ({ device }) => device.refresh(),
  restart: ({ device }) => device.restart(),
};

const stepsArbitrary = fc.array(
  fc.record({
    commandName: fc.constantFrom(...Object.keys(COMMANDS)),
    deviceIndex: fc.nat(1),
    kindName: fc.constantFrom(...Object.keys(RECORD_KINDS)),
    recordIndex: fc.nat(10),
    fault: fc.constantFrom('timeout', 'lost_response', 'server_error'),
  }),
  { maxLength: 120, size: 'max' },
);

function listTexts(logEntries, journalEntries) {
  return [...logEntries, ...journalEntries].map(({ id, note, body }) => [id, note ?? body]).sort();
}

test('two devices and the server end equal after any writes, faults and restarts', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const patient = await app.createPatient();
    const devices = [
      await startSignedInDevice(app, patient),
      await startSignedInDevice(app, await app.signInPatient(patient.email)),
    ];
    const expectedTexts = new Map();
    // The devices share a clock that advances with each step, so the last write is the latest.
    let nowMs = Date.now();
    for (const device of devices) device.clock.getNow = () => new Date(nowMs);

    for (const [index, { commandName, deviceIndex, kindName, ...step }] of steps.entries()) {
      nowMs += 1_000;
      const [device, kind] = [devices[deviceIndex], RECORD_KINDS[kindName]];
      await COMMANDS[commandName]({ ...step, device, kind, text: `Step ${index}`, expectedTexts });
    }
    for (const device of devices) await device.reconnect();
    for (const device of devices) await device.refresh();

    const expected = [...expectedTexts].sort();
    const { logEntries, journalEntries } = await fetchServerRecords(patient);
    expect(listTexts(logEntries, journalEntries)).toEqual(expected);
    for (const device of devices) {
      await device.restart();
      expect(listTexts(device.listLogEntries(), device.listJournalEntries())).toEqual(expected);
      expect(device.getState().writes).toEqual([]);
    }
  });

  await fc.assert(property, { seed: 20270108, numRuns: 20 });
});
