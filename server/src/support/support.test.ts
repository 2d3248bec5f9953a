import { formatCpf } from '@folego/core';
import { providerEndpoints } from '@folego/core/provider';
import {
  createEmployee,
  createEmployer,
  createProviderClient,
} from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();

let employee;
let employer;

beforeEach(async () => {
  employee = await createEmployee(server, { employment: { id: 'E1' } });
  employer = employee.employer;
});

test("an employment has Home's balances", async () => {
  await employee.drawAdvance({ amountCents: 50000 });

  const { body } = await employer.http.get('/employments/E1');

  expect(body.balances[0]).toMatchObject({
    availableCents: 0,
    zeroReason: 'FULLY_DRAWN',
  });
  expect(body.balances).toEqual((await employee.getHome()).balances);
});

test('an employment has its stored row', async () => {
  const { body } = await employer.http.get('/employments/E1');
  expect(providerEndpoints.getEmployment.response.parse(body)).toMatchObject({
    id: 'E1',
    cpf: employee.cpf,
    phone: employee.phone,
    pixKey: employee.cpf,
    netMonthlySalaryCents: 300000,
    status: 'active',
    hasAccount: true,
  });
});

test.each(['/employments/E1', '/employments/E1/withdrawals'])(
  '%s of another employer is not found',
  async (path) => {
    const otherEmployer = await createEmployer(server);
    expect((await otherEmployer.http.get(path)).status).toBe(404);
  }
);

test('a withdrawal has its entries, reference, authorisation and the balance that approved it', async () => {
  const { id } = await employee.drawAdvance({
    amountCents: 20000,
    authorizationVersion: '1',
  });
  await employee.recordWithheld('2027-09', 5000);

  const { body } = await employer.http.get('/employments/E1/withdrawals');

  expect(
    providerEndpoints.listEmploymentWithdrawals.response.parse(body).items
  ).toMatchObject([
    {
      id,
      reference: `stand-in-${id}`,
      authorizationVersion: '1',
      approvedBalance: {
        availableCents: 50000,
        breakdown: {
          lines: [
            { kind: 'limit', amountCents: 50000 },
            { kind: 'advanced', amountCents: 0 },
          ],
        },
      },
      entries: [
        { kind: 'payout', amountCents: 20000 },
        { kind: 'deduction', amountCents: -5000, runId: '2027-09' },
      ],
    },
  ]);
});

test("a search by CPF finds every employer's employments", async () => {
  const second = await createEmployee(server, {
    employment: { id: 'E2', cpf: employee.cpf },
  });

  const { body } = await createProviderClient(server).post(
    '/employments/search',
    { cpf: formatCpf(employee.cpf) }
  );

  expect(new Set(body.employments)).toEqual(
    new Set([
      { employerId: employer.id, id: 'E1' },
      { employerId: second.employer.id, id: 'E2' },
    ])
  );
});

test('the employer list has the last report, the oldest unclosed month and the outstanding total', async () => {
  await employee.drawAdvance({ amountCents: 20000 });
  await employee.recordWithheld('2027-09', 5000);

  const { body } = await createProviderClient(server).get('/employers');

  expect(body.items).toContainEqual({
    id: employer.id,
    employerName: 'Mercado Exemplo',
    lastReportAt: expect.stringMatching(/^2027-09-10T12:4/),
    oldestUnclosedMonth: '2027-10',
    outstandingCents: 15000,
  });
});

test('101 withdrawals take two pages', async () => {
  await employer.updateAgreement({ monthlyAdvanceLimit: 101 });
  await employee.updateEmployment({
    grossMonthlySalaryCents: 2000000,
    netMonthlySalaryCents: 1500000,
  });
  const oldest = await employee.drawAdvance({ amountCents: 2000 });
  for (let count = 0; count < 100; count += 1)
    await employee.requestAdvance({ amountCents: 2000 });

  const firstPage = await employer.http.get('/employments/E1/withdrawals');
  const { body } = await employer.http
    .get('/employments/E1/withdrawals')
    .query({ cursor: firstPage.body.nextCursor });

  expect(body).toMatchObject({ items: [{ id: oldest.id }], nextCursor: null });
});
