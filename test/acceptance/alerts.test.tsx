import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createBill, LINE_300 } from '../support/billFactories';
import { enableFakeTimers } from '../support/fakeTimers';
import { setUpTestServer } from '../support/testServer';
import { fillField } from './accountSteps';
import { expectText, openTab, pressButton } from './advanceSteps';
import {
  expectScheduledTitles,
  launchWithBills,
  LINE_LABEL,
  openBillEditor,
  openNewBill,
  saveBill,
} from './billSteps';

const server = setUpTestServer();
const BOTH_REMINDERS = ['Energia vence em 3 dias', 'Energia vence hoje'];

/** Returns `time` on 10 September 2027 in the device's time zone. */
function getDeviceTime(time) {
  return new Date(`2027-09-10T${time}`);
}

/** Starts at 08:00 with a bill that is due in 3 days and has a reminder 3 days before. */
async function launchBeforeReminder(billOverrides = {}) {
  enableFakeTimers(getDeviceTime('08:00'));
  server.clock.setTime(getDeviceTime('08:00'));
  const context = await launchWithBills(server, [
    { dueDate: '2027-09-13', ...billOverrides },
  ]);
  await expectScheduledTitles(context.app, BOTH_REMINDERS);
  return context;
}

function deliverTriggersAt(app, time) {
  jest.setSystemTime(getDeviceTime(time));
  return app.device.notifications.deliverUntil(Date.now());
}

/** Resolves once the app has applied a newer schedule, which a new bill's reminder identifies. */
async function synchronizeAlerts({ app, employee }) {
  const { id } = await createBill(employee, {
    payee: 'Aluguel',
    dueDate: '2027-12-05',
  });
  await waitFor(async () => {
    await app.setAppState('background');
    await app.setAppState('active');
    const { scheduled } = app.device.notifications;
    expect(scheduled.map(({ data }) => data.id)).toContain(id);
  });
}

async function pressReminderWhileLocked(app) {
  await app.setAppState('background');
  const [notification] = deliverTriggersAt(app, '09:01');
  app.device.authenticationResult = 'cancelled';
  await app.setAppState('active');
  await app.pressNotification(notification);
  await screen.findByRole('button', { name: 'Desbloquear', disabled: false });
}

function unlockApp(app) {
  app.device.authenticationResult = 'success';
  return pressButton('Desbloquear');
}

function listDisplayedTitles(app) {
  return app.device.notifications.displayed.map(({ title }) => title);
}

test('acceptance check 6: Due-date alert arrives at 09:00 with the app closed, and opens Pay Bill', async () => {
  const { app } = await launchBeforeReminder();
  await app.terminateApp();
  expect(deliverTriggersAt(app, '08:59:59')).toEqual([]);

  const notifications = deliverTriggersAt(app, '09:00:59');
  expect(notifications).toMatchObject([{ title: 'Energia vence em 3 dias' }]);
  await app.pressNotification(notifications[0]);
  await app.restartApp();

  await expectText('vence em 13/09/2027');
  await expectText('Confirmar pagamento');
});

test('a reminder pressed behind the lock opens Pay Bill after unlocking', async () => {
  const { app } = await launchBeforeReminder();
  await pressReminderWhileLocked(app);
  expect(screen.queryByText('Confirmar pagamento')).toBeNull();

  await unlockApp(app);

  await expectText('Confirmar pagamento');
});

test('a fired reminder is not shown again after a restart', async () => {
  const { app, employee } = await launchBeforeReminder();
  await app.terminateApp();
  deliverTriggersAt(app, '09:01');
  await app.restartApp();
  await synchronizeAlerts({ app, employee });
  deliverTriggersAt(app, '23:00');
  expect(listDisplayedTitles(app)).toEqual(['Energia vence em 3 dias']);
});

test("a reminder is shown once when only the server's clock passes 09:00", async () => {
  const { app, employee } = await launchBeforeReminder();
  server.clock.setTime(getDeviceTime('09:01'));
  await synchronizeAlerts({ app, employee });
  expect(listDisplayedTitles(app)).toEqual(['Energia vence em 3 dias']);
  expect(deliverTriggersAt(app, '23:00')).toEqual([]);
});

