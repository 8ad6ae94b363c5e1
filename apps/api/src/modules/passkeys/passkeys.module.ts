import { Module } from '@nestjs/common';

import { AppAssociationsController } from './app-associations.controller';
import { PasskeyAssertionsService } from './passkey-assertions.service';
import { PasskeyChallengesService } from './passkey-challenges.service';
import { PasskeysService } from './passkeys.service';
import { PatientPasskeysController } from './patient-passkeys.controller';
import { StaffPasskeysController } from './staff-passkeys.controller';

@Module({
  controllers: [AppAssociationsController, PatientPasskeysController, StaffPasskeysController],
  providers: [PasskeyAssertionsService, PasskeyChallengesService, PasskeysService],
  exports: [PasskeyAssertionsService],
})
export class PasskeysModule {}
