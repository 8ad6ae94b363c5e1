import { Module } from '@nestjs/common';

import { AccessModule } from '../access/access.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { DraftsService } from './drafts.service';
import { PlanVersionsService } from './plan-versions.service';
import { PlansController } from './plans.controller';
import { PublishingService } from './publishing.service';

@Module({
  imports: [AccessModule, NotificationsModule],
  controllers: [PlansController],
  providers: [DraftsService, PlanVersionsService, PublishingService],
})
export class PlansModule {}
