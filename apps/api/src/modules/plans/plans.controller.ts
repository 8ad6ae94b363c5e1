import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import {
  dateRangeSchema,
  draftInputSchema,
  pageQuerySchema,
  publishInputSchema,
  revisionInputSchema,
  versionParamSchema,
  type DateRange,
  type Draft,
  type DraftInput,
  type Page,
  type PageQuery,
  type PlanVersion,
  type PlanVersionDetail,
  type PublishInput,
  type ResolvedPlan,
  type RevisionInput,
} from '@sorrel/contracts';

import { IdParam } from '../../common/id-param';
import { Access, Principal } from '../access/access.decorators';
import type { StaffPrincipal } from '../sessions/principals';
import { DraftsService } from './drafts.service';
import { PlanVersionsService } from './plan-versions.service';
import { PublishingService } from './publishing.service';

@Controller('patients/:patientId/plan')
@Access('staff')
export class PlansController {
  constructor(
    private readonly draftsService: DraftsService,
    private readonly planVersionsService: PlanVersionsService,
    private readonly publishingService: PublishingService,
  ) {}

  @Get()
  getResolvedPlan(
    @Principal() { staff }: StaffPrincipal,
    @IdParam('patientId') patientId: string,
    @Query({ schema: dateRangeSchema }) query: DateRange,
  ): Promise<ResolvedPlan> {
    return this.planVersionsService.getResolvedPlan(staff, patientId, query);
  }

  @Get('draft')
  getDraft(
    @Principal() { staff }: StaffPrincipal,
    @IdParam('patientId') patientId: string,
  ): Promise<Draft> {
    return this.draftsService.getDraft(staff, patientId);
  }

  @Put('draft')
  saveDraft(
    @Principal() { staff }: StaffPrincipal,
    @IdParam('patientId') patientId: string,
    @Body({ schema: draftInputSchema }) body: DraftInput,
  ): Promise<Draft> {
    return this.draftsService.saveDraft(staff, patientId, body);
  }

  @Post('discard')
  @HttpCode(HttpStatus.OK)
  discardDraft(
    @Principal() { staff }: StaffPrincipal,
    @IdParam('patientId') patientId: string,
    @Body({ schema: revisionInputSchema }) body: RevisionInput,
  ): Promise<Draft> {
    return this.draftsService.discardDraft(staff, patientId, body);
  }

  @Post('publish')
  @HttpCode(HttpStatus.OK)
  publishPlan(
    @Principal() { staff }: StaffPrincipal,
    @IdParam('patientId') patientId: string,
    @Body({ schema: publishInputSchema }) body: PublishInput,
  ): Promise<PlanVersion> {
    return this.publishingService.publishPlan(staff, patientId, body);
  }

  @Get('versions')
  listVersions(
    @Principal() { staff }: StaffPrincipal,
    @IdParam('patientId') patientId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<PlanVersion>> {
    return this.planVersionsService.listVersions(staff, patientId, query);
  }

  @Get('versions/:version')
  getVersion(
    @Principal() { staff }: StaffPrincipal,
    @IdParam('patientId') patientId: string,
    @Param('version', { schema: versionParamSchema }) version: number,
  ): Promise<PlanVersionDetail> {
    return this.planVersionsService.getVersion(staff, patientId, version);
  }
}
