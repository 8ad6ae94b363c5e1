import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
import {
  journalCommentInputSchema,
  journalEntryInputSchema,
  pageQuerySchema,
  type JournalComment,
  type JournalCommentInput,
  type JournalEntry,
  type JournalEntryInput,
  type Page,
  type PageQuery,
} from '@sorrel/contracts';

import { IdParam } from '../../common/id-param';
import { Access, Principal } from '../access/access.decorators';
import type { PatientPrincipal, StaffPrincipal } from '../sessions/principals';
import { JournalService } from './journal.service';

@Controller()
export class JournalController {
  constructor(private readonly journalService: JournalService) {}

  @Put('me/journal-entries/:entryId')
  @Access('patient')
  putEntry(
    @Principal() { patient }: PatientPrincipal,
    @IdParam('entryId') entryId: string,
    @Body({ schema: journalEntryInputSchema }) body: JournalEntryInput,
  ): Promise<JournalEntry> {
    return this.journalService.putEntry(patient.id, entryId, body);
  }

  @Get('patients/:patientId/journal-entries')
  @Access('staff')
  listEntries(
    @Principal() { staff }: StaffPrincipal,
    @IdParam('patientId') patientId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<JournalEntry>> {
    return this.journalService.listEntries(staff, patientId, query);
  }

  @Post('patients/:patientId/journal-entries/:entryId/comments')
  @Access('staff')
  createComment(
    @Principal() { staff }: StaffPrincipal,
    @IdParam('patientId') patientId: string,
    @IdParam('entryId') entryId: string,
    @Body({ schema: journalCommentInputSchema }) body: JournalCommentInput,
  ): Promise<JournalComment> {
    return this.journalService.createComment(staff, patientId, entryId, body);
  }
}
