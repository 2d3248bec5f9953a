import { act, screen, waitFor } from '@testing-library/react-native';
import { BillEditorScreen } from '../../app/src/components/bills';
import { createBill } from '../support/billFactories';
import { createEmployee } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { fillField } from './accountSteps';
import { expectText, openTab, pressButton } from './advanceSteps';

export const LINE_LABEL = 'Código do boleto';
export const PENDING_DRAFT_TEXT = 'Aguardando conexão para salvar';

/** Opens the Bills tab. `bills` holds the overrides of each bill to create first. */
export async function launchWithBills(
  server,
  bills,
  employeeOptions,
  appOptions
) {
  const employee = await createEmployee(server, employeeOptions);
  const [bill] = await Promise.all(
    bills.map((overrides) => createBill(employee, overrides))
  );
  const app = await renderApp(server, {
    tokens: employee.tokens,
    ...appOptions,
  });
  await screen.findByText('Olá, Ana');
  await openTab('Contas');
  await screen.findByText(bill?.payee ?? 'Nenhuma conta a pagar');
  return { app, employee, bill };
}

export async function openNewBill() {
  await pressButton('Nova conta');
  await screen.findByLabelText(LINE_LABEL);
}

export async function openBillEditor(payeePattern) {
  await pressButton(payeePattern);
  await pressButton('Editar conta');
}

/** Fills the open editor with Aluguel, R$ 950,00, due 2027-10-05. */
export async function fillRentBill(app) {
  await fillField('Nome da conta', 'Aluguel');
  await fillField('Valor', '950');
  await pressButton('Vencimento');
  await app.pickDate('2027-10-05');
}

export async function saveBill() {
  await pressButton('Salvar');
  await waitFor(() => expect(screen.queryAllByText('Salvar').length).toBe(0));
}

/** Saves the bill of `fillRentBill` while the server gives no answer. */
export async function saveRentDraft(app) {
  await openNewBill();
  await fillRentBill(app);
  await saveBill();
  await expectText(PENDING_DRAFT_TEXT);
}

export async function renameBill(payeePattern, newPayee) {
  await openBillEditor(payeePattern);
  await fillField('Nome da conta', newPayee);
  await saveBill();
}

/** The next save reaches the server, and neither it nor its immediate retry gets an answer. */
export async function loseSaveResponse({ network }, endpointName, save) {
  network.dropNextResponse(endpointName);
  network.dropNextRequest(endpointName);
  await save();
  await waitFor(() =>
    expect(network.getRequests(endpointName)).toHaveLength(2)
  );
}

export function leaveEditor() {
  const { navigation } = screen.UNSAFE_getByType(BillEditorScreen).props;
  return act(async () => navigation.goBack());
}

export function waitForSync(app) {
  return waitFor(() => expect(app.storage.get('billDrafts')).toBe('[]'));
}

export function expectScheduledTitles(app, expectedTitles) {
  return waitFor(() => {
    const { scheduled } = app.device.notifications;
    expect(scheduled.map(({ title }) => title)).toEqual(expectedTitles);
  });
}
