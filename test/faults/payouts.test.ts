import { sumAmounts } from '@folego/core';
import { createProviderClient } from '../support/factories';
import { createHttpClient, requireSuccess } from '../support/httpClient';
import { createCluster } from './cluster';
import { GATEWAY_FAULTS } from './gatewayFaults';
import { runFaultScenario } from './scenario';
import { FEE_CENTS } from './workload';

let cluster, advances, employees, faultLog, rows;

const sortById = (items) =>
  items.toSorted((first, second) => first.id.localeCompare(second.id));
const listIds = (items) => items.map(({ id }) => id).sort();
const filterRows = (status) => rows.filter((row) => row.status === status);
const listResults = () => advances.flatMap(({ results }) => results);

function readEmployerResource(name, query = {}) {
  const path = `/employers/${employees[0].employer.id}/${name}`;
  return requireSuccess(
    createProviderClient(cluster.servers[0]).get(path).query(query)
  );
}

async function listLedgerEntries(cursor) {
  const { entries, nextCursor } = await readEmployerResource('ledger', {
    from: '2020-01-01',
    to: '2099-12-31',
    cursor,
  });
  return nextCursor
    ? entries.concat(await listLedgerEntries(nextCursor))
    : entries;
}

beforeAll(async () => {
  cluster = await createCluster();
  ({ advances, employees, faultLog } = await runFaultScenario(cluster));
  ({ rows } = await cluster.pool.query(
    `SELECT id, status, amount_cents AS "amountCents", payout_reference AS reference
     FROM withdrawals`
  ));
});
afterAll(() => cluster.stop());

describe('after 2,400 advances on two servers under faults', () => {
  test("every advance's last request gets 201", () => {
    expect(
      advances.filter(({ results }) => results.at(-1) === 201)
    ).toHaveLength(2400);
  });

  test('no request gets a 4xx', () => {
    expect(
      listResults().filter((result) => result >= 400 && result < 500)
    ).toEqual([]);
  });

  test('the database holds each advance once, with the requested amount', () => {
    const pickAmount = ({ id, amountCents }) => ({ id, amountCents });
    expect(sortById(rows).map(pickAmount)).toEqual(
      sortById(advances).map(pickAmount)
    );
  });

  test('every advance is settled', () => {
    expect(
      rows.filter(({ status }) => status !== 'paid' && status !== 'failed')
    ).toEqual([]);
  });

  test("the gateway's payments are exactly the paid advances, net of the fee", () => {
    const expectedPayments = filterRows('paid').map(
      ({ id, amountCents, reference }) => ({
        id,
        reference,
        amountCents: amountCents - FEE_CENTS,
      })
    );
    expect(sortById(cluster.gateway.payments)).toMatchObject(
      sortById(expectedPayments)
    );
  });

  test("the ledger's entries are exactly the gateway's payments", async () => {
    const entries = await listLedgerEntries();

    expect(
      sortById(
        entries.map(({ kind, withdrawalId, netCents, reference }) => ({
          kind,
          id: withdrawalId,
          netCents,
          reference,
        }))
      )
    ).toEqual(
      sortById(cluster.gateway.payments).map(
        ({ id, amountCents, reference }) => ({
          kind: 'payout',
          id,
          netCents: amountCents,
          reference,
        })
      )
    );
  });

  test("the outstanding total is the gateway's payments plus their fees", async () => {
    const { payments } = cluster.gateway;

    const { outstanding } = await readEmployerResource('outstanding');

    expect(sumAmounts(outstanding)).toBe(
      sumAmounts(payments) + payments.length * FEE_CENTS
    );
  });

  test('the failed advances are exactly those that the gateway rejected', () => {
    expect(listIds(filterRows('failed'))).toEqual(
      listIds(cluster.gateway.rejections)
    );
  });

  test("every attempt at a payout names the advance's amount and its employee's Pix key", () => {
    const advanceById = new Map(
      advances.map((advance) => [advance.id, advance])
    );
    for (const submission of cluster.gateway.submissions) {
      const { amountCents, employeeIndex } = advanceById.get(submission.id);
      expect(submission).toMatchObject({
        amountCents: amountCents - FEE_CENTS,
        destination: { key: employees[employeeIndex].cpf },
      });
    }
  });

  test("each employee's remaining balance is the total of their rejected advances", async () => {
    const rejectedIds = new Set(listIds(cluster.gateway.rejections));
    for (const [index, { tokens }] of employees.entries()) {
      const http = createHttpClient(cluster.servers[0].url, tokens.accessToken);
      const { balances } = await requireSuccess(http.get('/home'));
      const rejectedAdvances = advances.filter(
        ({ id, employeeIndex }) =>
          employeeIndex === index && rejectedIds.has(id)
      );
      expect(
        balances.find(({ type }) => type === 'commission').availableCents
      ).toBe(sumAmounts(rejectedAdvances));
    }
  });

  test('a payout whose worker was killed resumes within a minute', () => {
    expect(faultLog.interruptedPayouts).toHaveLength(6);
    for (const { id, killedAt } of faultLog.interruptedPayouts) {
      const resumedAt = faultLog.submissionTimesById
        .get(id)
        .find((time) => time > killedAt);
      expect(resumedAt - killedAt).toBeLessThan(60_000);
    }
  });

  test('a server exited only when it was killed', () => {
    expect(faultLog.exitSignals).toEqual(Array(8).fill('SIGKILL'));
    expect(cluster.servers.map(({ hasExited }) => hasExited)).toEqual([
      false,
      false,
    ]);
  });
});

describe('each kind of fault really happened', () => {
  test('the gateway caused every one of its faults', () => {
    expect(faultLog.gatewayFaults).toEqual(new Set(GATEWAY_FAULTS));
  });

  test('a kill left requests unanswered', () => {
    expect(listResults()).toContain('ECONNRESET');
  });

  test('terminated connections failed requests, with 503 and no other status', () => {
    expect(faultLog.terminatedConnectionCount).toBeGreaterThan(0);
    expect(new Set(listResults().filter((result) => result >= 500))).toEqual(
      new Set([503])
    );
  });
});
