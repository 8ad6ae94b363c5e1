import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Inject,
  Post,
  Res,
  UseGuards,
} from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import {
  codeRequestSchema,
  codeSignInSchema,
  passkeySignInSchema,
  type CodeRequest,
  type CodeSignIn,
  type PasskeyChallenge,
  type PasskeySignIn,
  type StaffSession,
} from '@sorrel/contracts';
import type { Response } from 'express';

import { CONFIG, type Config } from '../../config/config';
import { Access, Principal } from '../access/access.decorators';
import { PasskeyAssertionsService } from '../passkeys/passkey-assertions.service';
import type { StaffPrincipal } from '../sessions/principals';
import { clearSessionCookie, setSessionCookie } from '../sessions/session-cookie';
import { SessionsService } from '../sessions/sessions.service';
import { AuthService } from './auth.service';

@Controller('auth/staff')
export class StaffAuthController {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly assertionsService: PasskeyAssertionsService,
    private readonly authService: AuthService,
    private readonly sessionsService: SessionsService,
  ) {}

  @Post('codes')
  @Access('public')
  @UseGuards(ThrottlerGuard)
  @HttpCode(HttpStatus.ACCEPTED)
  requestCode(@Body({ schema: codeRequestSchema }) body: CodeRequest): void {
    this.authService.requestCode('staff', body.email);
  }

  @Post('sessions')
  @Access('public')
  @UseGuards(ThrottlerGuard)
  async signInWithCode(
    @Body({ schema: codeSignInSchema }) body: CodeSignIn,
    @Res({ passthrough: true }) response: Response,
  ): Promise<StaffSession> {
    return this.startSession(await this.authService.signInWithCode('staff', body), response);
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
    @Res({ passthrough: true }) response: Response,
  ): Promise<StaffSession> {
    return this.startSession(await this.authService.signInWithPasskey('staff', body), response);
  }

  @Get('sessions/current')
  @Access('staff')
  getSession(@Principal() { staff, clinic }: StaffPrincipal): StaffSession {
    return { staff, clinic };
  }

  @Delete('sessions/current')
  @Access('staff')
  @HttpCode(HttpStatus.NO_CONTENT)
  async signOut(
    @Principal() principal: StaffPrincipal,
    @Res({ passthrough: true }) response: Response,
  ): Promise<void> {
    await this.sessionsService.deleteSession(principal);
    clearSessionCookie(response, this.config);
  }

  private async startSession(token: string, response: Response): Promise<StaffSession> {
    setSessionCookie(response, this.config, token);
    return this.getSession(await this.sessionsService.authenticateStaff(token));
  }
}
