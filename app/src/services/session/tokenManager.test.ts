import { RequestError } from '../requestError';
import { createTokenManager } from './tokenManager';

const UNAUTHENTICATED = new RequestError('UNAUTHENTICATED', 401);
const REFRESHED_TOKENS = {
  accessToken: 'refreshed',
  refreshToken: 'refresh-1',
};

function createExpiredManager(
  refreshImplementation = async () => REFRESHED_TOKENS
) {
  const endpoints = {
    refreshTokens: jest.fn(refreshImplementation),
    signOut: jest.fn(async () => {}),
  };
  const writeTokens = jest.fn(async () => {});
  const onExpire = jest.fn();
  const manager = createTokenManager({
    initialTokens: { accessToken: 'expired', refreshToken: 'refresh-1' },
    publicApi: { callEndpoint: (name, options) => endpoints[name](options) },
    tokenStore: { writeTokens },
    onExpire,
  });
  return { manager, endpoints, writeTokens, onExpire };
}

async function echoValidToken(accessToken) {
  if (accessToken === 'expired') throw UNAUTHENTICATED;
  return accessToken;
}

test('a 401 refreshes the tokens, stores them and repeats the request', async () => {
  const { manager, writeTokens } = createExpiredManager();

  expect(await manager.authorizeRequest(echoValidToken)).toBe('refreshed');
  expect(writeTokens.mock.calls).toEqual([[REFRESHED_TOKENS]]);
});

test('three overlapping 401s share one refresh', async () => {
  const { manager, endpoints } = createExpiredManager();

  const results = await Promise.all(
    [1, 2, 3].map(() => manager.authorizeRequest(echoValidToken))
  );

  expect(results).toEqual(['refreshed', 'refreshed', 'refreshed']);
  expect(endpoints.refreshTokens).toHaveBeenCalledTimes(1);
});

test('a 401 that arrives after another request has refreshed does not refresh again', async () => {
  const { manager, endpoints } = createExpiredManager();

  const fastRequest = manager.authorizeRequest(echoValidToken);
  const slowRequest = manager.authorizeRequest((accessToken) =>
    fastRequest.then(() => echoValidToken(accessToken))
  );

  expect(await slowRequest).toBe('refreshed');
  expect(endpoints.refreshTokens).toHaveBeenCalledTimes(1);
});

test.each([
  ['UNAUTHENTICATED', 401, 1],
  ['NETWORK_ERROR', null, 0],
  ['INTERNAL_ERROR', 500, 0],
  ['SERVICE_UNAVAILABLE', 503, 0],
  ['RATE_LIMITED', 429, 0],
])(
  'a refresh that fails with %s (%s) calls onExpire %i times',
  async (code, status, expectedCount) => {
    const { manager, onExpire } = createExpiredManager(() =>
      Promise.reject(new RequestError(code, status))
    );

    await expect(
      manager.authorizeRequest(echoValidToken)
    ).rejects.toMatchObject({ code });
    expect(onExpire).toHaveBeenCalledTimes(expectedCount);
  }
);

test('the request after a failed refresh refreshes again', async () => {
  const { manager, endpoints } = createExpiredManager();
  endpoints.refreshTokens.mockRejectedValueOnce(
    new RequestError('NETWORK_ERROR', null)
  );

  await expect(manager.authorizeRequest(echoValidToken)).rejects.toThrow(
    'NETWORK_ERROR'
  );
  expect(await manager.authorizeRequest(echoValidToken)).toBe('refreshed');
});

test('a second 401 calls onExpire without a second refresh', async () => {
  const { manager, endpoints, onExpire } = createExpiredManager();

  await expect(
    manager.authorizeRequest(() => Promise.reject(UNAUTHENTICATED))
  ).rejects.toBe(UNAUTHENTICATED);

  expect(endpoints.refreshTokens).toHaveBeenCalledTimes(1);
  expect(onExpire).toHaveBeenCalledTimes(1);
});

test('a refresh response that arrives after revokeTokens is not stored', async () => {
  const { manager, writeTokens } = createExpiredManager(async () => {
    manager.revokeTokens();
    return REFRESHED_TOKENS;
  });

  await expect(manager.authorizeRequest(echoValidToken)).rejects.toThrow(
    'UNAUTHENTICATED'
  );
  expect(writeTokens).not.toHaveBeenCalled();
});

test('onExpire receives the sessionEndReason of a refused refresh', async () => {
  const refusal = new RequestError('UNAUTHENTICATED', 401, {
    sessionEndReason: 'blocked',
  });
  const { manager, onExpire } = createExpiredManager(() =>
    Promise.reject(refusal)
  );

  await expect(manager.authorizeRequest(echoValidToken)).rejects.toBe(refusal);
  expect(onExpire.mock.calls).toEqual([['blocked']]);
});

test('after revokeTokens no request is sent', async () => {
  const { manager } = createExpiredManager();
  const sendRequest = jest.fn();

  manager.revokeTokens();

  await expect(manager.authorizeRequest(sendRequest)).rejects.toThrow(
    'UNAUTHENTICATED'
  );
  expect(sendRequest).not.toHaveBeenCalled();
});
