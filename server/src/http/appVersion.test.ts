import supertest from 'supertest';
import {
  PROVIDER_API_KEY,
  setUpTestServer,
} from '../../../test/support/testServer';
import { createApp } from '../createApp';

const server = setUpTestServer();

function createClient() {
  return supertest(
    createApp(server, {
      providerApiKey: PROVIDER_API_KEY,
      trustedProxyCount: 0,
      minAppVersion: '1.9.0',
    })
  );
}

test.each([
  ['0.99.0', 426, 'APP_UPDATE_REQUIRED'],
  ['1.8.12', 426, 'APP_UPDATE_REQUIRED'],
  ['1.9.0', 401, 'UNAUTHENTICATED'],
  ['1.10.0', 401, 'UNAUTHENTICATED'],
  ['latest', 400, 'VALIDATION_FAILED'],
])(
  'with minimum 1.9.0, a request from version %s without a token gets %i %s',
  async (version, expectedStatus, expectedCode) => {
    const { status, body } = await createClient()
      .get('/home')
      .set('X-App-Version', version);

    expect([status, body.code]).toEqual([expectedStatus, expectedCode]);
  }
);

test('a request without X-App-Version reaches authentication', async () => {
  expect((await createClient().get('/home')).status).toBe(401);
});

test.each([
  ['post', '/auth/sms/request', 426],
  ['get', '/health', 204],
  ['head', '/health/live', 204],
  ['get', '/provider/employers/1/outstanding', 401],
])(
  '%s %s from a version below the minimum gets %i',
  async (method, path, expectedStatus) => {
    const http = createClient();

    const { status } = await http[method](path).set('X-App-Version', '1.0.0');

    expect(status).toBe(expectedStatus);
  }
);
