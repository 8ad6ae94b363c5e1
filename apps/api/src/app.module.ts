import { Module } from '@nestjs/common';

import { AccessModule } from './modules/access/access.module';
import { AuditModule } from './modules/audit/audit.module';
import { AuthModule } from './modules/auth/auth.module';
import { ChangesModule } from './modules/changes/changes.module';
import { DayTotalsModule } from './modules/day-totals/day-totals.module';
import { HealthModule } from './modules/health/health.module';
import { JournalModule } from './modules/journal/journal.module';
import { LogEntriesModule } from './modules/log-entries/log-entries.module';
import { MessagesModule } from './modules/messages/messages.module';
import { NotificationsModule } from './modules/notifications/notifications.module';
import { PatientsModule } from './modules/patients/patients.module';
import { PhotosModule } from './modules/photos/photos.module';
import { PlansModule } from './modules/plans/plans.module';
import { ProfileModule } from './modules/profile/profile.module';
import { RealtimeModule } from './modules/realtime/realtime.module';
import { StaffModule } from './modules/staff/staff.module';
import { SystemModule } from './modules/system/system.module';
import { TemplatesModule } from './modules/templates/templates.module';

@Module({
  imports: [
    AccessModule,
    AuditModule,
    AuthModule,
    ChangesModule,
    DayTotalsModule,
    HealthModule,
    JournalModule,
    LogEntriesModule,
    MessagesModule,
    NotificationsModule,
    PatientsModule,
    PhotosModule,
    PlansModule,
    ProfileModule,
    RealtimeModule,
    StaffModule,
    SystemModule,
    TemplatesModule,
  ],
})
export class AppModule {}
