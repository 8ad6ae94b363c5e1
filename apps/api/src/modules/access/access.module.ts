import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';

import { SessionsModule } from '../sessions/sessions.module';
import { AccessGuard } from './access.guard';
import { ConversationAccessService } from './conversation-access.service';
import { PatientAccessService } from './patient-access.service';

@Module({
  imports: [SessionsModule],
  providers: [
    ConversationAccessService,
    PatientAccessService,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [ConversationAccessService, PatientAccessService],
})
export class AccessModule {}
