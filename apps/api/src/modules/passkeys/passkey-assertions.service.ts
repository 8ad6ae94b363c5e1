import { Inject, Injectable } from '@nestjs/common';
import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
  type AuthenticationResponseJSON,
} from '@simplewebauthn/server';
import type { PasskeyChallenge, PasskeySignIn } from '@sorrel/contracts';
import { eq } from 'drizzle-orm';

import { CLOCK, getTimestamp, type Clock } from '../../common/clock';
import { CONFIG, type Config } from '../../config/config';
import { DATABASE, type Database, type Transaction } from '../../database/database';
import { CHALLENGE_LIFETIME_MS, PasskeyChallengesService } from './passkey-challenges.service';
import { passkeys } from './passkeys.table';
import { getRelyingPartyId, listExpectedOrigins } from './relying-party';

interface VerifiedAssertion {
  passkeyId: string;
  accountId: string;
  signatureCount: number;
}

@Injectable()
export class PasskeyAssertionsService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    @Inject(CONFIG) private readonly config: Config,
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly challengesService: PasskeyChallengesService,
  ) {}

  async createChallenge(): Promise<PasskeyChallenge> {
    const options = await generateAuthenticationOptions({
      rpID: getRelyingPartyId(this.config),
      timeout: CHALLENGE_LIFETIME_MS,
      userVerification: 'required',
    });
    return this.challengesService.storeChallenge(options, null);
  }

  async verifyAssertion({
    challengeId,
    credential,
  }: PasskeySignIn): Promise<VerifiedAssertion | null> {
    const expectedChallenge = await this.challengesService.consumeChallenge(challengeId, null);
    const [passkey] = await this.database
      .select()
      .from(passkeys)
      .where(eq(passkeys.credentialId, credential.id));
    if (!expectedChallenge || !passkey) return null;

    // The library validates the credential's shape and rejects every kind of mismatch.
    const result = await verifyAuthenticationResponse({
      response: credential as AuthenticationResponseJSON,
      expectedChallenge,
      expectedOrigin: listExpectedOrigins(this.config),
      expectedRPID: getRelyingPartyId(this.config),
      credential: {
        id: passkey.credentialId,
        publicKey: Buffer.from(passkey.publicKey, 'base64url'),
        counter: passkey.signatureCount,
      },
    }).catch(() => null);
    if (!result?.verified) return null;
    return {
      passkeyId: passkey.id,
      accountId: passkey.accountId,
      signatureCount: result.authenticationInfo.newCounter,
    };
  }

  /** Returns false when the passkey was deleted after its assertion was verified. */
  async recordUse(
    transaction: Transaction,
    { passkeyId, signatureCount }: VerifiedAssertion,
  ): Promise<boolean> {
    const { rowCount } = await transaction
      .update(passkeys)
      .set({ signatureCount, lastUsedAt: getTimestamp(this.clock) })
      .where(eq(passkeys.id, passkeyId));
    return rowCount === 1;
  }
}
