import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Patch,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import {
  careTeamInputSchema,
  patientInputSchema,
  patientListQuerySchema,
  patientUpdateSchema,
  type CareTeamInput,
  type Patient,
  type PatientInput,
  type PatientListQuery,
  type PatientPage,
  type PatientUpdate,
} from '@sorrel/contracts';

import { IdParam } from '../../common/id-param';
import { Access, Principal } from '../access/access.decorators';
import type { StaffPrincipal } from '../sessions/principals';
import { PatientListService } from './patient-list.service';
import { PatientStatusService } from './patient-status.service';
import { PatientsService } from './patients.service';

@Controller('patients')
@Access('staff')
export class PatientsController {
  constructor(
    private readonly patientListService: PatientListService,
    private readonly patientStatusService: PatientStatusService,
    private readonly patientsService: PatientsService,
  ) {}

  @Get()
  listPatients(
    @Principal() { staff }: StaffPrincipal,
    @Query({ schema: patientListQuerySchema }) query: PatientListQuery,
  ): Promise<PatientPage> {
    return this.patientListService.listPatients(staff, query);
  }

  @Post()
  invitePatient(
    @Principal() principal: StaffPrincipal,
    @Body({ schema: patientInputSchema }) body: PatientInput,
  ): Promise<Patient> {
    return this.patientsService.invitePatient(principal, body);
  }

  @Get(':patientId')
  getPatient(
    @Principal() { staff }: StaffPrincipal,
    @IdParam('patientId') patientId: string,
  ): Promise<Patient> {
    return this.patientsService.getPatient(staff, patientId);
  }

  @Patch(':patientId')
  updatePatient(
    @Principal() { staff }: StaffPrincipal,
    @IdParam('patientId') patientId: string,
    @Body({ schema: patientUpdateSchema }) body: PatientUpdate,
  ): Promise<Patient> {
    return this.patientsService.updatePatient(staff, patientId, body);
  }

  @Put(':patientId/care-team')
  @Access('admin')
  putCareTeam(
    @Principal() { staff }: StaffPrincipal,
    @IdParam('patientId') patientId: string,
    @Body({ schema: careTeamInputSchema }) body: CareTeamInput,
  ): Promise<Patient> {
    return this.patientsService.putCareTeam(staff, patientId, body);
  }

  @Post(':patientId/invitations')
  resendInvitation(
    @Principal() { staff }: StaffPrincipal,
    @IdParam('patientId') patientId: string,
  ): Promise<Patient> {
    return this.patientsService.resendInvitation(staff, patientId);
  }

  @Post(':patientId/deactivate')
  @HttpCode(HttpStatus.OK)
  deactivatePatient(
    @Principal() { staff }: StaffPrincipal,
    @IdParam('patientId') patientId: string,
  ): Promise<Patient> {
    return this.patientStatusService.deactivatePatient(staff, patientId);
  }

  @Post(':patientId/reactivate')
  @HttpCode(HttpStatus.OK)
  reactivatePatient(
    @Principal() { staff }: StaffPrincipal,
    @IdParam('patientId') patientId: string,
  ): Promise<Patient> {
    return this.patientStatusService.reactivatePatient(staff, patientId);
  }
}
