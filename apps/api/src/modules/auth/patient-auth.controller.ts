import { Body, Controller, Delete, HttpCode, HttpStatus, Post, UseGuards } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import {
  codeRequestSchema,
  codeSignInSchema,
  passkeySignInSchema,
  type CodeRequest,
  type CodeSignIn,
  type PasskeyChallenge,
  type PasskeySignIn,
  type PatientSession,
} from '@sorrel/contracts';

import { Access, Principal } from '../access/access.decorators';
import { PasskeyAssertionsService } from '../passkeys/passkey-assertions.service';
import { toProfile } from '../profile/to-profile';
import type { PatientPrincipal } from '../sessions/principals';
import { SessionsService } from '../sessions/sessions.service';
import { AuthService } from './auth.service';

@Controller('auth/patient')
export class PatientAuthController {
  constructor(
    private readonly assertionsService: PasskeyAssertionsService,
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
  async signInWithCode(
    @Body({ schema: codeSignInSchema }) body: CodeSignIn,
  ): Promise<PatientSession> {
    return this.startSession(await this.authService.signInWithCode('patient', body));
  }

  @Post('passkey-challenges')
  @Access('public')
  @UseGuards(ThrottlerGuard)
  createChallenge(): Promise<PasskeyChallenge> {
    return this.assertionsService.createChallenge();
  }

  @Post('passkey-sessions')
  @Access('public')
  @UseGuards(ThrottlerGuard)
  async signInWithPasskey(
    @Body({ schema: passkeySignInSchema }) body: PasskeySignIn,
  ): Promise<PatientSession> {
    return this.startSession(await this.authService.signInWithPasskey('patient', body));
  }

  @Delete('sessions/current')
  @Access('onboarding')
  @HttpCode(HttpStatus.NO_CONTENT)
  signOut(@Principal() principal: PatientPrincipal): Promise<void> {
    return this.sessionsService.deleteSession(principal);
  }

  private async startSession(token: string): Promise<PatientSession> {
    return { token, profile: toProfile(await this.sessionsService.authenticatePatient(token)) };
  }
}
