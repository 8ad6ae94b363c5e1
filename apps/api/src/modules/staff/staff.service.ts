import { Inject, Injectable } from '@nestjs/common';
import type { Page, PageQuery, Staff, StaffInput } from '@sorrel/contracts';
import { and, desc, eq, sql } from 'drizzle-orm';

import { ApiException } from '../../common/api-exception';
import { createOffsetPage, parseIntegerCursor } from '../../common/pagination';
import { DATABASE, type Database } from '../../database/database';
import { rethrowEmailConflict } from '../../database/database-errors';
import { getFirstRow } from '../../database/queries';
import { clinics } from '../clinic/clinic.table';
import { publishEvent } from '../realtime/server-events';
import { SessionsService } from '../sessions/sessions.service';
import { staffMembers } from './staff.table';

const PAGE_SIZE = 200;

const isActiveAdmin = and(eq(staffMembers.role, 'admin'), eq(staffMembers.active, true));

@Injectable()
export class StaffService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly sessionsService: SessionsService,
  ) {}

  async listStaff(query: PageQuery): Promise<Page<Staff>> {
    const offset = parseIntegerCursor(query.cursor);
    const rows = await this.database
      .select()
      .from(staffMembers)
      .orderBy(desc(staffMembers.active), sql`lower(${staffMembers.name})`, staffMembers.id)
      .offset(offset)
      .limit(PAGE_SIZE + 1);
    return createOffsetPage(rows, PAGE_SIZE, offset);
  }

  createStaff(input: StaffInput): Promise<Staff> {
    return this.database
      .insert(staffMembers)
      .values(input)
      .returning()
      .then(getFirstRow, rethrowEmailConflict);
  }

  updateStaff(
    staffId: string,
    update: Partial<Pick<Staff, 'name' | 'role' | 'active'>>,
  ): Promise<Staff> {
    return this.database.transaction(async (transaction) => {
      // The clinic's lock prevents two admins from removing each other at the same time.
      await transaction.select().from(clinics).for('update');
      const [staff] = await transaction
        .update(staffMembers)
        .set({ ...update, id: staffId })
        .where(eq(staffMembers.id, staffId))
        .returning();
      if (!staff) throw new ApiException('not_found', `No staff member has id ${staffId}`);
      if ((await transaction.$count(staffMembers, isActiveAdmin)) === 0) {
        throw new ApiException('last_admin', 'The last active admin cannot be removed or demoted');
      }
      if (staff.active) {
        await publishEvent(transaction, { type: 'account.changed', accountId: staffId });
      } else {
        await this.sessionsService.deleteAccountSessions(transaction, staffId);
      }
      return staff;
    });
  }
}
