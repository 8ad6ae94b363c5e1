import { Body, Controller, Get, Put, Query } from '@nestjs/common';
import {
  logEntryInputSchema,
  logEntryQuerySchema,
  type LogEntry,
  type LogEntryInput,
  type LogEntryQuery,
  type Page,
} from '@sorrel/contracts';

import { IdParam } from '../../common/id-param';
import { Access, Principal } from '../access/access.decorators';
import type { PatientPrincipal, StaffPrincipal } from '../sessions/principals';
import { LogEntriesService } from './log-entries.service';

@Controller()
export class LogEntriesController {
  constructor(private readonly logEntriesService: LogEntriesService) {}

  @Put('me/log-entries/:entryId')
  @Access('patient')
  putEntry(
    @Principal() { patient }: PatientPrincipal,
    @IdParam('entryId') entryId: string,
    @Body({ schema: logEntryInputSchema }) body: LogEntryInput,
  ): Promise<LogEntry> {
    return this.logEntriesService.putEntry(patient.id, entryId, body);
  }

  @Get('patients/:patientId/log-entries')
  @Access('staff')
  listEntries(
    @Principal() { staff }: StaffPrincipal,
    @IdParam('patientId') patientId: string,
    @Query({ schema: logEntryQuerySchema }) query: LogEntryQuery,
  ): Promise<Page<LogEntry>> {
    return this.logEntriesService.listEntries(staff, patientId, query);
  }
}
