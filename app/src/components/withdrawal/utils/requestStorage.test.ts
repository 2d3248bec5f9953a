import { NetworkSimulation } from '../../../../../test/support/networkSimulation';

const RELEASED_ADVANCE =
  '{"id":"request-1","request":{"kind":"advance","body":{"type":"salary","amountCents":20000,"destination":"pix","employmentId":"3f2c1a90-0000-4000-8000-000000000002","expectedFeeCents":500}},"confirmedAt":0,"lastSentAt":0,"state":"sending"}';
const RELEASED_BILL_PAYMENT =
  '{"id":"request-2","request":{"kind":"billPayment","billId":"bill-1","body":{"employmentId":"3f2c1a90-0000-4000-8000-000000000002","expectedAmountCents":9990}},"confirmedAt":0,"lastSentAt":0,"state":"unacknowledged"}';

let simulation;

async function launchWithStoredJson(json, modes) {
  simulation = new NetworkSimulation();
  Object.assign(simulation.modes, modes);
  await simulation.keyValueStore.setItem('storedRequest', json);
  await simulation.launchApp();
}

afterEach(() => simulation.terminateApp());

describe("in the first release's format", () => {
  test.each([
    ['"sending"', { state: 'unacknowledged' }],
    ['"unacknowledged"', { state: 'unacknowledged' }],
    ['"accepted"', { state: 'accepted' }],
    [
      '"notSent","refusalCode":"FEE_CHANGED"',
      { state: 'notSent', refusalCode: 'FEE_CHANGED' },
    ],
  ])('state %s is restored as %j', async (stateJson, expectedFields) => {
    await launchWithStoredJson(
      RELEASED_ADVANCE.replace('"sending"', stateJson),
      { get: 'dropsRequest' }
    );

    expect(simulation.tracker.getRequests()).toMatchObject([expectedFields]);
  });

  test('an advance is resent byte for byte', async () => {
    await launchWithStoredJson(RELEASED_ADVANCE);

    expect(JSON.stringify(simulation.calls.post[0].options)).toBe(
      '{"body":{"type":"salary","amountCents":20000,"destination":"pix","employmentId":"3f2c1a90-0000-4000-8000-000000000002","expectedFeeCents":500},"idempotencyKey":"request-1"}'
    );
  });

  test('a bill payment is resent to its bill', async () => {
    await launchWithStoredJson(RELEASED_BILL_PAYMENT);

    expect(simulation.calls.post).toMatchObject([
      {
        name: 'payBill',
        options: { params: { id: 'bill-1' }, idempotencyKey: 'request-2' },
      },
    ]);
  });
});

test('an entry that fails the schema leaves the others', async () => {
  await launchWithStoredJson(`[{"id":1},${RELEASED_ADVANCE}]`);

  expect(simulation.tracker.getRequests()).toMatchObject([{ id: 'request-1' }]);
});

test('malformed JSON is read as no requests', async () => {
  await launchWithStoredJson('{"id":');

  expect(simulation.tracker.getRequests()).toEqual([]);
});
