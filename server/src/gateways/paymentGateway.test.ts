import { once } from 'node:events';
import express from 'express';
import { createHttpPaymentGateway } from './paymentGateway';

const ORDER = {
  id: '0b0e6f0e-3c1b-4f5a-9d55-0d6f8f1c2a10',
  amountCents: 19500,
  employeeCpf: '12345678909',
  destination: { kind: 'pix', keyType: 'cpf', key: '12345678909' },
  expiresAt: '2027-09-11T12:41:00.000Z',
};

async function submitOrder(handleRequest) {
  const server = express()
    .use(express.json(), handleRequest)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  return createHttpPaymentGateway({ url, apiKey: 'key' })
    .submitPayment(ORDER)
    .finally(() => server.close());
}

test('the request carries the order, the API key and the id as idempotency key', async () => {
  const handleRequest = jest.fn((_request, response) =>
    response.json({ status: 'pending' })
  );

  await submitOrder(handleRequest);

  const [{ headers, body }] = handleRequest.mock.calls[0];
  expect(headers).toMatchObject({
    'authorization': 'Bearer key',
    'idempotency-key': ORDER.id,
  });
  expect(body).toEqual({ ...ORDER, currency: 'BRL' });
});

test.each([{ status: 'paid', reference: 'E123' }, { status: 'rejected' }])(
  'a 200 with %j is a final outcome',
  async (outcome) => {
    expect(
      await submitOrder((_request, response) => response.json(outcome))
    ).toEqual(outcome);
  }
);

test.each([
  [null, null],
  [undefined, null],
  [123456, '123456'],
  [1e30, null],
  ['E1\u0000', null],
  [{ id: 'E123' }, null],
])(
  'status paid with reference %j is paid with reference %j',
  async (reference, expectedReference) => {
    const outcome = await submitOrder((_request, response) =>
      response.json({ status: 'paid', reference })
    );
    expect(outcome).toEqual({ status: 'paid', reference: expectedReference });
  }
);

test.each([
  [
    500,
    '{"status":"rejected"}',
    { name: 'GatewayStatusError', gatewayStatus: 500 },
  ],
  [401, '{}', { name: 'GatewayStatusError', gatewayStatus: 401 }],
  [429, '', { name: 'GatewayStatusError', gatewayStatus: 429 }],
  [200, '<html></html>', { name: 'SyntaxError' }],
  [200, '{"status":"done"}', { name: 'ZodError' }],
])('a %i with body %j rejects with %j', async (status, body, expectedError) => {
  await expect(
    submitOrder((_request, response) => response.status(status).send(body))
  ).rejects.toMatchObject(expectedError);
});
