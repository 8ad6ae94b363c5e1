import type { Staff } from '@sorrel/contracts';

import type { QueryExecutor } from '../../database/database';
import { getFirstRow } from '../../database/queries';
import { staffMembers } from '../staff/staff.table';
import { clinics } from './clinic.table';

export interface ClinicInput {
  name: string;
  timeZone: string;
  admin: Pick<Staff, 'name' | 'email'>;
}

/** Returns the clinic's first admin. */
export function insertClinic(
  executor: QueryExecutor,
  { admin, ...clinic }: ClinicInput,
): Promise<Staff> {
  return executor.transaction(async (transaction) => {
    const { rowCount } = await transaction.insert(clinics).values(clinic).onConflictDoNothing();
    if (rowCount === 0) throw new Error('The database already holds a clinic');
    return getFirstRow(
      await transaction
        .insert(staffMembers)
        .values({ ...admin, role: 'admin' })
        .returning(),
    );
  });
}
