import { Inject, Injectable } from '@nestjs/common';
import type { AuditEvent, AuditQuery, Page } from '@sorrel/contracts';
import { and, desc, eq, getTableColumns, lt } from 'drizzle-orm';

import { createKeysetPage, parseIntegerCursor } from '../../common/pagination';
import { DATABASE, type Database } from '../../database/database';
import { patients } from '../patients/patients.table';
import { staffMembers } from '../staff/staff.table';
import { auditEvents } from './audit.table';

const PAGE_SIZE = 50;

@Injectable()
export class AuditService {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  async listEvents({ patientId, staffId, cursor }: AuditQuery): Promise<Page<AuditEvent>> {
    const rows = await this.database
      .select({
        ...getTableColumns(auditEvents),
        staffName: staffMembers.name,
        patientName: patients.name,
      })
      .from(auditEvents)
      .innerJoin(staffMembers, eq(staffMembers.id, auditEvents.staffId))
      .leftJoin(patients, eq(patients.id, auditEvents.patientId))
      .where(
        and(
          patientId ? eq(auditEvents.patientId, patientId) : undefined,
          staffId ? eq(auditEvents.staffId, staffId) : undefined,
          cursor ? lt(auditEvents.id, parseIntegerCursor(cursor)) : undefined,
        ),
      )
      .orderBy(desc(auditEvents.id))
      .limit(PAGE_SIZE + 1);
    return createKeysetPage(rows, PAGE_SIZE);
  }
}
