import { Body, Controller, Get, HttpCode, HttpStatus, Patch, Post } from '@nestjs/common';
import { profileUpdateSchema, type Profile, type ProfileUpdate } from '@sorrel/contracts';

import { Access, Principal } from '../access/access.decorators';
import type { PatientPrincipal } from '../sessions/principals';
import { ProfileService } from './profile.service';
import { toProfile } from './to-profile';

@Controller('me')
export class ProfileController {
  constructor(private readonly profileService: ProfileService) {}

  @Get()
  @Access('onboarding')
  getProfile(@Principal() principal: PatientPrincipal): Profile {
    return toProfile(principal);
  }

  @Patch()
  @Access('patient')
  updateProfile(
    @Principal() principal: PatientPrincipal,
    @Body({ schema: profileUpdateSchema }) body: ProfileUpdate,
  ): Promise<Profile> {
    return this.profileService.updateProfile(principal, body);
  }

  @Post('disclaimer')
  @Access('onboarding')
  @HttpCode(HttpStatus.OK)
  acceptDisclaimer(@Principal() principal: PatientPrincipal): Promise<Profile> {
    return this.profileService.acceptDisclaimer(principal);
  }
}
