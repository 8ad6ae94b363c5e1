import { createParamDecorator } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request } from 'express';

import type { PatientPrincipal, StaffPrincipal } from '../sessions/principals';

/** `onboarding` admits a patient whether or not she has accepted the disclaimer. */
type AccessRule = 'public' | 'onboarding' | 'patient' | 'staff' | 'admin';

export interface AuthenticatedRequest extends Request {
  principal?: PatientPrincipal | StaffPrincipal;
}

/** Declares who may call a route. A method's rule overrides its controller's. */
export const Access = Reflector.createDecorator<AccessRule>();

/** Injects the `PatientPrincipal` or `StaffPrincipal` that the route's rule admitted. */
export const Principal = createParamDecorator(
  (_data: unknown, context) => context.switchToHttp().getRequest<AuthenticatedRequest>().principal,
);
