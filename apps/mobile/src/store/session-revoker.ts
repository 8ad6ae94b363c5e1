import { ApiError } from '@sorrel/client';
import pLimit from 'p-limit';

import { createApi } from '../api/create-api';
import type { DeviceAdapters } from '../device/device-adapters';

const TOKENS_KEY = 'tokens-to-revoke';
const TOKEN_SEPARATOR = ' ';

/**
 * Sign-out does not wait for the network. Its token is kept until the server has deleted the
 * session, which also stops that session's push notifications.
 */
interface SessionRevoker {
  addToken: (token: string) => Promise<void>;
  /** Rejects when the server is unreachable. */
  revokeTokens: () => Promise<void>;
}

export function createSessionRevoker(adapters: DeviceAdapters): SessionRevoker {
  const { secureStorage } = adapters;
  const runExclusive = pLimit(1);

  async function readTokens(): Promise<string[]> {
    return (await secureStorage.getItem(TOKENS_KEY))?.split(TOKEN_SEPARATOR) ?? [];
  }

  function updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
    return runExclusive(async () => {
      const tokens = update(await readTokens());
      if (tokens.length === 0) await secureStorage.removeItem(TOKENS_KEY);
      else await secureStorage.setItem(TOKENS_KEY, tokens.join(TOKEN_SEPARATOR));
    });
  }

  return {
    addToken: (token) => updateTokens((tokens) => [...tokens, token]),
    revokeTokens: async () => {
      for (const token of await readTokens()) {
        try {
          await createApi(adapters, { token }).signOut();
        } catch (error) {
          if (!(error instanceof ApiError) || error.isTransient) throw error;
        }
        await updateTokens((tokens) => tokens.filter((candidate) => candidate !== token));
      }
    },
  };
}
