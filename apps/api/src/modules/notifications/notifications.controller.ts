import { Body, Controller, HttpCode, HttpStatus, Put } from '@nestjs/common';
import { deviceTokenInputSchema, type DeviceTokenInput } from '@sorrel/contracts';

import { Access, Principal } from '../access/access.decorators';
import type { PatientPrincipal } from '../sessions/principals';
import { NotificationsService } from './notifications.service';

@Controller('me/device-token')
@Access('patient')
export class NotificationsController {
  constructor(private readonly notificationsService: NotificationsService) {}

  @Put()
  @HttpCode(HttpStatus.NO_CONTENT)
  registerDeviceToken(
    @Principal() principal: PatientPrincipal,
    @Body({ schema: deviceTokenInputSchema }) body: DeviceTokenInput,
  ): Promise<void> {
    return this.notificationsService.registerDeviceToken(principal, body);
  }
}
