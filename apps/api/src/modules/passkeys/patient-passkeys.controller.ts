import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Post } from '@nestjs/common';
import {
  passkeyRegistrationSchema,
  type Page,
  type Passkey,
  type PasskeyChallenge,
  type PasskeyRegistration,
} from '@sorrel/contracts';

import { IdParam } from '../../common/id-param';
import { Access, Principal } from '../access/access.decorators';
import type { PatientPrincipal } from '../sessions/principals';
import { PasskeysService } from './passkeys.service';

@Controller('me')
@Access('patient')
export class PatientPasskeysController {
  constructor(private readonly passkeysService: PasskeysService) {}

  @Post('passkey-challenges')
  createChallenge(@Principal() { patient }: PatientPrincipal): Promise<PasskeyChallenge> {
    return this.passkeysService.createChallenge(patient);
  }

  @Post('passkeys')
  registerPasskey(
    @Principal() { patient }: PatientPrincipal,
    @Body({ schema: passkeyRegistrationSchema }) body: PasskeyRegistration,
  ): Promise<Passkey> {
    return this.passkeysService.registerPasskey(patient.id, body);
  }

  @Get('passkeys')
  listPasskeys(@Principal() { patient }: PatientPrincipal): Promise<Page<Passkey>> {
    return this.passkeysService.listPasskeys(patient.id);
  }

  @Delete('passkeys/:passkeyId')
  @HttpCode(HttpStatus.NO_CONTENT)
  deletePasskey(
    @Principal() { patient }: PatientPrincipal,
    @IdParam('passkeyId') passkeyId: string,
  ): Promise<void> {
    return this.passkeysService.deletePasskey(patient.id, passkeyId);
  }
}
