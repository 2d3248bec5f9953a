import { createEmployee } from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();
const TERMINATION = {
  kind: 'termination',
  month: '2027-09',
  employmentIds: ['E1'],
};
const SEPTEMBER = { kind: 'monthly', month: '2027-09' };

let employee;
let employer;

/** The terminated employment owes R$ 200 of salary and R$ 500 of 13th salary. */
beforeEach(async () => {
  employee = await createEmployee(server, { employment: { id: 'E1' } });
  employer = employee.employer;
  await employee.drawAdvance({ amountCents: 20000 });
  await employee.drawAdvance({ type: 'thirteenth', amountCents: 50000 });
  await employee.updateEmployment({ status: 'terminated' });
});

test('a termination run freezes everything outstanding', async () => {
  expect(
    (await employer.openRun('run', TERMINATION)).body.deductions
  ).toMatchObject([{ amountCents: 70000 }]);
});

test.each([
  SEPTEMBER,
  { kind: 'thirteenthFinal', month: '2027-12' },
  TERMINATION,
])(
  'what a termination run deducted is not in a later $kind run',
  async (request) => {
    await employer.completeRun(TERMINATION);
    expect((await employer.completeRun(request)).deductions).toEqual([]);
  }
);

describe('the remainder of a termination run', () => {
  beforeEach(() =>
    employer.completeRun(TERMINATION, [
      { employmentId: 'E1', deductedCents: 5000 },
    ])
  );

  test('is not in a monthly run', async () => {
    expect((await employer.completeRun(SEPTEMBER)).deductions).toEqual([]);
  });

  test('is in another termination run', async () => {
    expect((await employer.completeRun(TERMINATION)).deductions).toMatchObject([
      { amountCents: 65000 },
    ]);
  });

  test("is outstanding, with its age and the employment's status", async () => {
    server.clock.setTime('2027-10-20T18:00:00Z');
    expect((await employer.getOutstanding()).outstanding).toEqual([
      {
        employmentId: 'E1',
        amountCents: 65000,
        ageDays: 40,
        employmentStatus: 'terminated',
      },
    ]);
  });

  test('is on Home as a debt that no payroll will deduct', async () => {
    expect(await employee.getHome()).toMatchObject({
      debt: { outstandingCents: 65000, unscheduledCents: 65000 },
      severance: { owedCents: 70000, deductedCents: 5000 },
    });
  });

  test("is not among Activity's upcoming deductions", async () => {
    expect(
      (await employee.http.get('/activity')).body.upcomingDeductions
    ).toEqual([]);
  });

  test.each(['repayment', 'writeOff'])('is cleared by a %s', async (kind) => {
    await employee.recordAdjustment(kind, 65000);
    expect((await employee.getDebt()).outstandingCents).toBe(0);
  });
});

describe('with a payment that has no answer', () => {
  let advance;

  beforeEach(async () => {
    await employee.updateEmployment({ status: 'active' });
    server.paymentGateway.mode = 'unreachable';
    advance = (await employee.requestAdvance({ amountCents: 10000 })).body;
    await employee.updateEmployment({ status: 'terminated' });
  });

  test('a termination run is refused', async () => {
    expect((await employer.openRun('run', TERMINATION)).body).toMatchObject({
      code: 'PAYROLL_CONFLICT',
      message: expect.stringContaining(
        `withdrawal ${advance.id} of "E1" is still processing`
      ),
    });
  });

  test('a termination run includes it once it is resolved as paid', async () => {
    await employer.resolveWithdrawal(advance, 'paid');
    expect((await employer.completeRun(TERMINATION)).deductions).toMatchObject([
      { amountCents: 80000 },
    ]);
  });
});

test("a termination run is refused while another open run holds the employment's withdrawals", async () => {
  await employer.openRun('september', SEPTEMBER);

  const { status, body } = await employer.openRun('run', TERMINATION);

  expect([status, body.message]).toEqual([
    409,
    'row 0, employmentId: open run "september" holds withdrawals of "E1"',
  ]);
});

test('a termination run is refused for an active employment', async () => {
  await employee.updateEmployment({ status: 'active' });
  expect((await employer.openRun('run', TERMINATION)).body.message).toContain(
    '"E1" is active, not terminated'
  );
});

test('the employment cannot become active after a termination run', async () => {
  await employer.completeRun(TERMINATION);
  await expect(employee.updateEmployment({ status: 'active' })).rejects.toThrow(
    'must stay terminated'
  );
});

test('an outdated active row is ignored after a termination run', async () => {
  await employer.completeRun(TERMINATION);

  const result = await employee.updateEmployment({
    status: 'active',
    updatedAt: '2027-09-01T00:00:00Z',
  });

  expect(result).toMatchObject({ storedCount: 0, ignoredCount: 1 });
});

test('the employment can become active after the run is cancelled', async () => {
  await employer.openRun('run', TERMINATION);
  await employer.cancelRun('run');

  expect(await employee.updateEmployment({ status: 'active' })).toMatchObject({
    storedCount: 1,
  });
});
