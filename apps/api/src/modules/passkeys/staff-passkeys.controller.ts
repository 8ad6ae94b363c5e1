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
import type { StaffPrincipal } from '../sessions/principals';
import { PasskeysService } from './passkeys.service';

@Controller('account')
@Access('staff')
export class StaffPasskeysController {
  constructor(private readonly passkeysService: PasskeysService) {}

  @Post('passkey-challenges')
  createChallenge(@Principal() { staff }: StaffPrincipal): Promise<PasskeyChallenge> {
    return this.passkeysService.createChallenge(staff);
  }

  @Post('passkeys')
  registerPasskey(
    @Principal() { staff }: StaffPrincipal,
    @Body({ schema: passkeyRegistrationSchema }) body: PasskeyRegistration,
  ): Promise<Passkey> {
    return this.passkeysService.registerPasskey(staff.id, body);
  }

  @Get('passkeys')
  listPasskeys(@Principal() { staff }: StaffPrincipal): Promise<Page<Passkey>> {
    return this.passkeysService.listPasskeys(staff.id);
  }

  @Delete('passkeys/:passkeyId')
  @HttpCode(HttpStatus.NO_CONTENT)
  deletePasskey(
    @Principal() { staff }: StaffPrincipal,
    @IdParam('passkeyId') passkeyId: string,
  ): Promise<void> {
    return this.passkeysService.deletePasskey(staff.id, passkeyId);
  }
}
