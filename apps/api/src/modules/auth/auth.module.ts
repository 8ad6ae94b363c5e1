import { Module } from '@nestjs/common';
import { ThrottlerModule } from '@nestjs/throttler';
import { MINUTE_MS } from '@sorrel/domain';

import { MailModule } from '../mail/mail.module';
import { PasskeysModule } from '../passkeys/passkeys.module';
import { SessionsModule } from '../sessions/sessions.module';
import { AuthService } from './auth.service';
import { PatientAuthController } from './patient-auth.controller';
import { SignInCodesService } from './sign-in-codes.service';
import { StaffAuthController } from './staff-auth.controller';

// Per route and IP address. A clinic's staff and waiting room share one address.
const SIGN_IN_RATE_LIMIT = { limit: 60, ttl: MINUTE_MS };

@Module({
  imports: [
    ThrottlerModule.forRoot([SIGN_IN_RATE_LIMIT]),
    MailModule,
    PasskeysModule,
    SessionsModule,
  ],
  controllers: [PatientAuthController, StaffAuthController],
  providers: [AuthService, SignInCodesService],
  exports: [SignInCodesService],
})
export class AuthModule {}
