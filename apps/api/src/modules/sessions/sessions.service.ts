import { createHash, randomBytes } from 'node:crypto';

import { Inject, Injectable } from '@nestjs/common';
import { DAY_MS } from '@sorrel/domain';
import { and, eq, gt, lte, sql } from 'drizzle-orm';

import { ApiException } from '../../common/api-exception';
import { CLOCK, getTimestamp, HOUR_MS, type Clock } from '../../common/clock';
import { DATABASE, type Database, type Transaction } from '../../database/database';
import { clinics } from '../clinic/clinic.table';
import { revokeHealthConsents } from '../health/revoke-health-consents';
import { patients } from '../patients/patients.table';
import { publishEvent } from '../realtime/server-events';
import { staffMembers } from '../staff/staff.table';
import {
  assertNotDeactivated,
  type AccountType,
  type PatientPrincipal,
  type StaffPrincipal,
} from './principals';
import { sessions } from './sessions.table';

export const SESSION_LIFETIME_MS: Record<AccountType, number> = {
  patient: 90 * DAY_MS,
  staff: 12 * HOUR_MS,
};

const isValidSession = and(
  eq(sessions.tokenHash, sql.placeholder('tokenHash')),
  gt(sessions.expiresAt, sql.placeholder('now')),
);

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

function createExpiredException(): ApiException {
  return new ApiException('session_expired', 'The session token is missing, unknown or expired');
}

@Injectable()
export class SessionsService {
  // Prepared, because every request runs one of them.
  private readonly patientSessionQuery;
  private readonly staffSessionQuery;

  constructor(
    @Inject(DATABASE) private readonly database: Database,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {
    this.patientSessionQuery = database
      .select({
        sessionId: sessions.id,
        expiresAt: sessions.expiresAt,
        patient: patients,
        clinicName: clinics.name,
      })
      .from(sessions)
      .innerJoin(patients, eq(patients.id, sessions.accountId))
      .crossJoin(clinics)
      .where(isValidSession)
      .prepare('find_patient_session');
    this.staffSessionQuery = database
      .select({
        sessionId: sessions.id,
        staff: staffMembers,
        clinic: { name: clinics.name, timeZone: clinics.timeZone },
      })
      .from(sessions)
      .innerJoin(staffMembers, eq(staffMembers.id, sessions.accountId))
      .crossJoin(clinics)
      .where(isValidSession)
      .prepare('find_staff_session');
  }

  /** Returns the token. Only its hash is stored. */
  async createSession(
    transaction: Transaction,
    accountType: AccountType,
    accountId: string,
  ): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    const expiresAt = getTimestamp(this.clock, SESSION_LIFETIME_MS[accountType]);
    const expiredSessions = await transaction
      .delete(sessions)
      .where(
        and(eq(sessions.accountId, accountId), lte(sessions.expiresAt, getTimestamp(this.clock))),
      )
      .returning({ id: sessions.id });
    if (accountType === 'patient') {
      for (const { id } of expiredSessions) await revokeHealthConsents(transaction, accountId, id);
    }
    await transaction
      .insert(sessions)
      .values({ accountId, tokenHash: hashToken(token), expiresAt });
    return token;
  }

  async authenticatePatient(token = ''): Promise<PatientPrincipal> {
    const [session] = await this.patientSessionQuery.execute({
      tokenHash: hashToken(token),
      now: getTimestamp(this.clock),
    });
    if (!session) throw createExpiredException();
    assertNotDeactivated(session.patient);
    // Use extends the session. Writing at most once a day keeps most requests read-only.
    if (session.expiresAt < getTimestamp(this.clock, SESSION_LIFETIME_MS.patient - DAY_MS)) {
      await this.database
        .update(sessions)
        .set({ expiresAt: getTimestamp(this.clock, SESSION_LIFETIME_MS.patient) })
        .where(eq(sessions.id, session.sessionId));
    }
    return session;
  }

  async authenticateStaff(token = ''): Promise<StaffPrincipal> {
    const [session] = await this.staffSessionQuery.execute({
      tokenHash: hashToken(token),
      now: getTimestamp(this.clock),
    });
    if (!session?.staff.active) throw createExpiredException();
    return session;
  }

  async deleteSession(principal: PatientPrincipal | StaffPrincipal): Promise<void> {
    const { sessionId } = principal;
    const accountId = 'patient' in principal ? principal.patient.id : principal.staff.id;
    await this.database.transaction(async (transaction) => {
      if ('patient' in principal) await revokeHealthConsents(transaction, accountId, sessionId);
      await transaction.delete(sessions).where(eq(sessions.id, sessionId));
      await publishEvent(transaction, { type: 'account.changed', accountId });
    });
  }

  async deleteAccountSessions(transaction: Transaction, accountId: string): Promise<void> {
    await transaction.delete(sessions).where(eq(sessions.accountId, accountId));
    await publishEvent(transaction, { type: 'account.changed', accountId });
  }
}
