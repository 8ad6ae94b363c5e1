import {
  createPageSchema,
  daySummarySchema,
  journalCommentSchema,
  journalEntrySchema,
  logEntrySchema,
  messageSchema,
  patientPageSchema,
  patientSchema,
  photoSchema,
  type CareTeamInput,
  type DateRange,
  type DaySummary,
  type JournalComment,
  type JournalCommentInput,
  type JournalEntry,
  type LogEntry,
  type LogEntryQuery,
  type Message,
  type MessageQuery,
  type Page,
  type PageQuery,
  type Patient,
  type PatientInput,
  type PatientListQuery,
  type PatientPage,
  type PatientUpdate,
  type Photo,
} from '@sorrel/contracts';

import type { HttpClient } from './http-client';

const daySummaryPageSchema = createPageSchema(daySummarySchema);
const journalEntryPageSchema = createPageSchema(journalEntrySchema);
const logEntryPageSchema = createPageSchema(logEntrySchema);
const messagePageSchema = createPageSchema(messageSchema);

/** Staff routes for patients and their records. */
export interface StaffPatientsApi {
  listPatients: (query: Partial<PatientListQuery>) => Promise<PatientPage>;
  invitePatient: (body: PatientInput) => Promise<Patient>;
  getPatient: (patientId: string) => Promise<Patient>;
  updatePatient: (patientId: string, body: PatientUpdate) => Promise<Patient>;
  putCareTeam: (patientId: string, body: CareTeamInput) => Promise<Patient>;
  resendInvitation: (patientId: string) => Promise<Patient>;
  deactivatePatient: (patientId: string) => Promise<Patient>;
  reactivatePatient: (patientId: string) => Promise<Patient>;
  listDayTotals: (patientId: string, query: DateRange) => Promise<Page<DaySummary>>;
  listLogEntries: (patientId: string, query: LogEntryQuery) => Promise<Page<LogEntry>>;
  listJournalEntries: (patientId: string, query: PageQuery) => Promise<Page<JournalEntry>>;
  createJournalComment: (
    patientId: string,
    entryId: string,
    body: JournalCommentInput,
  ) => Promise<JournalComment>;
  listMessages: (patientId: string, query: MessageQuery) => Promise<Page<Message>>;
  uploadPhoto: (patientId: string, bytes: Blob | ArrayBuffer) => Promise<Photo>;
}

export function createStaffPatientsApi(http: HttpClient): StaffPatientsApi {
  return {
    listPatients: (query) => http.get('/patients', patientPageSchema, query),
    invitePatient: (body) => http.send('POST', '/patients', patientSchema, body),
    getPatient: (patientId) => http.get(`/patients/${patientId}`, patientSchema),
    updatePatient: (patientId, body) =>
      http.send('PATCH', `/patients/${patientId}`, patientSchema, body),
    putCareTeam: (patientId, body) =>
      http.send('PUT', `/patients/${patientId}/care-team`, patientSchema, body),
    resendInvitation: (patientId) =>
      http.send('POST', `/patients/${patientId}/invitations`, patientSchema),
    deactivatePatient: (patientId) =>
      http.send('POST', `/patients/${patientId}/deactivate`, patientSchema),
    reactivatePatient: (patientId) =>
      http.send('POST', `/patients/${patientId}/reactivate`, patientSchema),
    listDayTotals: (patientId, query) =>
      http.get(`/patients/${patientId}/day-totals`, daySummaryPageSchema, query),
    listLogEntries: (patientId, query) =>
      http.get(`/patients/${patientId}/log-entries`, logEntryPageSchema, query),
    listJournalEntries: (patientId, query) =>
      http.get(`/patients/${patientId}/journal-entries`, journalEntryPageSchema, query),
    createJournalComment: (patientId, entryId, body) =>
      http.send(
        'POST',
        `/patients/${patientId}/journal-entries/${entryId}/comments`,
        journalCommentSchema,
        body,
      ),
    listMessages: (patientId, query) =>
      http.get(`/patients/${patientId}/messages`, messagePageSchema, query),
    uploadPhoto: (patientId, bytes) =>
      http.upload(`/patients/${patientId}/photos`, photoSchema, bytes),
  };
}
