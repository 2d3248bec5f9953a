import {
  createBill,
  generateUniqueLine,
  payBill,
  requestBillPayment,
} from '../../../test/support/billFactories';
import { createEmployee } from '../../../test/support/factories';
import { requireSuccess } from '../../../test/support/httpClient';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();
let employee;

beforeEach(async () => {
  employee = await createEmployee(server);
});

async function listAlerts(query = {}) {
  return (await requireSuccess(employee.http.get('/alerts').query(query)))
    .alerts;
}

async function listTriggerTimes(query) {
  return (await listAlerts(query)).map(({ triggerAt }) => triggerAt);
}

function putTimeZone(timeZone) {
  return employee.http.put('/push-token', { token: 'device-1', timeZone });
}

describe('bill reminders', () => {
  test("with no device, they trigger at 09:00 in the employer's zone", async () => {
    const { id: billId } = await createBill(employee);
    expect(await listAlerts()).toMatchObject([
      { billId, triggerAt: '2027-09-17T12:00:00.000Z', daysUntilDue: 3 },
      { billId, triggerAt: '2027-09-20T12:00:00.000Z', daysUntilDue: 0 },
    ]);
  });

  test.each([
    [
      'America/Manaus',
      ['2027-10-29T13:00:00.000Z', '2027-11-01T13:00:00.000Z'],
    ],
    ['Europe/Lisbon', ['2027-10-29T08:00:00.000Z', '2027-11-01T09:00:00.000Z']],
  ])(
    'they trigger at 09:00 for a device in %s',
    async (timeZone, expectedTimes) => {
      await requireSuccess(putTimeZone(timeZone));
      await createBill(employee, { dueDate: '2027-11-01' });
      expect(await listTriggerTimes()).toEqual(expectedTimes);
    }
  );

  test.each(['America/Atlantida', 'GMT-3', '-03:00'])(
    'time zone %s is refused',
    async (timeZone) => {
      const { body } = await putTimeZone(timeZone);
      expect(body).toMatchObject({
        code: 'VALIDATION_FAILED',
        errors: [{ field: 'timeZone' }],
      });
    }
  );

  test('remindDaysBefore 0 gives one alert', async () => {
    await createBill(employee, { remindDaysBefore: 0 });
    expect(await listTriggerTimes()).toEqual(['2027-09-20T12:00:00.000Z']);
  });

  test('a reminder more than 24 hours old is omitted', async () => {
    await createBill(employee, { dueDate: '2027-09-10', remindDaysBefore: 1 });
    expect(await listTriggerTimes()).toEqual(['2027-09-10T12:00:00.000Z']);
  });

  test('since lists the reminders after it that are more than 24 hours old', async () => {
    await createBill(employee, { dueDate: '2027-09-07' });
    expect(await listTriggerTimes({ since: '2027-09-05T12:00:00Z' })).toEqual([
      '2027-09-07T12:00:00.000Z',
    ]);
  });

  test('a bill whose payment is processing has isBeingPaid', async () => {
    server.paymentGateway.mode = 'slow';
    const bill = await createBill(employee, {
      boletoLine: generateUniqueLine(),
      remindDaysBefore: 0,
    });
    await requireSuccess(requestBillPayment(employee, bill));
    expect(await listAlerts()).toMatchObject([{ isBeingPaid: true }]);
  });

  test("a paid monthly bill's reminders are replaced by its successor's", async () => {
    const { id } = await createBill(employee, { recurrence: 'monthly' });
    await employee.http.post(`/bills/${id}/mark-paid`);
    expect(await listTriggerTimes()).toEqual([
      '2027-10-17T12:00:00.000Z',
      '2027-10-20T12:00:00.000Z',
    ]);
  });
});

