import { timingSafeEqual } from 'node:crypto';
import type { Request } from 'express';
import { ApiError } from '../errors/apiError';
import { computeSha256 } from '../hashing';

export function getBearerToken(request: Request): string {
  const header = request.get('Authorization') ?? '';
  const token = /^Bearer +(\S+)$/i.exec(header)?.[1];
  if (token) return token;
  throw new ApiError(
    'UNAUTHENTICATED',
    'The Authorization header has no bearer token'
  );
}

export function splitApiKeys(commaSeparatedKeys: string): string[] {
  return commaSeparatedKeys.split(',').map((key) => key.trim());
}

/** Returns a function that throws unless its token is one of the keys. */
export function createProviderAuthenticator(
  commaSeparatedKeys: string | undefined
): (token: string) => void {
  const keys = commaSeparatedKeys ? splitApiKeys(commaSeparatedKeys) : [];
  const keyHashes = keys.map(computeSha256);
  return (token) => {
    const tokenHash = computeSha256(token);
    if (keyHashes.some((keyHash) => timingSafeEqual(keyHash, tokenHash)))
      return;
    throw new ApiError(
      'UNAUTHENTICATED',
      'The bearer token is not a provider API key'
    );
  };
}