test('the reminder of a bill deleted on another device opens an explanation', async () => {
  const { app, employee, bill } = await launchBeforeReminder();
  await employee.http.delete(`/bills/${bill.id}`);
  await app.pressNotification(deliverTriggersAt(app, '09:01')[0]);
  await expectText('Essa conta não está mais em aberto');
});

test('a reminder pressed over an editor with typed text asks before opening Pay Bill', async () => {
  const { app } = await launchBeforeReminder();
  await openNewBill();
  await fillField('Nome da conta', 'Aluguel');
  await app.pressNotification(deliverTriggersAt(app, '09:01')[0]);
  await pressButton('Sair sem salvar');
  await expectText('Confirmar pagamento');
});

test('a reminder pressed behind the lock opens no discard confirmation until the app is unlocked', async () => {
  const { app } = await launchBeforeReminder();
  await openNewBill();
  await fillField('Nome da conta', 'Aluguel');
  await pressReminderWhileLocked(app);
  expect(
    screen.queryByText('Sair sem salvar', { includeHiddenElements: true })
  ).toBeNull();

  await unlockApp(app);

  await expectText('Sair sem salvar');
});

test('a payment that starts from a reminder pressed over the quiz ends on the Receipt', async () => {
  const { app } = await launchBeforeReminder();
  await openTab('Dicas');
  await pressButton('Responder agora');
  fireEvent.press(await screen.findByRole('radio', { name: /Sobra/ }));
  await app.pressNotification(deliverTriggersAt(app, '09:01')[0]);
  await pressButton('Sair do teste');

  await fillField(LINE_LABEL, LINE_300);
  await pressButton('Confirmar pagamento');

  await expectText('Conta paga');
});

test("a reminder pressed over another bill's typed line asks before discarding it", async () => {
  const { app, employee } = await launchBeforeReminder();
  await synchronizeAlerts({ app, employee });
  await pressButton(/Aluguel/);
  await fillField(LINE_LABEL, '34191');

  await app.pressNotification(deliverTriggersAt(app, '09:01')[0]);
  await pressButton('Sair sem pagar');

  await expectText('vence em 13/09/2027');
  expect(screen.getByLabelText(LINE_LABEL)).toHaveDisplayValue('');
});

test('deleting a bill cancels its reminders even if the schedule cannot be refetched', async () => {
  const { app } = await launchBeforeReminder();
  await openBillEditor(/Energia/);
  app.network.dropNextRequest('getAlerts');
  app.network.dropNextRequest('getAlerts');
  await pressButton('Excluir esta conta');
  await pressButton('Sim, excluir');
  await expectScheduledTitles(app, []);
});

test('editing a bill replaces its reminders', async () => {
  const { app } = await launchBeforeReminder();
  await openBillEditor(/Energia/);
  await fillField('Nome da conta', 'Luz');
  await pressButton('Vencimento');
  await app.pickDate('2027-09-20');
  await saveBill();
  await expectScheduledTitles(app, ['Luz vence em 3 dias', 'Luz vence hoje']);
  expect(deliverTriggersAt(app, '23:00')).toEqual([]);
});

test('a payment seen on the Receipt cancels the reminders and shows no notification', async () => {
  const { app, employee } = await launchBeforeReminder({
    boletoLine: LINE_300,
    amountCents: 30000,
  });
  await pressButton(/Energia/);
  await pressButton('Confirmar pagamento');
  await expectText('Conta paga');
  await pressButton('Voltar ao início');
  await expectScheduledTitles(app, []);
  await synchronizeAlerts({ app, employee });
  expect(listDisplayedTitles(app)).toEqual([]);
});

test('an outcome that no Receipt showed is notified once, and opens the Receipt', async () => {
  const { app, employee } = await launchBeforeReminder();
  await employee.drawAdvance();
  await synchronizeAlerts({ app, employee });
  await synchronizeAlerts({ app, employee });
  expect(listDisplayedTitles(app)).toEqual(['Antecipação enviada']);

  await app.pressNotification(app.device.notifications.displayed[0]);

  await expectText('Pix enviado');
});
