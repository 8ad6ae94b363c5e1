import { Inject, Injectable } from '@nestjs/common';
import {
  NOTIFICATION_TEXTS,
  type DeviceTokenInput,
  type NotificationType,
} from '@sorrel/contracts';
import { eq } from 'drizzle-orm';

import { BackgroundTasks } from '../../common/background-tasks';
import { CLOCK, getTimestamp, type Clock } from '../../common/clock';
import { DATABASE, type Database } from '../../database/database';
import type { PatientRow } from '../patients/patients.table';
import { lockPatientSession } from '../sessions/lock-patient-session';
import type { PatientPrincipal } from '../sessions/principals';
import { deviceTokens } from './device-tokens.table';
import { PUSH_SENDER, type PushSender } from './push-sender';

const NOTIFICATION_TITLE = 'Sorrel';

@Injectable()
export class NotificationsService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    @Inject(CLOCK) private readonly clock: Clock,
    @Inject(PUSH_SENDER) private readonly pushSender: PushSender,
    private readonly backgroundTasks: BackgroundTasks,
  ) {}

  /** Call after the commit, so that a device that reacts to the push finds the change. */
  notifyPatient(patient: PatientRow, type: NotificationType): void {
    if (patient.status === 'inactive' || !patient.notificationSettings[type]) return;
    this.backgroundTasks.startTask('sendPush', () =>
      this.pushSender.send(patient.id, NOTIFICATION_TITLE, NOTIFICATION_TEXTS[type]),
    );
  }

  /** A session has one token, and a token belongs to the session that registered it last. */
  async registerDeviceToken(
    principal: PatientPrincipal,
    { token, platform }: DeviceTokenInput,
  ): Promise<void> {
    const { patient, sessionId } = principal;
    const row = {
      token,
      platform,
      sessionId,
      ownerId: patient.id,
      updatedAt: getTimestamp(this.clock),
    };
    await this.database.transaction(async (transaction) => {
      await lockPatientSession(transaction, principal);
      await transaction.delete(deviceTokens).where(eq(deviceTokens.sessionId, sessionId));
      await transaction
        .insert(deviceTokens)
        .values(row)
        .onConflictDoUpdate({ target: deviceTokens.token, set: row });
    });
    this.backgroundTasks.startTask('registerPushToken', () =>
      this.pushSender.registerToken(token, platform),
    );
  }
}
