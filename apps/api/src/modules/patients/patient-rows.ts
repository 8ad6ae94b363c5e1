import type { CalendarDate, HealthType, PatientBase } from '@sorrel/contracts';
import { getDateInTimeZone } from '@sorrel/domain';
import { eq, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import type { Clock } from '../../common/clock';
import type { QueryExecutor, Transaction } from '../../database/database';
import { getFirstRow } from '../../database/queries';
import { patients, type PatientRow } from './patients.table';

export const nextChangeSequence = sql`${patients.changeSequence} + 1`;

export async function lockPatientRow(
  transaction: Transaction,
  patientId: string,
): Promise<PatientRow> {
  return getFirstRow(
    await transaction
      .select()
      .from(patients)
      .where(eq(patients.id, patientId))
      .for('no key update'),
  );
}

export async function updatePatientRow(
  executor: QueryExecutor,
  patientId: string,
  values: PgUpdateSetSource<typeof patients>,
): Promise<PatientRow> {
  // Setting id to itself keeps the statement valid when `values` is empty.
  return getFirstRow(
    await executor
      .update(patients)
      .set({ ...values, id: patientId })
      .where(eq(patients.id, patientId))
      .returning(),
  );
}

/**
 * Returns the value with which the transaction stamps its rows. The row lock lasts until the
 * commit, so values become visible in order and a pull's cursor cannot skip one.
 */
export async function incrementChangeSequence(
  transaction: Transaction,
  patientId: string,
): Promise<number> {
  const patient = await updatePatientRow(transaction, patientId, {
    changeSequence: nextChangeSequence,
  });
  return patient.changeSequence;
}

export function getPatientDate(patient: PatientRow, clock: Clock): CalendarDate {
  return getDateInTimeZone(clock.getNow(), patient.timeZone);
}

export function isHealthTypeShared(patient: PatientRow, type: HealthType): boolean {
  return Boolean(patient.healthConsents[type]?.sessionId);
}

export function toPatientBase(patient: PatientRow): Omit<PatientBase, 'unreadMessageCount'> {
  return {
    id: patient.id,
    name: patient.name,
    email: patient.email,
    status: patient.status,
    birthDate: patient.birthDate,
    heightCm: patient.heightCm,
    unitSystem: patient.unitSystem,
    timeZone: patient.timeZone,
    disclaimerAcceptedAt: patient.disclaimerAcceptedAt,
  };
}
