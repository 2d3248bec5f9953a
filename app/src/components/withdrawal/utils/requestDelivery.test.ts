import { RequestError } from '../../../services/requestError';
import { fetchWithdrawal, submitRequest } from './requestDelivery';
import { createRequestStore } from './requestStore';

const ID = '3f2c1a90-0000-4000-8000-000000000001';
const REFERENCE = { kind: 'advance', id: ID };
const REQUEST = {
  kind: 'advance',
  body: {
    employmentId: '3f2c1a90-0000-4000-8000-000000000002',
    type: 'salary',
    amountCents: 20_000,
    expectedFeeCents: 500,
    destination: 'pix',
  },
};
const PROCESSING = { id: ID, status: 'processing' };
const UNANSWERED = new RequestError('NETWORK_ERROR', null);

/** By default every POST is unanswered and every GET is a 404. */
function createContext() {
  const entries = new Map();
  const keyValueStore = {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: jest.fn(async (key, value) => void entries.set(key, value)),
    removeItem: async (key) => void entries.delete(key),
  };
  const post = jest.fn().mockRejectedValue(UNANSWERED);
  const get = jest.fn().mockRejectedValue(new RequestError('NOT_FOUND', 404));
  return {
    api: {
      callEndpoint: (name, options) =>
        (name.startsWith('get') ? get : post)(name, options),
    },
    store: createRequestStore(keyValueStore),
    keyValueStore,
    post,
    get,
  };
}

async function createUnacknowledgedContext() {
  const context = createContext();
  await submitRequest(context, ID, REQUEST);
  return context;
}

async function readAfterRestart({ keyValueStore }) {
  await jest.runAllTimersAsync();
  const store = createRequestStore(keyValueStore);
  await store.restoration;
  return store.getRequest();
}

