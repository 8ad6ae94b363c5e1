import { Module } from '@nestjs/common';

import { AccessModule } from '../access/access.module';
import { DayTotalsController } from './day-totals.controller';
import { DayTotalsService } from './day-totals.service';

@Module({
  imports: [AccessModule],
  controllers: [DayTotalsController],
  providers: [DayTotalsService],
})
export class DayTotalsModule {}
