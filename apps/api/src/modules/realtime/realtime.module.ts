import { Module } from '@nestjs/common';

import { AccessModule } from '../access/access.module';
import { MessagesModule } from '../messages/messages.module';
import { SessionsModule } from '../sessions/sessions.module';
import { EventListenerService } from './event-listener.service';
import { EventRelayService } from './event-relay.service';
import { FrameHandlerService } from './frame-handler.service';
import { RealtimeGateway } from './realtime.gateway';
import { SocketSessionsService } from './socket-sessions.service';

@Module({
  imports: [AccessModule, MessagesModule, SessionsModule],
  providers: [
    EventListenerService,
    EventRelayService,
    FrameHandlerService,
    RealtimeGateway,
    SocketSessionsService,
  ],
})
export class RealtimeModule {}
