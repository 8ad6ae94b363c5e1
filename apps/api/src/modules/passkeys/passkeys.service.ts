import { Inject, Injectable } from '@nestjs/common';
import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
  type RegistrationResponseJSON,
  type WebAuthnCredential,
} from '@simplewebauthn/server';
import type { Page, Passkey, PasskeyChallenge, PasskeyRegistration } from '@sorrel/contracts';
import { and, eq } from 'drizzle-orm';

import { CLOCK, getTimestamp, type Clock } from '../../common/clock';
import { createFieldException } from '../../common/validation';
import { CONFIG, type Config } from '../../config/config';
import { DATABASE, type Database } from '../../database/database';
import { CHALLENGE_LIFETIME_MS, PasskeyChallengesService } from './passkey-challenges.service';
import { passkeys } from './passkeys.table';
import { getRelyingPartyId, listExpectedOrigins } from './relying-party';

const MAX_PASSKEY_COUNT = 20;

const passkeyColumns = {
  id: passkeys.id,
  name: passkeys.name,
  createdAt: passkeys.createdAt,
  lastUsedAt: passkeys.lastUsedAt,
};

@Injectable()
export class PasskeysService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    @Inject(CONFIG) private readonly config: Config,
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly challengesService: PasskeyChallengesService,
  ) {}

  async createChallenge(account: {
    id: string;
    name: string;
    email: string;
  }): Promise<PasskeyChallenge> {
    const credentials = await this.database
      .select({ id: passkeys.credentialId })
      .from(passkeys)
      .where(eq(passkeys.accountId, account.id));
    if (credentials.length >= MAX_PASSKEY_COUNT) {
      throw createFieldException(
        'passkeys',
        'too_big',
        `an account has at most ${MAX_PASSKEY_COUNT}`,
      );
    }
    const options = await generateRegistrationOptions({
      rpName: 'Sorrel',
      rpID: getRelyingPartyId(this.config),
      userID: new TextEncoder().encode(account.id),
      userName: account.email,
      userDisplayName: account.name,
      timeout: CHALLENGE_LIFETIME_MS,
      excludeCredentials: credentials,
      // Sign-in with a resident key names no account, so it cannot reveal who has one.
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    });
    return this.challengesService.storeChallenge(options, account.id);
  }

  async registerPasskey(accountId: string, registration: PasskeyRegistration): Promise<Passkey> {
    const credential = await this.verifyRegistration(accountId, registration);
    if (!credential) {
      throw createFieldException('credential', 'invalid_value', 'failed WebAuthn verification');
    }
    const [passkey] = await this.database
      .insert(passkeys)
      .values({
        accountId,
        name: registration.name,
        credentialId: credential.id,
        publicKey: Buffer.from(credential.publicKey).toString('base64url'),
        signatureCount: credential.counter,
        createdAt: getTimestamp(this.clock),
      })
      .onConflictDoNothing()
      .returning(passkeyColumns);
    if (!passkey) throw createFieldException('credential', 'duplicate_id', 'is already registered');
    return passkey;
  }

  /** The limit per account keeps the list within one page. */
  async listPasskeys(accountId: string): Promise<Page<Passkey>> {
    const items = await this.database
      .select(passkeyColumns)
      .from(passkeys)
      .where(eq(passkeys.accountId, accountId))
      .orderBy(passkeys.createdAt);
    return { items, nextCursor: null };
  }

  async deletePasskey(accountId: string, passkeyId: string): Promise<void> {
    await this.database
      .delete(passkeys)
      .where(and(eq(passkeys.accountId, accountId), eq(passkeys.id, passkeyId)));
  }

  private async verifyRegistration(
    accountId: string,
    { challengeId, credential }: PasskeyRegistration,
  ): Promise<WebAuthnCredential | undefined> {
    const expectedChallenge = await this.challengesService.consumeChallenge(challengeId, accountId);
    if (!expectedChallenge) return undefined;
    // The library validates the credential's shape and rejects every kind of mismatch.
    const result = await verifyRegistrationResponse({
      response: credential as RegistrationResponseJSON,
      expectedChallenge,
      expectedOrigin: listExpectedOrigins(this.config),
      expectedRPID: getRelyingPartyId(this.config),
    }).catch(() => undefined);
    return result?.registrationInfo?.credential;
  }
}
