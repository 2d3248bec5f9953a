// HTTP payment and SMS gateways on loopback, for tests of the production entry point.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

const PAYMENT_API_KEY = 'fake-payment-gateway-api-key';
const SMS_API_KEY = 'fake-sms-gateway-api-key';

/** `settings` holds the four variables that point a production server at the two gateways. */
export async function startFakeGateways() {
  const payment = await startFakePaymentGateway();
  const sms = await startFakeSmsGateway();
  return {
    payment,
    sms,
    settings: {
      PAYMENT_GATEWAY_URL: payment.url,
      PAYMENT_GATEWAY_API_KEY: PAYMENT_API_KEY,
      SMS_GATEWAY_URL: sms.url,
      SMS_GATEWAY_API_KEY: SMS_API_KEY,
    },
    stop: () => Promise.all([payment.stop(), sms.stop()]),
  };
}

/**
 * Each `Idempotency-Key` header is paid at most once and keeps its first final outcome.
 *
 * A test replaces `chooseBehavior(order, request)`, which may be async, to inject faults with:
 * - `outcome`: 'paid' (default), 'rejected', or 'pending' to leave the order undecided.
 * - `delivery`: 'response' (default), 'serverError', 'disconnect', 'stalledBody', or 'timeout' to
 *   never respond.
 */
async function startFakePaymentGateway() {
  const outcomeByKey = new Map();
  const gateway = {
    chooseBehavior: (_order, _request) => ({}),
    /** Every order received, repeats included, oldest first. */
    submissions: [],
    /** The orders that moved money, each with its `reference`. */
    payments: [],
    rejections: [],
  };

  function decideOutcome(idempotencyKey, order, status) {
    if (outcomeByKey.has(idempotencyKey))
      return outcomeByKey.get(idempotencyKey);
    if (status === 'pending') return { status };

    const outcome = { status };
    if (status === 'paid') {
      outcome.reference = `payment-${gateway.payments.length + 1}`;
      gateway.payments.push({ ...order, reference: outcome.reference });
    } else {
      gateway.rejections.push(order);
    }
    outcomeByKey.set(idempotencyKey, outcome);
    return outcome;
  }

  async function handleOrder(order, request, response) {
    gateway.submissions.push(order);
    const { outcome = 'paid', delivery = 'response' } =
      await gateway.chooseBehavior(order, request);
    const body = decideOutcome(
      request.headers['idempotency-key'],
      order,
      outcome
    );
    if (delivery === 'response') response.end(JSON.stringify(body));
    if (delivery === 'serverError') response.writeHead(500).end();
    if (delivery === 'stalledBody') response.write('{"status":');
    if (delivery === 'disconnect') response.destroy();
  }

  return Object.assign(
    gateway,
    await startJsonServer(PAYMENT_API_KEY, handleOrder)
  );
}

/** A test sets `responseStatus` to 500 to refuse messages. */
async function startFakeSmsGateway() {
  const gateway = {
    responseStatus: 202,
    /** The accepted `{ phone, text }` messages, oldest first. */
    messages: [],
  };

  function handleMessage(message, _request, response) {
    if (gateway.responseStatus < 300) gateway.messages.push(message);
    response.writeHead(gateway.responseStatus).end();
  }

  return Object.assign(
    gateway,
    await startJsonServer(SMS_API_KEY, handleMessage)
  );
}

async function startJsonServer(apiKey, handleBody) {
  const server = createServer((request, response) => {
    if (request.headers.authorization !== `Bearer ${apiKey}`) {
      response.writeHead(401).end();
      return;
    }
    json(request).then(
      (body) => handleBody(body, request, response),
      // A client that is killed in mid-request leaves a truncated body.
      () => response.writeHead(400).end()
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
