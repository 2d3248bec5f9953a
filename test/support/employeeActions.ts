import { randomUUID } from 'node:crypto';
import { requireSuccess } from './httpClient';
import { waitUntil } from './waitUntil';

export function createEmployeeActions(http, employmentId) {
  const actions = {
    getHome: () => requireSuccess(http.get('/home')),
    getDebt: async () => (await actions.getHome()).debt,
    getAdvance: (id) => requireSuccess(http.get(`/advances/${id}`)),

    async getBalance(type = 'salary') {
      const { balances } = await actions.getHome();
      return balances.find((balance) => balance.type === type);
    },

    requestAdvance(overrides = {}, idempotencyKey = randomUUID()) {
      const body = {
        employmentId,
        type: 'salary',
        amountCents: 20000,
        expectedFeeCents: 500,
        destination: 'pix',
        ...overrides,
      };
      return http
        .post('/advances', body)
        .set('Idempotency-Key', idempotencyKey);
    },

    waitUntilSettled: (id) =>
      waitUntil(async () => {
        const advance = await actions.getAdvance(id);
        return advance.settledAt && advance;
      }),

    /** Requests an advance and returns it once it is paid or has failed. */
    async drawAdvance(overrides) {
      const { id } = await requireSuccess(actions.requestAdvance(overrides));
      return actions.waitUntilSettled(id);
    },
  };
  return actions;
}
