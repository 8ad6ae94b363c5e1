import { Inject, Injectable } from '@nestjs/common';
import type { PasskeyChallenge } from '@sorrel/contracts';
import { MINUTE_MS } from '@sorrel/domain';
import { and, eq, gt, isNull, lte } from 'drizzle-orm';

import { CLOCK, getTimestamp, type Clock } from '../../common/clock';
import { DATABASE, type Database } from '../../database/database';
import { getFirstRow } from '../../database/queries';
import { passkeyChallenges } from './passkeys.table';

export const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

/** `accountId` is the enrolling account, or null for a sign-in. */
@Injectable()
export class PasskeyChallengesService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  async storeChallenge(
    options: PasskeyChallenge['options'],
    accountId: string | null,
  ): Promise<PasskeyChallenge> {
    await this.database
      .delete(passkeyChallenges)
      .where(lte(passkeyChallenges.expiresAt, getTimestamp(this.clock)));
    const expiresAt = getTimestamp(this.clock, CHALLENGE_LIFETIME_MS);
    const rows = await this.database
      .insert(passkeyChallenges)
      .values({ challenge: options.challenge, accountId, expiresAt })
      .returning();
    return { challengeId: getFirstRow(rows).id, options };
  }

  /** Deletes the challenge and returns it, so that only one request can use it. */
  async consumeChallenge(
    challengeId: string,
    accountId: string | null,
  ): Promise<string | undefined> {
    const [row] = await this.database
      .delete(passkeyChallenges)
      .where(
        and(
          eq(passkeyChallenges.id, challengeId),
          accountId
            ? eq(passkeyChallenges.accountId, accountId)
            : isNull(passkeyChallenges.accountId),
          gt(passkeyChallenges.expiresAt, getTimestamp(this.clock)),
        ),
      )
      .returning();
    return row?.challenge;
  }
}
