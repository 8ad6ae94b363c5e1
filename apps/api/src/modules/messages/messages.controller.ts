import { Controller, Get, Query } from '@nestjs/common';
import { messageQuerySchema, type Message, type MessageQuery, type Page } from '@sorrel/contracts';

import { IdParam } from '../../common/id-param';
import { Access, Principal } from '../access/access.decorators';
import type { PatientPrincipal, StaffPrincipal } from '../sessions/principals';
import { MessagesService } from './messages.service';

@Controller()
export class MessagesController {
  constructor(private readonly messagesService: MessagesService) {}

  @Get('me/messages')
  @Access('patient')
  listOwnMessages(
    @Principal() principal: PatientPrincipal,
    @Query({ schema: messageQuerySchema }) query: MessageQuery,
  ): Promise<Page<Message>> {
    return this.messagesService.listMessages(principal, principal.patient.id, query);
  }

  @Get('patients/:patientId/messages')
  @Access('staff')
  listMessages(
    @Principal() principal: StaffPrincipal,
    @IdParam('patientId') patientId: string,
    @Query({ schema: messageQuerySchema }) query: MessageQuery,
  ): Promise<Page<Message>> {
    return this.messagesService.listMessages(principal, patientId, query);
  }
}
