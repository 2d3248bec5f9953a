import { screen } from '@testing-library/react-native';
import { listBills, markPaid } from '../support/billFactories';
import { advanceTime, enableFakeTimers } from '../support/fakeTimers';
import { setUpTestServer } from '../support/testServer';
import { fillField } from './accountSteps';
import { expectText, openTab, pressButton } from './advanceSteps';
import {
  expectScheduledTitles,
  launchWithBills,
  loseSaveResponse,
  PENDING_DRAFT_TEXT,
  renameBill,
  saveBill,
  saveRentDraft,
  waitForSync,
} from './billSteps';

const server = setUpTestServer();
let app;
let employee;
let bill;

describe('a bill saved offline', () => {
  beforeEach(async () => {
    ({ app, employee } = await launchWithBills(server, []));
    await app.setOnline(false);
    await saveRentDraft(app);
  });

  test('is still listed after a restart', async () => {
    await app.waitForPersistedQuery('bills');
    await app.restartApp();
    await openTab('Contas');
    await expectText(PENDING_DRAFT_TEXT);
  });

  test('is sent once on reconnection', async () => {
    await app.setOnline(true);
    await expectText('vence em 05/10');
    expect(screen.queryByText(PENDING_DRAFT_TEXT)).toBeNull();
    expect(app.network.getRequests('createBill')).toHaveLength(1);
  });

  test('gets its reminders on reconnection', async () => {
    await app.setOnline(true);
    await expectScheduledTitles(app, [
      'Aluguel vence em 3 dias',
      'Aluguel vence hoje',
    ]);
  });
});

describe('a new bill whose response was lost', () => {
  beforeEach(async () => {
    enableFakeTimers();
    ({ app, employee } = await launchWithBills(server, []));
    await loseSaveResponse(app, 'createBill', () => saveRentDraft(app));
  });

  test('is saved once by the attempt 30 s later', async () => {
    await advanceTime(30_000);
    await waitForSync(app);
    expect(await listBills(employee)).toMatchObject([{ payee: 'Aluguel' }]);
  });

  test('ends as one bill with a later edit', async () => {
    await pressButton(/Aluguel/);
    await fillField('Valor', '980');
    await saveBill();
    expect(await listBills(employee)).toMatchObject([{ amountCents: 98000 }]);
  });
});

describe('an offline edit', () => {
  beforeEach(async () => {
    ({ app, employee, bill } = await launchWithBills(server, [{}]));
    await app.setOnline(false);
    await renameBill(/Energia/, 'Luz de casa');
  });

  test('of a bill paid on another device stays listed with the reason', async () => {
    await markPaid(employee, bill);
    await app.setOnline(true);
    await expectText(/^Não foi salva\. Essa conta já foi paga/);
    await expectText('Luz de casa');
  });

  test('of a bill deleted on another device can be saved as new', async () => {
    await employee.http.delete(`/bills/${bill.id}`);
    await app.setOnline(true);

    await pressButton(/Essa conta foi excluída/);
    await pressButton('Salvar como nova');

    await waitForSync(app);
    expect(await listBills(employee)).toMatchObject([{ payee: 'Luz de casa' }]);
  });
});

describe('drafts stored by app version 1.0', () => {
  const fields = {
    payee: 'Aluguel',
    category: 'housing',
    amountCents: 95000,
    dueDate: '2027-10-05',
    boletoLine: null,
    recurrence: 'monthly',
    remindDaysBefore: 5,
  };
  const newDraft = {
    id: '00000000-0000-4000-8000-000000000001',
    isNew: true,
    fields,
    refusalCode: null,
  };

  async function restartWithDrafts(drafts) {
    await app.terminateApp();
    app.storage.set('billDrafts', JSON.stringify(drafts));
    await app.restartApp();
    await openTab('Contas');
  }

  beforeEach(async () => {
    ({ app, employee, bill } = await launchWithBills(server, [{}]));
  });

  test('a new bill and an edit sync with every field', async () => {
    await restartWithDrafts([
      newDraft,
      { ...newDraft, id: bill.id, isNew: false },
    ]);
    await waitForSync(app);
    expect(await listBills(employee)).toMatchObject([fields, fields]);
  });

  test('a refused draft is listed although another fails its schema', async () => {
    await restartWithDrafts([
      { id: bill.id, fields: { payee: '' } },
      { ...newDraft, refusalCode: 'BILL_NOT_EDITABLE' },
    ]);
    await expectText(/^Não foi salva\. Essa conta já foi paga/);
  });
});
