import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { generateUniqueLine, LINE_300 } from '../support/billFactories';
import { setUpTestServer } from '../support/testServer';
import {
  confirmAdvance,
  expectText,
  launchAsNewEmployee,
  pressButton,
} from './advanceSteps';
import {
  launchBeforeReminder,
  listDisplayedTitles,
  synchronizeAlerts,
} from './alertSteps';
import { expectScheduledTitles } from './billSteps';

const server = setUpTestServer();

describe('a bill payment seen on the Receipt', () => {
  async function payBillInApp() {
    const context = await launchBeforeReminder(server, {
      boletoLine: generateUniqueLine(LINE_300),
      amountCents: 30000,
    });
    await pressButton(/Energia/);
    await pressButton('Confirmar pagamento');
    await screen.findByText('Conta paga');
    await pressButton('Voltar ao início');
    return context;
  }

  test('cancels the reminders', async () => {
    const { app } = await payBillInApp();

    await expectScheduledTitles(app, []);
  });

  test('is not notified', async () => {
    const context = await payBillInApp();
    await synchronizeAlerts(context);

    expect(listDisplayedTitles(context.app)).toEqual([]);
  });
});

describe('an outcome that no Receipt showed', () => {
  async function receiveOutcome() {
    const context = await launchBeforeReminder(server);
    await context.employee.drawAdvance();
    await synchronizeAlerts(context);
    return context;
  }

  test('is notified once', async () => {
    const context = await receiveOutcome();
    await synchronizeAlerts(context);

    expect(listDisplayedTitles(context.app)).toEqual(['Antecipação enviada']);
  });

  test('opens its Receipt when pressed', async () => {
    const { app } = await receiveOutcome();
    await app.pressNotification(app.device.notifications.displayed[0]);

    await expectText('Pix enviado');
  });
});

describe('after the Receipt showed an outcome', () => {
  async function completeAdvance(expectedHeadline) {
    const context = await launchAsNewEmployee(server);
    await confirmAdvance();
    await screen.findByText(expectedHeadline);
    await pressButton('Voltar ao início');
    await synchronizeAlerts(context);
    const { body } = await context.employee.http.get('/activity');
    return { ...context, advance: body.items[0] };
  }

  test('a reversal of a deducted advance notifies the return and the credit', async () => {
    const { app, employee, advance } = await completeAdvance('Pix enviado');
    await employee.recordWithheld('2027-09', 20000);
    await employee.employer.reverseWithdrawal(advance);
    await synchronizeAlerts({ app, employee });

    expect(listDisplayedTitles(app)).toEqual([
      'Antecipação devolvida',
      'Você tem um crédito',
    ]);
  });

  test('a rejection resolved as paid notifies the correction', async () => {
    server.paymentGateway.mode = 'refusing';
    const { app, employee, advance } =
      await completeAdvance('Pagamento recusado');
    await employee.employer.resolveWithdrawal(advance, 'paid');
    await synchronizeAlerts({ app, employee });

    expect(listDisplayedTitles(app)).toEqual(['Correção: antecipação enviada']);
  });
});

describe('a reversal with payment alerts off', () => {
  const RETURN_BANNER = 'O banco devolveu seu pagamento de R$ 195,00.';
  let app;

  beforeEach(async () => {
    const context = await launchBeforeReminder(server);
    const { employee } = context;
    app = context.app;
    await app.terminateApp();
    await employee.http.put('/account/notifications', {
      billReminders: true,
      paymentUpdates: false,
    });
    const advance = await employee.drawAdvance();
    await app.restartApp();
    await synchronizeAlerts(context);
    await employee.employer.reverseWithdrawal(advance);
    await synchronizeAlerts(context);
    await screen.findByText(RETURN_BANNER);
  });

  test('is not notified', () => {
    expect(listDisplayedTitles(app)).toEqual([]);
  });

  test('is still on Home after a restart', async () => {
    await app.restartApp();
    await screen.findByText('Olá, Ana');

    await expectText(RETURN_BANNER);
  });

  test('leaves Home once its receipt is seen', async () => {
    fireEvent.press(screen.getByRole('link', { name: 'Ver pedido' }));
    await screen.findByText('Pagamento devolvido');
    await pressButton('Voltar ao início');
    await screen.findByText('Olá, Ana');

    await waitFor(() =>
      expect(screen.queryAllByText(RETURN_BANNER).length).toBe(0)
    );
  });
});

test("of two outcomes, the one in the first release's log is not notified", async () => {
  const { app, employee } = await launchBeforeReminder(server);
  await app.terminateApp();
  const { id } = await employee.drawAdvance();
  app.storage.set('alertDeliveryLog', `{"${id}:outcome":1820570000000}`);
  server.paymentGateway.mode = 'refusing';
  await employee.drawAdvance();
  await app.restartApp();
  await synchronizeAlerts({ app, employee });

  expect(listDisplayedTitles(app)).toEqual(['Antecipação não enviada']);
});
