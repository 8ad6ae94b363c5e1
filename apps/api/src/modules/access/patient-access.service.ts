import { Inject, Injectable } from '@nestjs/common';
import type { AuditAction, Staff } from '@sorrel/contracts';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import { ApiException } from '../../common/api-exception';
import { DATABASE, type Database, type Transaction } from '../../database/database';
import { auditEvents } from '../audit/audit.table';
import { patients, type PatientRow } from '../patients/patients.table';
import type { staffMembers } from '../staff/staff.table';

/**
 * The one rule for which patients a staff member sees, as a condition on `patients`. `staff` is one
 * account, or the joined table.
 */
export function createPatientAccessFilter(staff: Staff | typeof staffMembers): SQL {
  return sql`(${staff.role} = 'admin' or ${patients.assignedStaffIds} @> array[${staff.id}::uuid])`;
}

function createPatientFilter(staff: Staff, patientId: string): SQL | undefined {
  return and(eq(patients.id, patientId), createPatientAccessFilter(staff));
}

// An inaccessible patient is indistinguishable from one that does not exist.
export function createPatientNotFoundException(patientId: string): ApiException {
  return new ApiException('not_found', `No patient has id ${patientId}`);
}

@Injectable()
export class PatientAccessService {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  /** Returns the patient after checking access and appending the audit event. */
  async authorizeRead(staff: Staff, patientId: string, action: AuditAction): Promise<PatientRow> {
    const [patient] = await this.database
      .select()
      .from(patients)
      .where(createPatientFilter(staff, patientId));
    if (!patient) throw createPatientNotFoundException(patientId);
    await this.database.insert(auditEvents).values({ staffId: staff.id, patientId, action });
    return patient;
  }

  /** Checks access, then commits `runQueries` and its audit event together, under the patient's lock. */
  runTransaction<Result>(
    staff: Staff,
    patientId: string,
    action: AuditAction,
    runQueries: (transaction: Transaction, patient: PatientRow) => Promise<Result>,
  ): Promise<Result> {
    return this.database.transaction(async (transaction) => {
      const [patient] = await transaction
        .select()
        .from(patients)
        .where(createPatientFilter(staff, patientId))
        .for('no key update');
      if (!patient) throw createPatientNotFoundException(patientId);
      await transaction.insert(auditEvents).values({ staffId: staff.id, patientId, action });
      return runQueries(transaction, patient);
    });
  }
}
