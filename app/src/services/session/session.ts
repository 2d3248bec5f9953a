import type { SessionEndReason, Tokens } from '@folego/core';
import type { QueryClient } from '@tanstack/react-query';
import { createApiClient, type ApiClient } from '../apiClient';
import type { DeviceServices } from '../deviceServices';
import { createQueryClient } from '../queryClient';
import { createRevocableServices } from './revocableServices';
import { clearStoredSession } from './sessionStorage';
import { createTokenManager } from './tokenManager';

export type SignOutReason = 'requested' | 'expired' | SessionEndReason;

/** Everything that lives from one sign-in to its sign-out. Nothing is shared between sessions. */
export interface Session {
  api: ApiClient;
  services: DeviceServices;
  queryClient: QueryClient;
  /** Erases the session from the device. It needs no connection. */
  signOut(reason: SignOutReason): Promise<void>;
}

interface SessionOptions {
  apiUrl: string;
  deviceServices: DeviceServices;
  tokens: Tokens;
  onSignOut: (reason: SignOutReason) => void;
}

export function createSession({
  apiUrl,
  deviceServices,
  tokens,
  onSignOut,
}: SessionOptions): Session {
  const { services, revokeWrites } = createRevocableServices(deviceServices);
  const queryClient = createQueryClient();
  const tokenManager = createTokenManager({
    initialTokens: tokens,
    publicApi: createApiClient(apiUrl),
    tokenStore: services.tokenStore,
    onExpire: (reason) => void signOut(reason ?? 'expired'),
  });
  let isSignedOut = false;

  async function signOut(reason: SignOutReason) {
    if (isSignedOut) return;
    isSignedOut = true;
    tokenManager.revokeTokens();
    await revokeWrites();
    await clearStoredSession(deviceServices);
    onSignOut(reason);
    queryClient.clear();
  }

  return {
    api: createApiClient(apiUrl, tokenManager.authorizeRequest),
    services,
    queryClient,
    signOut,
  };
}
