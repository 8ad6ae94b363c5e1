import { Body, Controller, HttpCode, HttpStatus, Param, Post, Put } from '@nestjs/common';
import {
  healthConsentInputSchema,
  healthImportSchema,
  healthTypeSchema,
  type HealthConsent,
  type HealthConsentInput,
  type HealthImport,
  type HealthImportResult,
  type HealthType,
} from '@sorrel/contracts';

import { Access, Principal } from '../access/access.decorators';
import type { PatientPrincipal } from '../sessions/principals';
import { HealthService } from './health.service';

@Controller('me')
@Access('patient')
export class HealthController {
  constructor(private readonly healthService: HealthService) {}

  @Put('health-consents/:type')
  putConsent(
    @Principal() principal: PatientPrincipal,
    @Param('type', { schema: healthTypeSchema }) type: HealthType,
    @Body({ schema: healthConsentInputSchema }) body: HealthConsentInput,
  ): Promise<HealthConsent> {
    return this.healthService.putConsent(principal, type, body);
  }

  @Post('health-imports')
  @HttpCode(HttpStatus.OK)
  importEntries(
    @Principal() principal: PatientPrincipal,
    @Body({ schema: healthImportSchema }) body: HealthImport,
  ): Promise<HealthImportResult> {
    return this.healthService.importEntries(principal, body);
  }
}
