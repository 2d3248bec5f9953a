import { screen, waitFor } from '@testing-library/react-native';
import { createBill, LINE_143, listBills } from '../support/billFactories';
import { createAccount, createEmployee } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { CODE_LABEL, fillField, pressLink, readSmsCode } from './accountSteps';
import { expectText, openTab, pressButton } from './advanceSteps';
import {
  launchWithBills,
  loseSaveResponse,
  openBillEditor,
  renameBill,
  saveBill,
  saveRentDraft,
  waitForSync,
} from './billSteps';

const server = setUpTestServer();
let app;
let employee;

async function discardDraft(payeePattern) {
  await pressButton(payeePattern);
  await pressButton('Descartar rascunho');
  await pressButton('Sim, descartar');
}

describe('a draft saved offline', () => {
  beforeEach(async () => {
    ({ app, employee } = await launchWithBills(server, []));
    await app.setOnline(false);
    await saveRentDraft(app);
  });

  test('leaves the list and the storage when discarded offline', async () => {
    await discardDraft(/Aluguel/);
    await expectText('Nenhuma conta a pagar');
    expect(app.storage.get('billDrafts')).toBe('[]');
  });

  test('is deleted from the server when discarded during its sync', async () => {
    const releaseResponse = app.network.holdNextResponse('createBill');
    await app.setOnline(true);
    await waitFor(async () =>
      expect(await listBills(employee)).toHaveLength(1)
    );

    await discardDraft(/Aluguel/);
    await screen.findByText('Nenhuma conta a pagar');
    releaseResponse();

    await waitForSync(app);
    expect(await listBills(employee)).toEqual([]);
  });

  test('is deleted from the server if it syncs while the confirmation is open', async () => {
    await pressButton(/Aluguel/);
    await pressButton('Descartar rascunho');
    await app.setOnline(true);
    await waitForSync(app);

    await pressButton('Sim, descartar');

    await waitFor(async () => expect(await listBills(employee)).toEqual([]));
  });

  test('can be deleted as a bill if it syncs while its editor is open', async () => {
    await pressButton(/Aluguel/);
    await screen.findByText('Descartar rascunho');
    await app.setOnline(true);

    await pressButton('Excluir esta conta');
    await pressButton('Sim, excluir');

    await expectText('Nenhuma conta a pagar');
    expect(await listBills(employee)).toEqual([]);
  });
});

describe('a new bill discarded offline after its response was lost', () => {
  beforeEach(async () => {
    ({ app, employee } = await launchWithBills(server, []));
    await loseSaveResponse(app, 'createBill', () => saveRentDraft(app));
    await app.setOnline(false);
    await discardDraft(/Aluguel/);
  });

  test('leaves the list at once', async () => {
    await expectText('Nenhuma conta a pagar');
  });

  test('is deleted from the server after a restart and a reconnection', async () => {
    await screen.findByText('Nenhuma conta a pagar');
    await app.restartApp();
    await app.setOnline(true);
    await waitForSync(app);
    expect(await listBills(employee)).toEqual([]);
  });
});

describe('an edit discarded offline after its response was lost and the list was refetched', () => {
  beforeEach(async () => {
    ({ app, employee } = await launchWithBills(server, [{}]));
    await loseSaveResponse(app, 'updateBill', () =>
      renameBill(/Energia/, 'Luz de casa')
    );
    await waitFor(() =>
      expect(app.storage.get('queryCache')).toContain(
        '"payee":"Luz de casa","amountCents"'
      )
    );
    await app.setOnline(false);
    await discardDraft(/Luz de casa/);
  });

  test('is reverted in the editor', async () => {
    await openBillEditor(/Energia/);
    expect(await screen.findByDisplayValue('Energia')).toBeOnTheScreen();
  });

  test('is reverted on Home', async () => {
    await openTab('Início');
    await expectText('Energia · 20/09');
  });

  test('is reverted on the server on reconnection', async () => {
    await screen.findByText('Energia');
    await app.setOnline(true);
    await waitForSync(app);
    expect(await listBills(employee)).toMatchObject([{ payee: 'Energia' }]);
  });
});

test('in a password session, a discarded removal of the line is reverted after the SMS step', async () => {
  employee = await createEmployee(server);
  await createBill(employee, { boletoLine: LINE_143 });
  const account = await createAccount(server, employee, 'password');
  app = await renderApp(server, { tokens: account.tokens });
  await openBillEditor(/Energia/);
  await pressLink('Apagar código');
  await loseSaveResponse(app, 'updateBill', saveBill);
  await discardDraft(/Energia/);

  await pressLink('Confirmar por SMS');
  await fillField(CODE_LABEL, await readSmsCode(server, employee.phone));

  await waitForSync(app);
  expect(await listBills(account)).toMatchObject([{ boletoLine: LINE_143 }]);
});
