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

describe('the final instalment', () => {
  test.each(['2028-01', '2028-12', '2029-12'])(
    'is refused in January 2028 with month %s',
    async (month) => {
      const employee = await createEmployeeOn(server, '2028-01-05');
      const { body } = await employee.employer.openRun('final', {
        ...FINAL,
        month,
      });
      expect(body.errors).toMatchObject([{ field: 'month' }]);
    }
  );

  test('leaves an advance that was still processing to the monthly run', async () => {
    const employee = await createEmployeeOn(server, '2027-12-10');
    await payInstalment(employee, FIRST);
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
    const employee = await createEmployeeOn(server, '2027-12-10');
    await payInstalment(employee, FINAL);
    expect(await employee.getBalance('thirteenth')).toMatchObject({
      availableCents: 0,
      zeroReason: 'THIRTEENTH_YEAR_ENDED',
    });
  });

  test.each([FIRST, FINAL])(
    'is followed by no $kind run in the same year',
    async (request) => {
      const employee = await createEmployeeOn(server, '2027-12-10');
      await payInstalment(employee, FINAL);
      expect((await employee.employer.openRun('later', request)).status).toBe(
        409
      );
    }
  );

  describe('that leaves R$ 100', () => {
    let employee;

    beforeEach(async () => {
      employee = await createEmployeeOn(server, '2027-12-10');
      await payInstalment(employee, FIRST);
      await drawThirteenth(employee, 50000);
      await payInstalment(employee, FINAL, { deductedCents: 40000 });
    });

    test('lowers the salary balance', async () => {
      expect(await getAvailableCents(employee, 'salary')).toBe(38387);
    });

    test('carries them over to the monthly run', async () => {
      const { deductions } = await employee.employer.completeRun({
        kind: 'monthly',
        month: '2027-12',
      });
      expect(deductions).toMatchObject([{ amountCents: 10000 }]);
    });
  });
});

describe('the new year', () => {
  let employee;

  beforeEach(async () => {
    employee = await createEmployeeOn(server, '2027-12-10');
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
