import { screen } from '@testing-library/react-native';
import { LINE_143 } from '../support/billFactories';
import { setUpTestServer } from '../support/testServer';
import { fillField } from './accountSteps';
import { expectText, pressButton } from './advanceSteps';
import { expectScheduledTitles, LINE_LABEL } from './billSteps';
import { CONFIRM_LABEL, launchPayBill } from './payBillSteps';

const server = setUpTestServer();

async function markAsPaid() {
  await pressButton(/Marcar como paga/);
  await pressButton('Sim, já paguei');
  await screen.findByText('Pagas recentemente');
}

async function undoMark() {
  await pressButton(/Desfazer/);
  await pressButton('Sim, reabrir');
}

test('a monthly bill marked as paid is listed as paid, below its successor', async () => {
  await launchPayBill(server, { boletoLine: null, recurrence: 'monthly' });
  await markAsPaid();
  await expectText('vence em 20/10 · mensal');
  await expectText('vencimento 20/09 · marcada como paga');
});

test('a line entered before the mark is refused for the successor', async () => {
  await launchPayBill(server, { boletoLine: null, recurrence: 'monthly' });
  await fillField(LINE_LABEL, LINE_143);
  await markAsPaid();

  await pressButton(/vence em 20\/10/);
  await fillField(LINE_LABEL, LINE_143);
  await pressButton(CONFIRM_LABEL);

  await expectText(/Esse boleto já foi pago/);
});

test('undoing a mark lists the bill as open', async () => {
  await launchPayBill(server, { boletoLine: null });
  await markAsPaid();
  await undoMark();
  await expectText('vence em 20/09');
  expect(screen.queryByText('Pagas recentemente')).toBeNull();
});

test('undoing a mark restores the reminders', async () => {
  const { app } = await launchPayBill(server, { boletoLine: null });
  await markAsPaid();
  await undoMark();
  await expectScheduledTitles(app, [
    'Energia vence em 3 dias',
    'Energia vence hoje',
  ]);
});

test('undoing a mark offline shows the network error', async () => {
  const { app } = await launchPayBill(server, { boletoLine: null });
  await markAsPaid();
  await app.setOnline(false);
  await undoMark();
  await expectText(/Não foi possível conectar/);
});
