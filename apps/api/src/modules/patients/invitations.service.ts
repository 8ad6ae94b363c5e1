import { Inject, Injectable } from '@nestjs/common';
import { DAY_MS } from '@sorrel/domain';
import { eq } from 'drizzle-orm';

import { ApiException } from '../../common/api-exception';
import { CLOCK, getTimestamp, type Clock } from '../../common/clock';
import { describeError, LOGGER, type Logger } from '../../common/logger';
import { DATABASE, type Database, type Transaction } from '../../database/database';
import { SignInCodesService } from '../auth/sign-in-codes.service';
import { renderInvitationMail } from '../mail/mail-templates';
import { MailService } from '../mail/mail.service';
import { invitations, type PatientRow } from './patients.table';

const INVITATION_LIFETIME_MS = 7 * DAY_MS;

@Injectable()
export class InvitationsService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    @Inject(CLOCK) private readonly clock: Clock,
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly codesService: SignInCodesService,
    private readonly mailService: MailService,
  ) {}

  /** Returns the code. The invitation counts as failed until it is delivered, also after a crash. */
  async createInvitation(transaction: Transaction, patientId: string): Promise<string> {
    const code = await this.codesService.issueCode(transaction, patientId, INVITATION_LIFETIME_MS);
    if (!code)
      throw new ApiException('rate_limited', 'The address has reached its hourly code limit');
    const invitation = {
      patientId,
      createdAt: getTimestamp(this.clock),
      expiresAt: getTimestamp(this.clock, INVITATION_LIFETIME_MS),
      deliveryStatus: 'failed' as const,
    };
    await transaction
      .insert(invitations)
      .values(invitation)
      .onConflictDoUpdate({ target: invitations.patientId, set: invitation });
    return code;
  }

  /** Call when the codes are deleted, so that staff see that the patient needs a new invitation. */
  async expireInvitation(transaction: Transaction, patientId: string): Promise<void> {
    await transaction
      .update(invitations)
      .set({ expiresAt: invitations.createdAt })
      .where(eq(invitations.patientId, patientId));
  }

  /** Call after the commit, so that a slow SMTP server holds no lock. */
  async deliverInvitation(patient: PatientRow, code: string): Promise<void> {
    try {
      await this.mailService.sendMail(patient.email, renderInvitationMail(patient.name, code));
    } catch (error) {
      this.logger.error({ error: describeError(error) }, 'Invitation delivery failed');
      return;
    }
    await this.database
      .update(invitations)
      .set({ deliveryStatus: 'sent' })
      .where(eq(invitations.patientId, patient.id));
  }
}
