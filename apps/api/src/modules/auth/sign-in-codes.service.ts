import { createHmac, randomInt } from 'node:crypto';

import { Inject, Injectable } from '@nestjs/common';
import { LIMITS } from '@sorrel/contracts';
import { and, eq, gt, isNull, lt, sql } from 'drizzle-orm';

import { CLOCK, getTimestamp, HOUR_MS, type Clock } from '../../common/clock';
import { CONFIG, type Config } from '../../config/config';
import type { Transaction } from '../../database/database';
import { signInCodes } from './sign-in-codes.table';

// Omits 0, 1, I, L and O, which are easy to confuse.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const MAX_FAILED_ATTEMPT_COUNT = 5;
const MAX_CODES_PER_HOUR = 5;

function generateCode(): string {
  return Array.from({ length: LIMITS.signInCodeLength }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

/** Each method requires a transaction that holds the account's row lock, which makes limits exact. */
@Injectable()
export class SignInCodesService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  /** Returns null when the account has reached its hourly limit. */
  async issueCode(
    transaction: Transaction,
    accountId: string,
    lifetimeMs: number,
  ): Promise<string | null> {
    const recentCodeCount = await transaction.$count(
      signInCodes,
      and(
        eq(signInCodes.accountId, accountId),
        gt(signInCodes.createdAt, getTimestamp(this.clock, -HOUR_MS)),
      ),
    );
    if (recentCodeCount >= MAX_CODES_PER_HOUR) return null;

    const code = generateCode();
    await transaction.insert(signInCodes).values({
      accountId,
      codeHash: this.hashCode(accountId, code),
      createdAt: getTimestamp(this.clock),
      expiresAt: getTimestamp(this.clock, lifetimeMs),
    });
    return code;
  }

  /** Returns whether `code` was valid. A failure counts against all of the account's codes. */
  async redeemCode(transaction: Transaction, accountId: string, code: string): Promise<boolean> {
    const now = getTimestamp(this.clock);
    const isRedeemable = and(
      eq(signInCodes.accountId, accountId),
      isNull(signInCodes.usedAt),
      gt(signInCodes.expiresAt, now),
      lt(signInCodes.failedAttemptCount, MAX_FAILED_ATTEMPT_COUNT),
    );
    const { rowCount } = await transaction
      .update(signInCodes)
      .set({ usedAt: now })
      .where(and(isRedeemable, eq(signInCodes.codeHash, this.hashCode(accountId, code))));
    if (rowCount) return true;

    await transaction
      .update(signInCodes)
      .set({ failedAttemptCount: sql`${signInCodes.failedAttemptCount} + 1` })
      .where(isRedeemable);
    return false;
  }

  async deleteCodes(transaction: Transaction, accountId: string): Promise<void> {
    await transaction.delete(signInCodes).where(eq(signInCodes.accountId, accountId));
  }

  private hashCode(accountId: string, code: string): string {
    return createHmac('sha256', this.config.AUTH_SECRET)
      .update(`${accountId}:${code}`)
      .digest('base64url');
  }
}
