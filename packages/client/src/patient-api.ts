import {
  changesSchema,
  createPageSchema,
  healthConsentSchema,
  healthImportResultSchema,
  journalEntrySchema,
  logEntrySchema,
  messageSchema,
  patientSessionSchema,
  photoSchema,
  profileSchema,
  type Changes,
  type ChangesQuery,
  type DeviceTokenInput,
  type HealthConsent,
  type HealthConsentInput,
  type HealthImport,
  type HealthImportResult,
  type HealthType,
  type JournalEntry,
  type JournalEntryInput,
  type LogEntry,
  type LogEntryInput,
  type Message,
  type MessageQuery,
  type Page,
  type PatientSession,
  type Photo,
  type Profile,
  type ProfileUpdate,
} from '@sorrel/contracts';

import { createAuthApi, type AuthApi } from './auth-api';
import { createHttpClient, type HttpClientOptions } from './http-client';

const messagePageSchema = createPageSchema(messageSchema);

/** The routes that the phone calls. */
export interface PatientApi extends AuthApi<PatientSession> {
  getProfile: () => Promise<Profile>;
  updateProfile: (body: ProfileUpdate) => Promise<Profile>;
  acceptDisclaimer: () => Promise<Profile>;
  registerDeviceToken: (body: DeviceTokenInput) => Promise<void>;
  getChanges: (query: ChangesQuery) => Promise<Changes>;
  putLogEntry: (entryId: string, body: LogEntryInput) => Promise<LogEntry>;
  putJournalEntry: (entryId: string, body: JournalEntryInput) => Promise<JournalEntry>;
  putHealthConsent: (type: HealthType, body: HealthConsentInput) => Promise<HealthConsent>;
  importHealthEntries: (body: HealthImport) => Promise<HealthImportResult>;
  listMessages: (query: MessageQuery) => Promise<Page<Message>>;
  uploadPhoto: (bytes: Blob | ArrayBuffer) => Promise<Photo>;
}

export function createPatientApi(options: HttpClientOptions): PatientApi {
  const http = createHttpClient(options);
  return {
    ...createAuthApi(http, { authPath: '/auth/patient', accountPath: '/me' }, patientSessionSchema),
    getProfile: () => http.get('/me', profileSchema),
    updateProfile: (body) => http.send('PATCH', '/me', profileSchema, body),
    acceptDisclaimer: () => http.send('POST', '/me/disclaimer', profileSchema),
    registerDeviceToken: (body) => http.execute('PUT', '/me/device-token', body),
    getChanges: (query) => http.get('/me/changes', changesSchema, query),
    putLogEntry: (entryId, body) =>
      http.send('PUT', `/me/log-entries/${entryId}`, logEntrySchema, body),
    putJournalEntry: (entryId, body) =>
      http.send('PUT', `/me/journal-entries/${entryId}`, journalEntrySchema, body),
    putHealthConsent: (type, body) =>
      http.send('PUT', `/me/health-consents/${type}`, healthConsentSchema, body),
    importHealthEntries: (body) =>
      http.send('POST', '/me/health-imports', healthImportResultSchema, body),
    listMessages: (query) => http.get('/me/messages', messagePageSchema, query),
    uploadPhoto: (bytes) => http.upload('/me/photos', photoSchema, bytes),
  };
}
