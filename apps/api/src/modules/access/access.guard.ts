import { Inject, Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request } from 'express';

import { ApiException } from '../../common/api-exception';
import { CONFIG, type Config } from '../../config/config';
import {
  assertDisclaimerAccepted,
  type PatientPrincipal,
  type StaffPrincipal,
} from '../sessions/principals';
import { assertPortalOrigin, readSessionCookie } from '../sessions/session-cookie';
import { SessionsService } from '../sessions/sessions.service';
import { Access, type AuthenticatedRequest } from './access.decorators';

const READ_METHODS = ['GET', 'HEAD'];

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly reflector: Reflector,
    private readonly sessionsService: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    switch (this.reflector.getAllAndOverride(Access, [context.getHandler(), context.getClass()])) {
      case 'public':
        return true;
      case 'onboarding':
        request.principal = await this.authenticatePatient(request);
        return true;
      case 'patient':
        request.principal = await this.authenticatePatient(request);
        assertDisclaimerAccepted(request.principal);
        return true;
      case 'staff':
        request.principal = await this.authenticateStaff(request);
        return true;
      case 'admin':
        request.principal = await this.authenticateStaff(request);
        if (request.principal.staff.role !== 'admin') {
          throw new ApiException('forbidden', 'The route requires the admin role');
        }
        return true;
      default:
        throw new ApiException('forbidden', 'The route declares no access rule');
    }
  }

  private authenticatePatient(request: Request): Promise<PatientPrincipal> {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    return this.sessionsService.authenticatePatient(token);
  }

  private async authenticateStaff(request: Request): Promise<StaffPrincipal> {
    const principal = await this.sessionsService.authenticateStaff(readSessionCookie(request));
    if (!READ_METHODS.includes(request.method)) assertPortalOrigin(request, this.config);
    return principal;
  }
}