function pollAt(context, elapsedMs) {
  jest.setSystemTime(elapsedMs);
  return fetchWithdrawal(context, REFERENCE).catch((error) => error.code);
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

describe('submitRequest', () => {
  test('leaves an unacknowledged request for the next launch when the process ends during the POST', async () => {
    const context = createContext();
    context.post.mockReturnValue(new Promise(() => {}));
    void submitRequest(context, ID, REQUEST);

    expect(await readAfterRestart(context)).toMatchObject({
      id: ID,
      request: REQUEST,
      state: 'unacknowledged',
    });
  });

  test('sends nothing when the request cannot be stored', async () => {
    const context = createContext();
    context.keyValueStore.setItem.mockRejectedValue(new Error('Disk full.'));

    await expect(submitRequest(context, ID, REQUEST)).rejects.toThrow(
      'Disk full.'
    );
    expect(context.post).not.toHaveBeenCalled();
  });

  test.each([
    ['NETWORK_ERROR', null],
    ['INTERNAL_ERROR', 500],
    ['SERVICE_UNAVAILABLE', 503],
  ])('treats %s as an unknown outcome', async (code, status) => {
    const context = createContext();
    context.post.mockRejectedValue(new RequestError(code, status));

    expect(await submitRequest(context, ID, REQUEST)).toEqual({
      state: 'unacknowledged',
    });
  });

  test.each([
    ['LIMIT_REACHED', 422],
    ['RATE_LIMITED', 429],
  ])('treats %s as a refusal', async (code, status) => {
    const context = createContext();
    context.post.mockRejectedValue(new RequestError(code, status));

    expect(await submitRequest(context, ID, REQUEST)).toEqual({
      state: 'notSent',
      refusalCode: code,
    });
  });

  test('posts a bill payment to its bill with the id as idempotency key', async () => {
    const context = createContext();
    const body = { employmentId: 'employment-1', expectedAmountCents: 9990 };
    await submitRequest(context, ID, {
      kind: 'billPayment',
      billId: 'bill-1',
      body,
    });

    expect(context.post.mock.calls).toEqual([
      ['payBill', { params: { id: 'bill-1' }, body, idempotencyKey: ID }],
    ]);
  });

  test('keeps the new request stored when the previous one settles during the write', async () => {
    const context = await createUnacknowledgedContext();
    const submission = submitRequest(context, 'next-id', REQUEST);
    context.store.removeRequest(ID);
    await submission;

    expect(await readAfterRestart(context)).toMatchObject({ id: 'next-id' });
  });
});

describe('fetchWithdrawal', () => {
  test('resends the same key and body after a 404 at 2 minutes', async () => {
    const context = await createUnacknowledgedContext();
    context.post.mockResolvedValue(PROCESSING);

    expect(await pollAt(context, 120_000)).toEqual(PROCESSING);
    expect(context.post).toHaveBeenNthCalledWith(2, 'createAdvance', {
      body: REQUEST.body,
      idempotencyKey: ID,
    });
  });

  test.each([
    ['later than 2 minutes', 120_001],
    ['with the clock set back an hour', -3_600_000],
  ])('marks the request notSent after a 404 %s', async (_, elapsedMs) => {
    const context = await createUnacknowledgedContext();
    await pollAt(context, elapsedMs);

    expect(context.store.getRequest().state).toBe('notSent');
    expect(context.post).toHaveBeenCalledTimes(1);
  });

  test.each([
    [154_999, 'unacknowledged'],
    [155_000, 'notSent'],
  ])(
    'after a resend at 110 s, a 404 at %i ms leaves the request %s',
    async (elapsedMs, expectedState) => {
      const context = await createUnacknowledgedContext();
      await pollAt(context, 110_000);
      await pollAt(context, elapsedMs);

      expect(context.store.getRequest().state).toBe(expectedState);
      expect(context.post).toHaveBeenCalledTimes(2);
    }
  );

  test('leaves the outcome unknown for as long as the GET is unanswered', async () => {
    const context = await createUnacknowledgedContext();
    context.get.mockRejectedValue(UNANSWERED);
    await pollAt(context, 10_000);
    await pollAt(context, 86_400_000);

    expect(context.store.getRequest().state).toBe('unacknowledged');
    expect(context.post).toHaveBeenCalledTimes(1);
  });

  test('never resends a request whose resend was refused', async () => {
    const context = await createUnacknowledgedContext();
    context.post.mockRejectedValue(new RequestError('FEE_CHANGED', 422));
    await pollAt(context, 10_000);
    await pollAt(context, 20_000);

    expect(await readAfterRestart(context)).toMatchObject({
      state: 'notSent',
      refusalCode: 'FEE_CHANGED',
    });
    expect(context.post).toHaveBeenCalledTimes(2);
  });

  test('leaves the outcome unknown when a resend is rate limited', async () => {
    const context = await createUnacknowledgedContext();
    context.post.mockRejectedValue(new RequestError('RATE_LIMITED', 429));
    await pollAt(context, 10_000);

    expect(context.store.getRequest().state).toBe('unacknowledged');
  });

  test('does not resend or discard an accepted request after a 404', async () => {
    const context = createContext();
    context.post.mockResolvedValue(PROCESSING);
    await submitRequest(context, ID, REQUEST);
    await pollAt(context, 10_000);
    await pollAt(context, 600_000);

    expect(context.store.getRequest().state).toBe('accepted');
    expect(context.post).toHaveBeenCalledTimes(1);
  });

  test.each(['paid', 'failed'])(
    'removes the stored request once it is %s',
    async (status) => {
      const context = await createUnacknowledgedContext();
      context.get.mockResolvedValue({ id: ID, status });
      await pollAt(context, 10_000);

      expect(await readAfterRestart(context)).toBeNull();
    }
  );
});

test.each(['{"id":', '{"id":1}'])(
  'the store starts empty when its entry is %s',
  async (json) => {
    const keyValueStore = { getItem: async () => json };

    expect(await readAfterRestart({ keyValueStore })).toBeNull();
  }
);
