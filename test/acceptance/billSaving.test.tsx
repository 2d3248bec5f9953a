import { screen } from '@testing-library/react-native';
import {
  insertBills,
  LINE_143,
  listBills,
  markPaid,
} from '../support/billFactories';
import { createAccount, createEmployee } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import { CODE_LABEL, fillField, pressLink, readSmsCode } from './accountSteps';
import { expectText, openTab, pressButton } from './advanceSteps';
import {
  fillRentBill,
  launchWithBills,
  leaveEditor,
  LINE_LABEL,
  openBillEditor,
  openNewBill,
  saveBill,
} from './billSteps';

const server = setUpTestServer();
let app;
let employee;
let bill;

describe('an edited name', () => {
  /** Presses Salvar. The response waits until the returned function is called. */
  async function startSlowSave() {
    const releaseResponse = app.network.holdNextResponse('updateBill');
    await pressButton('Salvar');
    await waitUntil(() => app.network.getRequests('updateBill').length === 1);
    await screen.findByRole('button', { name: 'Salvar', busy: true });
    return releaseResponse;
  }

  beforeEach(async () => {
    ({ app, employee, bill } = await launchWithBills(server, [{}]));
    await openBillEditor(/Energia/);
    await fillField('Nome da conta', 'Luz de casa');
  });

  test('stays in the form after "Continuar aqui"', async () => {
    await leaveEditor();
    await pressButton('Continuar aqui');
    expect(screen.getByDisplayValue('Luz de casa')).toBeOnTheScreen();
  });

  test('is not saved after "Sair sem salvar"', async () => {
    await leaveEditor();
    await pressButton('Sair sem salvar');
    await expectText('Energia');
    expect(await listBills(employee)).toEqual([bill]);
  });

  test('stays in the form, with the reason, if the server refuses it', async () => {
    await markPaid(employee, bill);
    await pressButton('Salvar');
    await expectText(/não pode ser alterada/);
    expect(screen.getByDisplayValue('Luz de casa')).toBeOnTheScreen();
  });

  test('is read-only during a slow save', async () => {
    const releaseResponse = await startSlowSave();
    await fillField('Nome da conta', 'Água');
    expect(await screen.findByDisplayValue('Luz de casa')).toBeOnTheScreen();
    releaseResponse();
  });

  test('is saved with no "Sair sem salvar" prompt if the editor is left during a slow save', async () => {
    const releaseResponse = await startSlowSave();
    await leaveEditor();
    releaseResponse();

    expect(screen.queryByText('Sair sem salvar')).toBeNull();
    await expectText('Luz de casa');
  });

  test('stays as a draft if it is refused after the editor was left', async () => {
    await markPaid(employee, bill);
    const releaseResponse = await startSlowSave();
    await leaveEditor();
    releaseResponse();

    await pressButton('Voltar ao início');
    await openTab('Contas');

    await expectText(/^Não foi salva\. Essa conta já foi paga/);
  });
});

test('a bill above the limit is refused with the reason', async () => {
  ({ app, employee } = await launchWithBills(server, []));
  await openNewBill();
  await fillRentBill(app);
  await insertBills(server, employee, 200);
  await pressButton('Salvar');
  await expectText(/máximo de contas em aberto/);
});

describe('a new line in a password session', () => {
  async function enterSmsCode() {
    await fillField(CODE_LABEL, await readSmsCode(server, employee.phone));
  }

  beforeEach(async () => {
    employee = await createEmployee(server);
    const { tokens } = await createAccount(server, employee, 'password');
    app = await renderApp(server, { tokens });
    await screen.findByText('Olá, Ana');
    await openTab('Contas');
    await openNewBill();
    await fillField(LINE_LABEL, LINE_143);
    await fillField('Nome da conta', 'Energia');
  });

  test('is saved once the SMS code is entered in the editor', async () => {
    await pressButton('Salvar');
    await enterSmsCode();
    await expectText('vence hoje');
  });

  test('saved offline, syncs once the SMS step that the list offers is completed', async () => {
    await app.setOnline(false);
    await saveBill();
    await app.setOnline(true);

    await pressLink('Confirmar por SMS');
    await enterSmsCode();

    await expectText('vence hoje');
  });
});
