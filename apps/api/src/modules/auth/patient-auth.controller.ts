import { Body, Controller, Delete, HttpCode, HttpStatus, Post, UseGuards } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import {
  codeRequestSchema,
  codeSignInSchema,
  type CodeRequest,
  type CodeSignIn,
  type PatientSession,
} from '@sorrel/contracts';

import { Access, Principal } from '../access/access.decorators';
import { toProfile } from '../profile/to-profile';
import type { PatientPrincipal } from '../sessions/principals';
import { SessionsService } from '../sessions/sessions.service';
import { AuthService } from './auth.service';

@Controller('auth/patient')
export class PatientAuthController {
  constructor(
    private readonly authService: AuthService,
    private readonly sessionsService: SessionsService,
  ) {}

  @Post('codes')
  @Access('public')
  @UseGuards(ThrottlerGuard)
  @HttpCode(HttpStatus.ACCEPTED)
  requestCode(@Body({ schema: codeRequestSchema }) body: CodeRequest): void {
    this.authService.requestCode('patient', body.email);
  }

  @Post('sessions')
  @Access('public')
  @UseGuards(ThrottlerGuard)
  async signIn(@Body({ schema: codeSignInSchema }) body: CodeSignIn): Promise<PatientSession> {
    const token = await this.authService.signInWithCode('patient', body);
    return { token, profile: toProfile(await this.sessionsService.authenticatePatient(token)) };
  }

  @Delete('sessions/current')
  @Access('onboarding')
  @HttpCode(HttpStatus.NO_CONTENT)
  signOut(@Principal() { patient, sessionId }: PatientPrincipal): Promise<void> {
    return this.sessionsService.deleteSession(patient.id, sessionId);
  }
}
