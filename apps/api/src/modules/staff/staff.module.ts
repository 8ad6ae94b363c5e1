import { Module } from '@nestjs/common';

import { SessionsModule } from '../sessions/sessions.module';
import { StaffController } from './staff.controller';
import { StaffService } from './staff.service';

@Module({
  imports: [SessionsModule],
  controllers: [StaffController],
  providers: [StaffService],
})
export class StaffModule {}
