import type {
  HealthType,
  Invitation,
  NotificationSettings,
  PatientStatus,
  Timestamp,
  UnitSystem,
} from '@sorrel/contracts';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../../database/columns';
import { createSearchText } from '../../database/text-search';

export interface StoredHealthConsent {
  /** The session that may import the type, or null while the type is not shared. */
  sessionId: string | null;
  lastSyncAt: Timestamp | null;
  /** The patient's `changeSequence` when the type was granted. Later imports are this session's. */
  grantSequence: number;
}

// The row holds the whole profile, so the query that authenticates a request also answers a pull
// that finds no change. Its lock orders all writes for one patient.
export const patients = pgTable(
  'patients',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    email: text().notNull().unique(),
    searchText: text().generatedAlwaysAs(createSearchText(sql`name || ' ' || email`)),
    status: text().$type<PatientStatus>().notNull().default('invited'),
    disclaimerAcceptedAt: isoTimestamp(),
    birthDate: date(),
    heightCm: doublePrecision(),
    unitSystem: text().$type<UnitSystem>().notNull().default('metric'),
    timeZone: text().notNull(),
    allergens: text().array().notNull().default([]),
    assignedStaffIds: uuid().array().notNull(),
    healthConsents: jsonb()
      .$type<Partial<Record<HealthType, StoredHealthConsent>>>()
      .notNull()
      .default({}),
    notificationSettings: jsonb()
      .$type<NotificationSettings>()
      .notNull()
      .default({ plan: true, message: true, comment: true }),

    changeSequence: integer().notNull().default(0),

    planRevision: integer().notNull().default(0),
    planVersion: integer(),
    planEndDate: date(),
    hasPlanDraft: boolean().notNull().default(false),

    messageSequence: integer().notNull().default(0),
    unreadByPatientCount: integer().notNull().default(0),
    unreadByStaffCount: integer().notNull().default(0),
  },
  (table) => [index('patients_name_order').on(sql`lower(name) nulls first`, table.id)],
);
export type PatientRow = typeof patients.$inferSelect;

/** A patient's latest invitation. Its code is stored with the other sign-in codes. */
export const invitations = pgTable('invitations', {
  patientId: uuid()
    .primaryKey()
    .references(() => patients.id),
  createdAt: isoTimestamp().notNull(),
  expiresAt: isoTimestamp().notNull(),
  deliveryStatus: text().$type<Invitation['deliveryStatus']>().notNull(),
});

export const invitationColumns = {
  createdAt: invitations.createdAt,
  expiresAt: invitations.expiresAt,
  deliveryStatus: invitations.deliveryStatus,
};
