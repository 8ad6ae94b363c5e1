import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';

import { SessionsModule } from '../sessions/sessions.module';
import { AccessGuard } from './access.guard';
import { PatientAccessService } from './patient-access.service';

@Module({
  imports: [SessionsModule],
  providers: [PatientAccessService, { provide: APP_GUARD, useClass: AccessGuard }],
  exports: [PatientAccessService],
})
export class AccessModule {}
