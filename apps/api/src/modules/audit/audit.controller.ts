import { Controller, Get, Query } from '@nestjs/common';
import { auditQuerySchema, type AuditEvent, type AuditQuery, type Page } from '@sorrel/contracts';

import { Access } from '../access/access.decorators';
import { AuditService } from './audit.service';

@Controller('audit-events')
@Access('admin')
export class AuditController {
  constructor(private readonly auditService: AuditService) {}

  @Get()
  listEvents(@Query({ schema: auditQuerySchema }) query: AuditQuery): Promise<Page<AuditEvent>> {
    return this.auditService.listEvents(query);
  }
}
