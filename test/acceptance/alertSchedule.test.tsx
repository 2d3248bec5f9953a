import { generateUniqueLine, LINE_300 } from '../support/billFactories';
import { setUpTestServer } from '../support/testServer';
import { fillField } from './accountSteps';
import { expectText, openTab, pressButton } from './advanceSteps';
import {
  deliverTriggersAt,
  getDeviceTime,
  launchBeforeReminder,
  listDisplayedTitles,
  synchronizeAlerts,
} from './alertSteps';
import {
  expectScheduledTitles,
  LINE_LABEL,
  openBillEditor,
  saveBill,
} from './billSteps';

const server = setUpTestServer();

test('a fired reminder is not shown again after a restart', async () => {
  const { app, employee } = await launchBeforeReminder(server);
  await app.terminateApp();
  deliverTriggersAt(app, '09:01');
  await app.restartApp();
  await synchronizeAlerts({ app, employee });
  deliverTriggersAt(app, '23:00');
  expect(listDisplayedTitles(app)).toEqual(['Energia vence em 3 dias']);
});

test("a reminder is shown once when only the server's clock passes 09:00", async () => {
  const { app, employee } = await launchBeforeReminder(server);
  server.clock.setTime(getDeviceTime('09:01'));
  await synchronizeAlerts({ app, employee });
  expect(listDisplayedTitles(app)).toEqual(['Energia vence em 3 dias']);
  expect(deliverTriggersAt(app, '23:00')).toEqual([]);
});

test('deleting a bill cancels its reminders even if the schedule cannot be refetched', async () => {
  const { app } = await launchBeforeReminder(server);
  await openBillEditor(/Energia/);
  app.network.dropNextRequest('getAlerts');
  app.network.dropNextRequest('getAlerts');
  await pressButton('Excluir esta conta');
  await pressButton('Sim, excluir');
  await expectScheduledTitles(app, []);
});

test('editing a bill replaces its reminders', async () => {
  const { app } = await launchBeforeReminder(server);
  await openBillEditor(/Energia/);
  await fillField('Nome da conta', 'Luz');
  await pressButton('Vencimento');
  await app.pickDate('2027-09-20');
  await saveBill();
  await expectScheduledTitles(app, ['Luz vence em 3 dias', 'Luz vence hoje']);
  expect(deliverTriggersAt(app, '23:00')).toEqual([]);
});

describe('an edit saved after an offline restart', () => {
  async function openEditorOffline() {
    const { app } = await launchBeforeReminder(server);
    for (const name of ['alerts', 'bills'])
      await app.waitForPersistedQuery(name);
    await app.setOnline(false);
    await app.restartApp();
    await openTab('Contas');
    await openBillEditor(/Energia/);
    return app;
  }

  test('cancels the reminders of the due date that it replaces', async () => {
    const app = await openEditorOffline();
    await pressButton('Vencimento');
    await app.pickDate('2027-09-20');
    await saveBill();

    await expectScheduledTitles(app, []);
  });

  test('renames the reminders of a due date that it keeps', async () => {
    const app = await openEditorOffline();
    await fillField('Nome da conta', 'Luz');
    await saveBill();

    await expectScheduledTitles(app, ['Luz vence em 3 dias', 'Luz vence hoje']);
  });
});

describe('the reminders of a bill being paid say so', () => {
  const PAYING_TITLE = 'Energia: confira o pagamento';

  async function openPayment() {
    const { app } = await launchBeforeReminder(server);
    await pressButton(/Energia/);
    await fillField(LINE_LABEL, generateUniqueLine(LINE_300));
    return app;
  }

  test('while the payment is processing', async () => {
    const app = await openPayment();
    server.paymentGateway.mode = 'slow';
    await pressButton('Confirmar pagamento');
    await expectText('Pedido recebido');

    await expectScheduledTitles(app, [PAYING_TITLE, PAYING_TITLE]);
  });

  test('while the request has no response', async () => {
    const app = await openPayment();
    app.network.holdNextResponse('payBill');
    await pressButton('Confirmar pagamento');

    await expectScheduledTitles(app, [PAYING_TITLE, PAYING_TITLE]);
  });
});

describe('with triggers that the device dropped', () => {
  async function restartAt(context, localTime) {
    await context.app.waitForPersistedQuery('alerts');
    await context.app.terminateApp();
    jest.setSystemTime(new Date(localTime));
    server.clock.setTime(new Date(localTime));
    await context.app.restartApp();
  }

  test.each([
    ['2027-09-10T11:00', 'Energia vence em 3 dias', ['Energia vence hoje']],
    ['2027-09-12T11:00', 'Energia vence amanhã', ['Energia vence hoje']],
    ['2027-09-13T11:00', 'Energia vence hoje', []],
    ['2027-09-16T11:00', 'Energia venceu', []],
  ])(
    'a launch at %s shows only "%s"',
    async (localTime, expectedTitle, remainingTitles) => {
      const context = await launchBeforeReminder(server);
      await restartAt(context, localTime);
      await expectScheduledTitles(context.app, remainingTitles);

      expect(listDisplayedTitles(context.app)).toEqual([expectedTitle]);
    }
  );

  test('a launch shows nothing for a bill paid on another device', async () => {
    const context = await launchBeforeReminder(server);
    await context.employee.http.post(`/bills/${context.bill.id}/mark-paid`);
    await restartAt(context, '2027-09-10T11:00');
    await expectScheduledTitles(context.app, []);

    expect(listDisplayedTitles(context.app)).toEqual([]);
  });
});
