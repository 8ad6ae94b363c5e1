import { Module } from '@nestjs/common';

import { AccessModule } from '../access/access.module';
import { AuthModule } from '../auth/auth.module';
import { MailModule } from '../mail/mail.module';
import { SessionsModule } from '../sessions/sessions.module';
import { InvitationsService } from './invitations.service';
import { PatientListService } from './patient-list.service';
import { PatientStatusService } from './patient-status.service';
import { PatientsController } from './patients.controller';
import { PatientsService } from './patients.service';

@Module({
  imports: [AccessModule, AuthModule, MailModule, SessionsModule],
  controllers: [PatientsController],
  providers: [InvitationsService, PatientListService, PatientStatusService, PatientsService],
})
export class PatientsModule {}
