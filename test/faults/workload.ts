import { randomUUID } from 'node:crypto';
import { sumAmounts } from '@folego/core';
import {
  createEmployerWithoutCutoff,
  createSalesperson,
} from '../access/realDateFactories';
import { createHttpClient } from '../support/httpClient';
import { waitUntil } from '../support/waitUntil';

export const FEE_CENTS = 500;
const EMPLOYEE_COUNT = 30;
const REQUEST_TIMEOUT_MS = 20_000;
const RETRY_TIMEOUT_MS = 60_000;

/** Every amount is distinct, so that a payout cannot pass for another. */
export function planAdvances(advanceCount) {
  return Array.from({ length: advanceCount }, (_, index) => ({
    index,
    id: randomUUID(),
    amountCents: 2000 + index,
    // Consecutive advances are sent concurrently, and compete for one employment's lock.
    employeeIndex: Math.floor(index / 3) % EMPLOYEE_COUNT,
    /** The HTTP status or the connection error code of each request. */
    results: [],
  }));
}

/** Gives each employee a commission balance equal to the total of their `advances`. */
export async function onboardEmployees(server, advances) {
  const employer = await createEmployerWithoutCutoff(server);
  const employees = [];
  for (let index = 0; index < EMPLOYEE_COUNT; index += 1) {
    const balanceCents = sumAmounts(
      advances.filter(({ employeeIndex }) => employeeIndex === index)
    );
    employees.push(await createSalesperson(server, { employer, balanceCents }));
  }
  return employees;
}

/** Repeats the request with the same key, alternating servers, until it has a definite answer. */
export async function submitAdvance(
  servers,
  { tokens, employmentId },
  advance
) {
  const { index, id, amountCents, results } = advance;
  const body = {
    employmentId,
    amountCents,
    type: 'commission',
    expectedFeeCents: FEE_CENTS,
    destination: 'pix',
  };
  await waitUntil(async () => {
    // Another process can take the port of a server that has exited.
    const runningServers = servers.filter(({ hasExited }) => !hasExited);
    if (runningServers.length === 0) return false;
    const { url } =
      runningServers[(index + results.length) % runningServers.length];
    const result = await createHttpClient(url, tokens.accessToken)
      .post('/advances', body)
      .set('Idempotency-Key', id)
      .timeout(REQUEST_TIMEOUT_MS)
      .then(
        ({ status }) => status,
        (error) => error.code ?? error.message
      );
    results.push(result);
    return typeof result === 'number' && result < 500;
  }, RETRY_TIMEOUT_MS);
}
