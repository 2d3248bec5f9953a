import { generateUniqueLine, LINE_300 } from '../support/billFactories';
import { setUpTestServer } from '../support/testServer';
import { expectText, pressButton } from './advanceSteps';
import {
  launchBeforeReminder,
  listDisplayedTitles,
  synchronizeAlerts,
} from './alertSteps';
import { expectScheduledTitles } from './billSteps';

const server = setUpTestServer();

test('a payment seen on the Receipt cancels the reminders and shows no notification', async () => {
  const { app, employee } = await launchBeforeReminder(server, {
    boletoLine: generateUniqueLine(LINE_300),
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
