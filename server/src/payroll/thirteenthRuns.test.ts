import { createEmployee } from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();
const FIRST = { kind: 'thirteenthFirst', month: '2027-11' };
const FINAL = { kind: 'thirteenthFinal', month: '2027-12' };

function createEmployeeOn(date, options) {
  server.clock.setTime(`${date}T12:00:00Z`);
  return createEmployee(server, options);
}

function drawThirteenth(employee, amountCents) {
  return employee.drawAdvance({ type: 'thirteenth', amountCents });
}

function payInstalment(employee, run, result) {
  return employee.employer.completeRun(run, [
    {
      employmentId: employee.externalId,
      deductedCents: 0,
      thirteenthPaidCents: 180000,
      ...result,
    },
  ]);
}

async function getAvailableCents(employee, type = 'thirteenth') {
  return (await employee.getBalance(type)).availableCents;
}

test('the first instalment deducts only 13th advances', async () => {
  const employee = await createEmployeeOn('2027-11-20');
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
  const employee = await createEmployeeOn('2027-11-20');
  await payInstalment(employee, FIRST, { thirteenthPaidCents: 180000 });
  expect(await getAvailableCents(employee)).toBe(75000);
});

test('an advance after the first instalment is deducted by the final one', async () => {
  const employee = await createEmployeeOn('2027-11-20');
  await payInstalment(employee, FIRST);
  expect((await drawThirteenth(employee, 20000)).nextDeduction.kind).toBe(
    'thirteenthFinal'
  );
});

test('closing again replaces the instalment', async () => {
  const employee = await createEmployeeOn('2027-11-20');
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

  expect(await getAvailableCents(employee)).toBe(30000);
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
  const employee = await createEmployeeOn('2027-12-05');
  await drawThirteenth(employee, 50000);
  await employee.employer.openRun('first', FIRST);

  expect(
    (await employee.employer.openRun('final', FINAL)).body.deductions
  ).toEqual([]);
});

test('after a first run that paid the employee nothing, the final instalment deducts', async () => {
  const employee = await createEmployeeOn('2027-11-20');
  await employee.employer.completeRun(FIRST);
  expect((await drawThirteenth(employee, 20000)).nextDeduction.kind).toBe(
    'thirteenthFinal'
  );
});

describe('the final instalment', () => {
  test.each(['2028-01', '2028-12', '2029-12'])(
    'is refused in January 2028 with month %s',
    async (month) => {
      const employee = await createEmployeeOn('2028-01-05');
      const { body } = await employee.employer.openRun('final', {
        ...FINAL,
        month,
      });
      expect(body.errors).toMatchObject([{ field: 'month' }]);
    }
  );

  test('leaves an advance that was still processing to the monthly run', async () => {
    const employee = await createEmployeeOn('2027-12-10');
    server.paymentGateway.mode = 'slow';
    const { id } = (await employee.requestAdvance({ type: 'thirteenth' })).body;
    await employee.employer.openRun('final', FINAL);
    server.paymentGateway.mode = 'accepting';
    await employee.waitUntilSettled(id);

    const { deductions } = await employee.employer.completeRun({
      kind: 'monthly',
      month: '2027-12',
    });

    expect(deductions).toMatchObject([{ withdrawals: [{ id }] }]);
  });

  test('ends the 13th balance for the year', async () => {
    const employee = await createEmployeeOn('2027-12-10');
    await payInstalment(employee, FINAL);
    expect(await employee.getBalance('thirteenth')).toMatchObject({
      availableCents: 0,
      zeroReason: 'THIRTEENTH_YEAR_ENDED',
    });
  });

  test.each([FIRST, FINAL])(
    'is followed by no $kind run in the same year',
    async (request) => {
      const employee = await createEmployeeOn('2027-12-10');
      await payInstalment(employee, FINAL);
      expect((await employee.employer.openRun('later', request)).status).toBe(
        409
      );
    }
  );

  test('carries its remainder over to the salary balance and the monthly run', async () => {
    const employee = await createEmployeeOn('2027-12-10');
    await drawThirteenth(employee, 50000);

    await payInstalment(employee, FINAL, { deductedCents: 40000 });

    expect(await getAvailableCents(employee, 'salary')).toBe(38387);
    const { deductions } = await employee.employer.completeRun({
      kind: 'monthly',
      month: '2027-12',
    });
    expect(deductions).toMatchObject([{ amountCents: 10000 }]);
  });
});

describe('the new year', () => {
  let employee;

  beforeEach(async () => {
    employee = await createEmployeeOn('2027-12-10');
    await payInstalment(employee, FIRST);
    await drawThirteenth(employee, 50000);
    await employee.employer.completeRun({ kind: 'monthly', month: '2027-12' });
    server.clock.setTime('2028-01-15T12:00:00Z');
    await employee.reportFullAttendance();
  });

  test("keeps its advances out of last year's late final run", async () => {
    const advance = await drawThirteenth(employee, 10000);

    await employee.employer.openRun('late', FINAL);

    expect((await employee.getAdvance(advance.id)).nextDeduction).toEqual({
      kind: 'thirteenthFirst',
      month: '2028-11',
      amountCents: 10000,
    });
  });

  test("ignores last year's months, advances and instalments", async () => {
    expect(await getAvailableCents(employee)).toBe(15000);
  });

  test('moves an advance that no 13th run deducted to the monthly run', async () => {
    const { deductions } = await employee.employer.completeRun({
      kind: 'monthly',
      month: '2028-01',
    });
    expect(deductions).toMatchObject([{ amountCents: 50000 }]);
  });
});
