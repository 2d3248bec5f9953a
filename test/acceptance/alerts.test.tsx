import { fireEvent, screen } from '@testing-library/react-native';
import { generateUniqueLine, LINE_300 } from '../support/billFactories';
import { setUpTestServer } from '../support/testServer';
import { fillField } from './accountSteps';
import { expectText, openTab, pressButton } from './advanceSteps';
import {
  deliverTriggersAt,
  launchBeforeReminder,
  synchronizeAlerts,
} from './alertSteps';
import { LINE_LABEL, openNewBill } from './billSteps';

const server = setUpTestServer();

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

test('acceptance check 6: Due-date alert arrives at 09:00 with the app closed, and opens Pay Bill', async () => {
  const { app } = await launchBeforeReminder(server);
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
  const { app } = await launchBeforeReminder(server);
  await pressReminderWhileLocked(app);
  expect(screen.queryByText('Confirmar pagamento')).toBeNull();

  await unlockApp(app);

  await expectText('Confirmar pagamento');
});

test('the reminder of a bill deleted on another device opens an explanation', async () => {
  const { app, employee, bill } = await launchBeforeReminder(server);
  await employee.http.delete(`/bills/${bill.id}`);
  await app.pressNotification(deliverTriggersAt(app, '09:01')[0]);
  await expectText('Essa conta não está mais em aberto');
});

test('a reminder pressed over an editor with typed text asks before opening Pay Bill', async () => {
  const { app } = await launchBeforeReminder(server);
  await openNewBill();
  await fillField('Nome da conta', 'Aluguel');
  await app.pressNotification(deliverTriggersAt(app, '09:01')[0]);
  await pressButton('Sair sem salvar');
  await expectText('Confirmar pagamento');
});

test('a reminder pressed behind the lock opens no discard confirmation until the app is unlocked', async () => {
  const { app } = await launchBeforeReminder(server);
  await openNewBill();
  await fillField('Nome da conta', 'Aluguel');
  await pressReminderWhileLocked(app);
  expect(
    screen.queryByText('Sair sem salvar', { includeHiddenElements: true })
  ).toBeNull();

  await unlockApp(app);

  await expectText('Sair sem salvar');
});

test("a reminder pressed over another bill's delete sheet closes the sheet", async () => {
  const { app, employee } = await launchBeforeReminder(server);
  await synchronizeAlerts({ app, employee });
  fireEvent(
    await screen.findByRole('button', { name: /Aluguel/ }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'delete' } }
  );
  await screen.findByText('Sim, excluir');

  await app.pressNotification(deliverTriggersAt(app, '09:01')[0]);
  await screen.findByText('Confirmar pagamento');

  expect(
    screen.queryByText('Sim, excluir', { includeHiddenElements: true })
  ).toBeNull();
});

test('a payment that starts from a reminder pressed over the quiz ends on the Receipt', async () => {
  const { app } = await launchBeforeReminder(server);
  await openTab('Dicas');
  await pressButton('Responder agora');
  fireEvent.press(await screen.findByRole('radio', { name: /Sobra/ }));
  await app.pressNotification(deliverTriggersAt(app, '09:01')[0]);
  await pressButton('Sair do teste');

  await fillField(LINE_LABEL, generateUniqueLine(LINE_300));
  await pressButton('Confirmar pagamento');

  await expectText('Conta paga');
});

test("a reminder pressed over another bill's typed line asks before discarding it", async () => {
  const { app, employee } = await launchBeforeReminder(server);
  await synchronizeAlerts({ app, employee });
  await pressButton(/Aluguel/);
  await fillField(LINE_LABEL, '34191');

  await app.pressNotification(deliverTriggersAt(app, '09:01')[0]);
  await pressButton('Sair sem pagar');

  await expectText('vence em 13/09/2027');
  expect(screen.getByLabelText(LINE_LABEL)).toHaveDisplayValue('');
});
