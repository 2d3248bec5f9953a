import type { SessionEndReason, Tokens } from '@folego/core';
import type { ApiClient, RequestAuthorizer } from '../apiClient';
import type { SecureTokenStore } from '../deviceServices';
import { hasErrorCode, RequestError } from '../requestError';

interface TokenManagerOptions {
  initialTokens: Tokens;
  publicApi: ApiClient;
  tokenStore: SecureTokenStore;
  /** Called when the server has rejected the current tokens, with the reason if it gave one. */
  onExpire: (reason?: SessionEndReason) => void;
}

export interface TokenManager {
  authorizeRequest: RequestAuthorizer;
  /** Makes every later request fail locally, and asks the server to revoke the tokens. */
  revokeTokens(): void;
}

export function createTokenManager({
  initialTokens,
  publicApi,
  tokenStore,
  onExpire,
}: TokenManagerOptions): TokenManager {
  let currentTokens: Tokens | null = initialTokens;
  let pendingRefresh: Promise<void> | null = null;

  function requireTokens(): Tokens {
    if (!currentTokens) throw new RequestError('UNAUTHENTICATED', 401);
    return currentTokens;
  }

  function revokeTokens() {
    const { refreshToken } = requireTokens();
    currentTokens = null;
    // Offline, the server is not told, and the discarded token expires unused.
    publicApi
      .callEndpoint('signOut', { body: { refreshToken } })
      .catch(() => {});
  }

  /** Runs a request after which a 401 ends the session, unless the tokens changed meanwhile. */
  async function sendFinalAttempt<Result>(
    sendRequest: (tokens: Tokens) => Promise<Result>
  ) {
    const tokens = requireTokens();
    try {
      return await sendRequest(tokens);
    } catch (error) {
      if (hasErrorCode(error, 'UNAUTHENTICATED') && tokens === currentTokens) {
        onExpire((error as RequestError).details.sessionEndReason);
      }
      throw error;
    }
  }

  function refreshTokens() {
    pendingRefresh ??= sendFinalAttempt(async (tokens) => {
      const refreshedTokens = await publicApi.callEndpoint('refreshTokens', {
        body: { refreshToken: tokens.refreshToken },
      });
      if (tokens !== currentTokens) return;
      currentTokens = refreshedTokens;
      await tokenStore.writeTokens(refreshedTokens);
    }).finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  return {
    async authorizeRequest(sendRequest) {
      const tokens = requireTokens();
      try {
        return await sendRequest(tokens.accessToken);
      } catch (error) {
        if (!hasErrorCode(error, 'UNAUTHENTICATED')) throw error;
      }
      // If the tokens differ, an overlapping request has refreshed them already.
      if (tokens === currentTokens) await refreshTokens();
      return sendFinalAttempt(({ accessToken }) => sendRequest(accessToken));
    },
    revokeTokens,
  };
}
