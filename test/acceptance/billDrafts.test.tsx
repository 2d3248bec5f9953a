import { screen } from '@testing-library/react-native';
import { listBills } from '../support/billFactories';
import { setUpTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import { fillField } from './accountSteps';
import { expectText, openTab, pressButton } from './advanceSteps';
import {
  expectScheduledTitles,
  fillRentBill,
  launchWithBills,
  openBillEditor,
  openNewBill,
  saveBill,
} from './billSteps';

const server = setUpTestServer();
const PENDING_TEXT = 'Aguardando conexão para salvar';

async function saveRentDraft(app) {
  await openNewBill();
  await fillRentBill(app);
  await saveBill();
  await expectText(PENDING_TEXT);
}

test('a bill saved offline survives a restart, syncs once and gets its reminders', async () => {
  const { app, employee } = await launchWithBills(server, []);
  await app.waitForPersistedQuery('bills');
  await app.setOnline(false);
  await saveRentDraft(app);
  await app.restartApp();
  await openTab('Contas');
  await expectText(PENDING_TEXT);

  await app.setOnline(true);

  await expectText('vence em 05/10');
  await expectScheduledTitles(app, [
    'Aluguel vence em 3 dias',
    'Aluguel vence hoje',
  ]);
  expect(screen.queryByText(PENDING_TEXT)).toBeNull();
  expect(app.network.getRequests('createBill')).toHaveLength(1);
  expect(await listBills(employee)).toMatchObject([{ payee: 'Aluguel' }]);
});

test('a draft edited after a lost response ends as one bill with the edit', async () => {
  const { app, employee } = await launchWithBills(server, []);
  app.network.dropNextResponse('createBill');
  app.network.dropNextRequest('createBill');
  await saveRentDraft(app);
  await waitUntil(() => app.network.getRequests('createBill').length === 2);

  await pressButton(/Aluguel/);
  await fillField('Valor', '980');
  await saveBill();

  expect(await listBills(employee)).toMatchObject([{ amountCents: 98000 }]);
});

test('a draft that the server refuses stays visible with the reason', async () => {
  const { app, employee, bill } = await launchWithBills(server, [{}]);
  await app.setOnline(false);
  await openBillEditor(/Energia/);
  await fillField('Nome da conta', 'Luz de casa');
  await saveBill();
  await employee.http.post(`/bills/${bill.id}/mark-paid`);

  await app.setOnline(true);

  await expectText(/^Não foi salva\. Essa conta já foi paga/);
  await expectText('Luz de casa');
});

test('a draft discarded offline leaves the list and the storage', async () => {
  const { app } = await launchWithBills(server, []);
  await app.setOnline(false);
  await saveRentDraft(app);

  await pressButton(/Aluguel/);
  await pressButton('Descartar rascunho');
  await pressButton('Sim, descartar');

  await expectText('Nenhuma conta a pagar');
  expect(app.storage.get('billDrafts')).toBe('[]');
});

test('a draft that syncs while its editor is open is deleted from the server', async () => {
  const { app, employee } = await launchWithBills(server, []);
  await app.setOnline(false);
  await saveRentDraft(app);
  await pressButton(/Aluguel/);
  await expectText('Descartar rascunho');
  await app.setOnline(true);

  await pressButton('Excluir esta conta');
  await pressButton('Sim, excluir');

  await expectText('Nenhuma conta a pagar');
  expect(await listBills(employee)).toEqual([]);
});
