import { createAccount } from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();

test.each([
  [
    'malformed JSON',
    400,
    'VALIDATION_FAILED',
    (http) => http.post('/advances').type('json').send('{'),
  ],
  [
    'a form body',
    400,
    'VALIDATION_FAILED',
    (http) => http.post('/advances', 'amountCents=1'),
  ],
  [
    'a malformed path',
    400,
    'VALIDATION_FAILED',
    (http) => http.get('/advances/%E0%A4%A'),
  ],
  ['an unknown path', 404, 'NOT_FOUND', (http) => http.get('/unknown')],
  [
    'a body over 64 kB',
    413,
    'PAYLOAD_TOO_LARGE',
    (http) => http.post('/advances', { text: 'a'.repeat(65536) }),
  ],
])(
  '%s gives %i %s',
  async (_condition, expectedStatus, expectedCode, sendRequest) => {
    const { http } = await createAccount(server);

    const { status, body } = await sendRequest(http);

    expect([status, body.code]).toEqual([expectedStatus, expectedCode]);
  }
);
