// Every expected value is what version 1.0 answers on the same rows.
import { setUpMigratedServer } from '../support/releasedDatabase';
import { waitUntil } from '../support/waitUntil';
import {
  createEmployeeClient,
  createEmployerClient,
  IDS,
  insertReleasedHistory,
} from './releasedRows';

describe('a run that was open', () => {
  const server = setUpMigratedServer(insertReleasedHistory);

  test('repays its advance when it closes', async () => {
    await createEmployerClient(server, 'padaria')
      .post('/payroll-runs/open/close', {
        results: [{ employmentId: 'diego', deductedCents: 25000 }],
      })
      .expect(200);
    const http = await createEmployeeClient(server, 'diego');
    expect((await http.get(`/advances/${IDS.inOpenRun}`)).body).toMatchObject({
      status: 'repaid',
      deductions: [{ kind: 'monthly', month: '2027-08', amountCents: 25000 }],
    });
  });
});

describe('a run that was closed with R$ 200', () => {
  const server = setUpMigratedServer(insertReleasedHistory);

  test('lowers the debt by R$ 180 when it closes again with R$ 380', async () => {
    const http = createEmployerClient(server, 'mercado');
    await http
      .post('/payroll-runs/august/close', {
        results: [{ employmentId: 'ana', deductedCents: 38000 }],
      })
      .expect(200);
    expect((await http.get('/outstanding')).body.outstanding[0]).toMatchObject({
      employmentId: 'ana',
      amountCents: 69327,
    });
  });
});

describe('the next monthly run', () => {
  const server = setUpMigratedServer(insertReleasedHistory);

  test("freezes the carried-over debt and September's paid withdrawals", async () => {
    const { body } = await createEmployerClient(server, 'mercado').put(
      '/payroll-runs/september',
      { kind: 'monthly', month: '2027-09' }
    );
    expect(body.deductions).toMatchObject([
      {
        employmentId: 'ana',
        withdrawals: [
          { id: IDS.partlyDeducted, amountCents: 18000 },
          { id: IDS.commission, amountCents: 15000 },
          { id: IDS.paidBill, amountCents: 14327 },
        ],
      },
    ]);
  });
});

describe('the unsettled withdrawals', () => {
  const server = setUpMigratedServer(insertReleasedHistory);

  test('are paid under their stored ids', async () => {
    await server.pool.query(
      'UPDATE withdrawals SET next_attempt_at = now() WHERE next_attempt_at IS NOT NULL'
    );
    const http = createEmployerClient(server, 'mercado');
    await waitUntil(
      async () => (await http.get('/outstanding')).body.processing.length === 0
    );

    const payments = server.paymentGateway.payments.map(
      ({ id, amountCents }) => [id, amountCents]
    );
    expect(Object.fromEntries(payments)).toEqual({
      [IDS.requested]: 4500,
      [IDS.processing]: 6500,
      [IDS.processingBill]: 30000,
    });
  });
});
