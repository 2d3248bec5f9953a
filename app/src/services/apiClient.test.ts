import { PAID_ADVANCE } from '../../../test/fakeServer/fixtures';
import { startEndpointServer } from '../../../test/support/endpointServer';
import { version } from '../../package.json';
import { createApiClient } from './apiClient';
import { isRefusal } from './requestError';

const handleRequest = jest.fn();
let server;
let api;

beforeAll(async () => {
  server = await startEndpointServer(handleRequest);
  api = createApiClient(server.url, (sendRequest) =>
    sendRequest('access-token')
  );
});
afterAll(() => server.stop());

function respondWith(status, body) {
  handleRequest.mockImplementation((_request, response) =>
    response.status(status).send(body)
  );
}

function getLastRequest() {
  return handleRequest.mock.lastCall[0];
}

function getAdvance() {
  return api.callEndpoint('getAdvance', { params: { id: PAID_ADVANCE.id } });
}

test('a valid response is returned without the fields that the schema lacks', async () => {
  respondWith(200, { ...PAID_ADVANCE, addedInLaterVersion: true });
  expect(await getAdvance()).toEqual(PAID_ADVANCE);
});

test('a path parameter is URL-encoded', async () => {
  respondWith(200, PAID_ADVANCE);
  await api.callEndpoint('getAdvance', { params: { id: 'a/b?$&' } });
  expect(getLastRequest().url).toBe('/advances/a%2Fb%3F%24%26');
});

test('a money request carries the bearer token, the idempotency key and the body', async () => {
  respondWith(201, PAID_ADVANCE);
  await api.callEndpoint('createAdvance', {
    idempotencyKey: 'key-1',
    body: { amountCents: 20000 },
  });
  expect(getLastRequest()).toMatchObject({
    headers: {
      'authorization': 'Bearer access-token',
      'idempotency-key': 'key-1',
    },
    body: { amountCents: 20000 },
  });
});

test('a public endpoint gets no bearer token', async () => {
  respondWith(204);
  await api.callEndpoint('getHealth');
  expect(getLastRequest().headers.authorization).toBeUndefined();
});

test.each(['getHome', 'refreshTokens'])(
  '%s carries X-App-Version',
  async (name) => {
    respondWith(503);
    await api.callEndpoint(name).catch(() => {});
    expect(getLastRequest()).toMatchObject({
      name,
      headers: { 'x-app-version': version },
    });
  }
);

test("a 4xx with the API's error body is a refusal with that code", async () => {
  respondWith(422, { code: 'LIMIT_REACHED', message: 'Limit reached' });
  const error = await getAdvance().catch((reason) => reason);

  expect(error).toMatchObject({ code: 'LIMIT_REACHED', status: 422 });
  expect(isRefusal(error)).toBe(true);
});

test("an error body's holdUntil is in the error's details", async () => {
  const holdUntil = '2027-09-11T12:00:00.000Z';
  respondWith(403, { code: 'SECURITY_HOLD', message: '', holdUntil });
  await expect(getAdvance()).rejects.toHaveProperty('details', { holdUntil });
});

test.each([
  [200, '<html>Wi-Fi login</html>', 'NETWORK_ERROR'],
  [200, { id: 'incomplete' }, 'INVALID_RESPONSE'],
  [401, '<html>Proxy login</html>', 'NETWORK_ERROR'],
  [404, '<html>Not found</html>', 'NETWORK_ERROR'],
  [422, { code: 'ADDED_IN_LATER_VERSION', message: '' }, 'INVALID_RESPONSE'],
  [426, { code: 'APP_UPDATE_REQUIRED', message: '' }, 'APP_UPDATE_REQUIRED'],
  [500, { code: 'INTERNAL_ERROR', message: '' }, 'INTERNAL_ERROR'],
  [502, '<html>Bad gateway</html>', 'SERVICE_UNAVAILABLE'],
])(
  'status %i with body %j is the non-refusal %s',
  async (status, body, expectedCode) => {
    respondWith(status, body);
    const error = await getAdvance().catch((reason) => reason);

    expect(error.code).toBe(expectedCode);
    expect(isRefusal(error)).toBe(false);
  }
);

test('a money response with an unknown enum value is not a refusal', async () => {
  respondWith(201, { ...PAID_ADVANCE, status: 'addedInLaterVersion' });
  const error = await api
    .callEndpoint('createAdvance', { idempotencyKey: 'key-1', body: {} })
    .catch((reason) => reason);

  expect(error.code).toBe('INVALID_RESPONSE');
  expect(isRefusal(error)).toBe(false);
});

test('an HTML 200 is not a success for an endpoint that answers 204', async () => {
  respondWith(200, '<html>Wi-Fi login</html>');
  await expect(api.callEndpoint('deleteAccount')).rejects.toMatchObject({
    code: 'NETWORK_ERROR',
  });
});

test('a broken connection is NETWORK_ERROR with a null status', async () => {
  handleRequest.mockImplementation((_request, response) => response.destroy());
  await expect(getAdvance()).rejects.toMatchObject({
    code: 'NETWORK_ERROR',
    status: null,
  });
});
