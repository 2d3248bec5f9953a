import { createEmployee } from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/testServer';
import {
  createEmployeeOn,
  drawThirteenth,
  FINAL,
  FIRST,
  getAvailableCents,
  payInstalment,
} from '../../../test/support/thirteenthSteps';

const server = setUpTestServer();

test('the first instalment deducts only 13th advances', async () => {
  const employee = await createEmployeeOn(server, '2027-11-20');
  await employee.drawAdvance({ type: 'salary' });
  const { id } = await drawThirteenth(employee, 50000);

  const { deductions } = await payInstalment(employee, FIRST, {
    deductedCents: 50000,
  });

  expect(deductions).toMatchObject([
    { amountCents: 50000, withdrawals: [{ id }] },
  ]);
  expect(await employee.getAdvance(id)).toMatchObject({
    status: 'repaid',
    deductions: [{ kind: 'thirteenthFirst' }],
  });
});

test('after the first instalment the cap applies to the unpaid part', async () => {
  const employee = await createEmployeeOn(server, '2027-11-20');
  await payInstalment(employee, FIRST, { thirteenthPaidCents: 180000 });
  expect(await getAvailableCents(employee)).toBe(75000);
});

test('an advance after the first instalment is deducted by the final one', async () => {
  const employee = await createEmployeeOn(server, '2027-11-20');
  await payInstalment(employee, FIRST);
  expect((await drawThirteenth(employee, 20000)).nextDeduction.kind).toBe(
    'thirteenthFinal'
  );
});

test('closing again replaces the instalment', async () => {
  const employee = await createEmployeeOn(server, '2027-11-20');
  const run = await payInstalment(employee, FIRST, {
    thirteenthPaidCents: 180000,
  });

  await employee.employer.closeRun(run.id, [
    {
      employmentId: employee.externalId,
      deductedCents: 0,
      thirteenthPaidCents: 150000,
    },
  ]);

  expect(await getAvailableCents(employee)).toBe(90000);
});

test('an instalment paid before the employer joined limits the balance', async () => {
  const employee = await createEmployee(server, { hasWorkDays: false });
  await payInstalment(
    employee,
    { ...FIRST, month: '2027-03' },
    { thirteenthPaidCents: 180000 }
  );

  await employee.reportFullAttendance();

  expect(await getAvailableCents(employee)).toBe(20000);
});

test.each([
  ['2027-08-17', 15000],
  ['2027-08-18', 0],
])(
  'admission on %s gives a balance of %i cents on 10 September',
  async (admissionDate, expectedCents) => {
    const employee = await createEmployee(server, {
      employment: { admissionDate },
    });
    expect(await getAvailableCents(employee)).toBe(expectedCents);
  }
);

describe('a first instalment with a vacation', () => {
  let employee;
  let colleague;
  let run;

  beforeEach(async () => {
    employee = await createEmployee(server, { employment: { id: 'E1' } });
    colleague = await createEmployee(server, {
      employer: employee.employer,
      employment: { id: 'E2' },
    });
    await drawThirteenth(colleague, 20000);
    run = (
      await employee.employer.openRun('vacation', {
        ...FIRST,
        month: '2027-09',
        employmentIds: ['E1'],
      })
    ).body;
  });

  test('omits the advances of other employments', () => {
    expect(run.deductions).toEqual([]);
  });

  test('blocks only the listed employment', async () => {
    expect((await employee.getBalance('thirteenth')).blockedReason).toBe(
      'PAYROLL_CUTOFF'
    );
    expect((await colleague.getBalance('thirteenth')).blockedReason).toBeNull();
  });

  test.each([
    [[], 'omits employment "E1"'],
    [
      [{ employmentId: 'E1', deductedCents: 0 }],
      'thirteenthPaidCents: is required',
    ],
    [
      [{ employmentId: 'E2', deductedCents: 0, thirteenthPaidCents: 1 }],
      'does not list "E2"',
    ],
  ])('refuses results %j with %j', async (results, expectedMessage) => {
    expect(
      (await employee.employer.closeRun('vacation', results)).body.message
    ).toContain(expectedMessage);
  });
});

test('a misspelled employmentIds is refused instead of covering all employments', async () => {
  const { employer, externalId } = await createEmployee(server);
  const { body } = await employer.openRun('vacation', {
    ...FIRST,
    employmentId: externalId,
  });
  expect(body.message).toContain('"employmentId"');
});

test('a withdrawal in one open run is omitted from another', async () => {
  const employee = await createEmployeeOn(server, '2027-11-20');
  await drawThirteenth(employee, 50000);
  await employee.employer.openRun('first', FIRST);

  expect(
    (await employee.employer.openRun('final', FINAL)).body.deductions
  ).toEqual([]);
});

test('after a first run that paid the employee nothing, the final instalment deducts', async () => {
  const employee = await createEmployeeOn(server, '2027-11-20');
  await employee.employer.completeRun(FIRST);
  expect((await drawThirteenth(employee, 20000)).nextDeduction.kind).toBe(
    'thirteenthFinal'
  );
});

test('in December, a first run closed with no results unblocks the 13th balance', async () => {
  const employee = await createEmployeeOn(server, '2027-12-05');

  await employee.employer.completeRun(FIRST);

  expect((await employee.getBalance('thirteenth')).blockedReason).toBeNull();
});

test('thirteenthBaseCents keeps a balance after an instalment that includes the commission average', async () => {
  const employee = await createEmployeeOn(server, '2027-12-16', {
    employment: {
      grossMonthlySalaryCents: 162100,
      netMonthlySalaryCents: 149942,
      thirteenthBaseCents: 460000,
    },
  });

  await payInstalment(employee, FIRST, { thirteenthPaidCents: 230000 });

  expect(await getAvailableCents(employee)).toBe(115000);
});
