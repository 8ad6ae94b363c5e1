import { Module } from '@nestjs/common';

import { AccessModule } from '../access/access.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { JournalController } from './journal.controller';
import { JournalService } from './journal.service';

@Module({
  imports: [AccessModule, NotificationsModule],
  controllers: [JournalController],
  providers: [JournalService],
})
export class JournalModule {}
