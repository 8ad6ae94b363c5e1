import { setTimeout } from 'node:timers/promises';

import { Inject, Injectable } from '@nestjs/common';
import type { CodeSignIn, PasskeySignIn } from '@sorrel/contracts';
import { MINUTE_MS } from '@sorrel/domain';

import { ApiException } from '../../common/api-exception';
import { BackgroundTasks } from '../../common/background-tasks';
import { CLOCK, getTimestamp, type Clock } from '../../common/clock';
import { DATABASE, type Database } from '../../database/database';
import { renderSignInMail } from '../mail/mail-templates';
import { MailService } from '../mail/mail.service';
import { PasskeyAssertionsService } from '../passkeys/passkey-assertions.service';
import type { AccountType } from '../sessions/principals';
import { SessionsService } from '../sessions/sessions.service';
import { lockAccount } from './lock-account';
import { SignInCodesService } from './sign-in-codes.service';

const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
/** A known address costs more queries, so every failure is delayed to the same duration. */
export const FAILED_SIGN_IN_DURATION_MS = 200;

@Injectable()
export class AuthService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly assertionsService: PasskeyAssertionsService,
    private readonly backgroundTasks: BackgroundTasks,
    private readonly codesService: SignInCodesService,
    private readonly mailService: MailService,
    private readonly sessionsService: SessionsService,
  ) {}

  /** Returns before any lookup, so that the response time does not reveal who has an account. */
  requestCode(accountType: AccountType, email: string): void {
    this.backgroundTasks.startTask('sendSignInCode', () => this.sendCode(accountType, email));
  }

  /** Returns the session token. */
  async signInWithCode(accountType: AccountType, { email, code }: CodeSignIn): Promise<string> {
    const failureDelay = setTimeout(FAILED_SIGN_IN_DURATION_MS);
    const token = await this.database.transaction(async (transaction) => {
      const account = await lockAccount(
        transaction,
        accountType,
        { email },
        getTimestamp(this.clock),
      );
      const isValid =
        account && (await this.codesService.redeemCode(transaction, account.id, code));
      return isValid
        ? this.sessionsService.createSession(transaction, accountType, account.id)
        : null;
    });
    if (token) return token;
    await failureDelay;
    // Thrown after the commit, because a rollback would discard the failed attempt.
    throw new ApiException('sign_in_failed', 'email and code do not match a valid code');
  }

  /** Returns the session token. */
  async signInWithPasskey(accountType: AccountType, input: PasskeySignIn): Promise<string> {
    const exception = new ApiException('sign_in_failed', 'credential is not a valid assertion');
    const assertion = await this.assertionsService.verifyAssertion(input);
    if (!assertion) throw exception;
    return this.database.transaction(async (transaction) => {
      const account = await lockAccount(
        transaction,
        accountType,
        { id: assertion.accountId },
        getTimestamp(this.clock),
      );
      if (!account || !(await this.assertionsService.recordUse(transaction, assertion))) {
        throw exception;
      }
      return this.sessionsService.createSession(transaction, accountType, account.id);
    });
  }

  private async sendCode(accountType: AccountType, email: string): Promise<void> {
    const mail = await this.database.transaction(async (transaction) => {
      const account = await lockAccount(
        transaction,
        accountType,
        { email },
        getTimestamp(this.clock),
      );
      if (!account) return null;
      const code = await this.codesService.issueCode(
        transaction,
        account.id,
        SIGN_IN_CODE_LIFETIME_MS,
      );
      return code ? renderSignInMail(account.name, code) : null;
    });
    if (mail) await this.mailService.sendMail(email, mail);
  }
}