describe('withdrawal outcomes', () => {
  test('a paid advance is listed with its net amount', async () => {
    const { id, settledAt } = await employee.drawAdvance();
    expect(await listAlerts()).toMatchObject([
      {
        withdrawalId: id,
        triggerAt: settledAt,
        outcome: 'paid',
        netCents: 19500,
      },
    ]);
  });

  test('a rejected bill payment is listed as failed, beside the reminder of its bill', async () => {
    server.paymentGateway.mode = 'refusing';
    await payBill(
      employee,
      await createBill(employee, { boletoLine: generateUniqueLine() })
    );
    expect(await listAlerts()).toMatchObject([
      { kind: 'billReminder' },
      { type: 'billPayment', outcome: 'failed' },
    ]);
  });

  test('a processing advance is omitted', async () => {
    server.paymentGateway.mode = 'slow';
    await requireSuccess(employee.requestAdvance());
    expect(await listAlerts()).toEqual([]);
  });
});

describe('3 months after an advance was deducted', () => {
  let advance;

  beforeEach(async () => {
    advance = await employee.drawAdvance();
    await employee.recordWithheld('2027-09', 20000);
    server.clock.setTime(new Date('2027-12-10T12:00:00Z'));
  });

  async function listCorrections() {
    return (await requireSuccess(employee.http.get('/alerts'))).corrections;
  }

  test('its outcome is omitted', async () => {
    expect(await listAlerts()).toEqual([]);
  });

  test('a reversal is listed as a correction to failed', async () => {
    await employee.employer.reverseWithdrawal(advance);
    expect(await listAlerts()).toMatchObject([
      { withdrawalId: advance.id, outcome: 'failed', isCorrection: true },
    ]);
  });

  test('a reversal resolved as paid is listed as a correction to paid', async () => {
    await employee.employer.reverseWithdrawal(advance);
    await employee.employer.resolveWithdrawal(advance, 'paid');
    expect(await listAlerts()).toMatchObject([
      { outcome: 'paid', isCorrection: true },
    ]);
  });

  test('with paymentUpdates off, a reversal is listed in corrections only', async () => {
    await requireSuccess(
      employee.http.put('/account/notifications', {
        billReminders: true,
        paymentUpdates: false,
      })
    );
    await employee.employer.reverseWithdrawal(advance);
    expect(await requireSuccess(employee.http.get('/alerts'))).toMatchObject({
      alerts: [],
      corrections: [{ outcome: 'failed' }, { kind: 'credit' }],
    });
  });

  test('a credit is listed with its amount', async () => {
    await employee.recordAdjustment('repayment', 5000, advance.id);
    expect(await listCorrections()).toMatchObject([
      { withdrawalId: advance.id, creditCents: 5000 },
    ]);
  });

  test('a refunded credit is omitted', async () => {
    await employee.recordAdjustment('repayment', 5000, advance.id);
    await employee.recordAdjustment('refund', 5000);
    expect(await listCorrections()).toEqual([]);
  });

  test('a reversal gives no alerts 2 days later', async () => {
    await employee.employer.reverseWithdrawal(advance);
    server.clock.setTime(new Date('2027-12-12T12:00:00Z'));
    expect(await requireSuccess(employee.http.get('/alerts'))).toMatchObject({
      alerts: [],
      corrections: [],
    });
  });
});

test.each([
  [{ billReminders: false, paymentUpdates: true }, 'withdrawalOutcome'],
  [{ billReminders: true, paymentUpdates: false }, 'billReminder'],
])('settings %j leave only the %s', async (settings, kind) => {
  await createBill(employee, { remindDaysBefore: 0 });
  await employee.drawAdvance();
  await requireSuccess(employee.http.put('/account/notifications', settings));
  expect(await listAlerts()).toMatchObject([{ kind }]);
});

test("a colleague's bills and advances give no alerts", async () => {
  const colleague = await createEmployee(server, {
    employer: employee.employer,
  });
  await createBill(colleague);
  await colleague.drawAdvance();
  expect(await listAlerts()).toEqual([]);
});
