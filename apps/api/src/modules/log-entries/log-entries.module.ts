import { Module } from '@nestjs/common';

import { AccessModule } from '../access/access.module';
import { LogEntriesController } from './log-entries.controller';
import { LogEntriesService } from './log-entries.service';

@Module({
  imports: [AccessModule],
  controllers: [LogEntriesController],
  providers: [LogEntriesService],
})
export class LogEntriesModule {}
